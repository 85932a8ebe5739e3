import {FREE_THEME_ID} from '../../src/lib/pro/limits.js';
import {getTheme} from '../../src/theme/themes.js';

// Every drawing is in the units of the Logo component, with the origin at the wheel's center.
const WHEEL_DIAMETER = 100;
const SPOKE_ROTATION = 20;
const ARROW_ROTATIONS = [0, 90, 180, 270];
const SPOKES_PATH =
    'M-5-30H5q5 0 5 5v12q0 3 3 3h12q5 0 5 5V5q0 5-5 5H13q-3 0-3 3v12q0 5-5 5H-5q-5 0-5-5V13q0-3-3-3h-12q-5 0-5-5V-5q0-5 5-5h12q3 0 3-3v-12q0-5 5-5z';

const {colors} = getTheme(FREE_THEME_ID);

const defineGradient = (id, radius, stopColors) => `
    <linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" y1="${-radius}" x2="0" y2="${radius}">
        ${stopColors.map((color, index) => `<stop offset="${index / (stopColors.length - 1)}" stop-color="${color}"/>`).join('')}
    </linearGradient>`;

const drawRim = (attributes) => `<circle r="43" fill="none" stroke-width="10" ${attributes}/>`;
const drawSpokes = (fill) => `<path d="${SPOKES_PATH}" fill="${fill}" transform="rotate(${SPOKE_ROTATION})"/>`;

const drawArrows = (color) => `
    <g fill="${color}" stroke="${color}" stroke-width="1.6" stroke-linejoin="round">
        ${ARROW_ROTATIONS.map((rotation) => `<path d="M0-24.2l3 4.6h-6z" transform="rotate(${SPOKE_ROTATION + rotation})"/>`).join('')}
    </g>`;

export const BACKDROP = `
    <radialGradient id="backdrop" gradientUnits="userSpaceOnUse" cx="-20" cy="-62" r="150">
        <stop stop-color="#1C6470"/><stop offset="0.55" stop-color="#0D3640"/><stop offset="1" stop-color="${colors.background}"/>
    </radialGradient>
    <rect x="-200" y="-200" width="400" height="400" fill="url(#backdrop)"/>`;

export const WHEEL = `
    ${defineGradient('rim', 48, ['#FFD97E', colors.accent, '#FA8F22'])}
    ${defineGradient('spokes', 30, ['#FFFEF8', colors.text, '#E4D8B8'])}
    ${defineGradient('hub', 6, ['#1FA897', colors.secondAccent, '#6FEBDA'])}
    ${defineGradient('highlight', 48, ['#FFFFFFCC', '#FFFFFF00', '#FFFFFF00'])}
    <filter id="shadow" x="-40%" y="-40%" width="180%" height="180%"><feDropShadow dx="0" dy="3" stdDeviation="3" flood-opacity="0.45"/></filter>
    <g transform="translate(0 -1.2)">
        <circle r="43" fill="${colors.background}" opacity="0.6"/>
        <g transform="translate(0 2.4)" filter="url(#shadow)">${drawRim('stroke="#B85E14"')}${drawSpokes('#A99C7B')}</g>
        ${drawRim('stroke="url(#rim)"')}
        <circle r="47.6" fill="none" stroke="url(#highlight)" stroke-width="0.8"/>
        ${drawSpokes('url(#spokes)')}
        ${drawArrows('#C9BC98')}
        <circle r="6" fill="url(#hub)"/>
    </g>`;

/** One color with cut-outs, for launchers that tint icons. */
export const WHEEL_SILHOUETTE = `
    <mask id="spokes">${drawSpokes('white')}${drawArrows('black')}<circle r="6"/></mask>
    ${drawRim('stroke="white"')}
    <circle r="40" fill="white" mask="url(#spokes)"/>`;

export const BLACK_BACKDROP = '<rect x="-200" y="-200" width="400" height="400"/>';

/** A square SVG of `size` pixels, in which the wheel spans `wheelFraction` of the width. */
export const composeSvg = ({layers, size, wheelFraction}) => {
    const span = WHEEL_DIAMETER / wheelFraction;

    return `<svg width="${size}" height="${size}" viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${layers.join('')}</svg>`;
};
