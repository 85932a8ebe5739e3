export const clamp = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);
