import {CARTRIDGE_TYPE, buildGbRom} from '../gb/rom.js';
import {GB_RUNTIME} from '../gb/runtime.js';
import {includeBinaries} from '../sourceParts.js';
import {buildArtBinaries} from './art.js';
import {buildDitherMatrices, camera} from './camera.js';
import {main, screen} from './game.js';
import {printer} from './printer.js';

export const buildSnapBooth = () => {
    const binaries = {...buildArtBinaries(), ditherMatrices: buildDitherMatrices()};

    return buildGbRom({
        title: 'SNAP BOOTH',
        cartridgeType: CARTRIDGE_TYPE.CAMERA,
        ramByteLength: 0x20000,
        source: {...GB_RUNTIME, data: includeBinaries(binaries), main, camera, screen, printer},
        binaries,
    });
};
