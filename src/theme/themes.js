const SHARED_COLORS = {
    danger: '#FF9A8F',
    onAccent: '#14110A',
    paper: '#FFFFFF',
    cameraOff: '#8A8A8A',
    scrim: '#000000',
    transparent: 'transparent',
    gbBadge: '#B9DE7E',
    gbcBadge: '#FF9EC7',
    gbaBadge: '#B5A8FF',
};

export const THEMES = [
    {
        id: 1,
        name: 'Lagoon',
        colors: {
            ...SHARED_COLORS,
            background: '#061C22',
            surface: '#0C2B33',
            raised: '#143A44',
            line: '#21505B',
            text: '#F4EEDC',
            muted: '#93AEB0',
            accent: '#FFB43B',
            secondAccent: '#3FD2BF',
        },
    },
    {
        id: 2,
        name: 'Ember',
        colors: {
            ...SHARED_COLORS,
            background: '#000000',
            surface: '#161110',
            raised: '#241B18',
            line: '#3A2B26',
            text: '#FBEFE8',
            muted: '#B5A098',
            accent: '#FF7A59',
            secondAccent: '#FFD166',
        },
    },
    {
        id: 3,
        name: 'Ultraviolet',
        colors: {
            ...SHARED_COLORS,
            background: '#110C24',
            surface: '#1C1539',
            raised: '#292050',
            line: '#3D3270',
            text: '#F1EDFF',
            muted: '#A9A0CF',
            accent: '#7DF5C0',
            secondAccent: '#FF8AD8',
        },
    },
];

export const getTheme = (themeId) => THEMES.find((theme) => theme.id === themeId);
