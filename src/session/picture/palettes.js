/** Monochrome palettes, darkest shade first. */
export const MONOCHROME_PALETTES = [
    {id: 'moss', name: 'Moss', shades: ['#163239', '#467A57', '#96BE6C', '#DBEDB0']},
    {id: 'grey', name: 'Grey', shades: ['#000000', '#555555', '#AAAAAA', '#FFFFFF']},
    {id: 'olive', name: 'Olive', shades: ['#1B2A09', '#3F5A1E', '#7C9422', '#B4C23A']},
    {id: 'paper', name: 'Paper', shades: ['#2B2118', '#6E5B44', '#BFA98A', '#F4EEDC']},
    {id: 'glacier', name: 'Glacier', shades: ['#0B1F3A', '#2A5C8F', '#6FB7D6', '#E2F6FA']},
    {id: 'dusk', name: 'Dusk', shades: ['#221C44', '#7A3F86', '#E2798A', '#FFE2B8']},
];
