import {DEMO_CARTRIDGES} from '../../dev/cartridges/index.js';

const builtDemos = new Map();

/** Returns the demo cartridge `cartridgeId` with its `rom` and `symbols`. */
export const buildDemo = (cartridgeId) => {
    if (!builtDemos.has(cartridgeId)) {
        const cartridge = DEMO_CARTRIDGES.find(({id}) => id === cartridgeId);

        builtDemos.set(cartridgeId, {...cartridge, ...cartridge.build()});
    }

    return builtDemos.get(cartridgeId);
};
