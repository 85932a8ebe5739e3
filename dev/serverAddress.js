export const SERVER_PORT = Number(process.env.CARTWHEEL_PORT ?? 8081);
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
