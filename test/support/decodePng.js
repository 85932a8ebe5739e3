import upngModule from '@pdf-lib/upng';

// Node gives an ES module the CommonJS exports object, where Babel unwraps its default.
const UPNG = upngModule.default ?? upngModule;

/** Decodes a base64 PNG with an independent decoder. */
export const decodePng = (base64) => {
    const image = UPNG.decode(Buffer.from(base64, 'base64'));

    return {width: image.width, height: image.height, colorType: image.ctype, rgbaPixels: new Uint32Array(UPNG.toRGBA8(image)[0])};
};
