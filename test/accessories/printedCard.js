import {getPixel, paintBitmap} from '../../dev/cartridges/graphics/bitmap.js';
import {PHOTO_INSET, paintCard} from '../../dev/cartridges/snapBooth/art.js';
import {decodePng} from '../support/decodePng.js';

const SCALE = 4;
const GRAYS = [255, 170, 85, 0];

/** Compares a PNG with the card that Snap Booth prints for `cameraFrame`. Returns `{width, height, wrongPixelCount}`. */
export const compareWithPrintedCard = (pngBytes, cameraFrame) => {
    const card = paintCard();
    const expectedCard = paintBitmap(card.width, card.height, (x, y) => {
        const [photoX, photoY] = [x - PHOTO_INSET, y - PHOTO_INSET];
        const isInPhoto = photoX >= 0 && photoX < 128 && photoY >= 0 && photoY < 112;

        return GRAYS[isInPhoto ? 3 - cameraFrame[photoY * 128 + photoX] : getPixel(card, x, y)];
    });
    const {width, height, rgbaPixels} = decodePng(Buffer.from(pngBytes).toString('base64'));
    const wrongPixels = rgbaPixels.filter((color, index) => {
        const gray = getPixel(expectedCard, Math.floor((index % width) / SCALE), Math.floor(index / width / SCALE));

        return color !== 0xff000000 + gray * 0x010101;
    });

    return {width, height, wrongPixelCount: wrongPixels.length};
};
