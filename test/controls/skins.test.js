import {createPixelTextPath} from '../../src/lib/controls/art/glyphs.js';
import {createShapePath} from '../../src/lib/controls/art/shapes.js';
import {createTexturePath} from '../../src/lib/controls/art/textures.js';
import {CONTROL_DEFINITIONS} from '../../src/lib/controls/controlDefinitions.js';
import {SKINS} from '../../src/lib/controls/skins.js';

// The native SVG parsers throw on a malformed path, where a browser only skips it.
const VALID_PATH = /^M[MLHVQAZlhvqt\d. -]+$/;

test('the skins have ids 1 to 7', () => {
    expect(SKINS.map(({id}) => id)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test.each([
    ['material', ({background}) => background.map(({texture}) => texture.kind)],
    ['press effect', ({press}) => press],
    ['shapes', ({dpad, a, key}) => [dpad.shape, Boolean(dpad.knob), a.shape, key.shape]],
])('each skin has its own %s', (_aspect, getAspect) => {
    expect(new Set(SKINS.map((skin) => JSON.stringify(getAspect(skin)))).size).toBe(SKINS.length);
});

test.each(SKINS)('every layer of $name is a valid path', (skin) => {
    const texturePaths = skin.background.map(({texture}) => createTexturePath(texture, {width: 411.43, height: 914.29}));
    const shapePaths = Object.values(CONTROL_DEFINITIONS).flatMap((definition) => {
        const {shape, base, cap, pressed, knob = []} = skin[definition.part];

        return [...base, ...cap, ...pressed, ...knob].map((layer) => createShapePath(layer.shape ?? shape, definition, layer.inset));
    });

    expect([...texturePaths, ...shapePaths].filter((path) => !VALID_PATH.test(path))).toEqual([]);
});

test.each(['SELECT', 'START', 'ABLR', '0123456789×'])('the pixel font can write %s', (text) => {
    expect(createPixelTextPath([...text], 2)).toMatch(VALID_PATH);
});
