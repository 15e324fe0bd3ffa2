export const MAP_COLORS = {
  light: {
    land: '#E6EBF2',
    water: '#B5D3F0',
    park: '#D0E8D0',
    highway: '#B9C5D8',
    major: '#FFFFFF',
    minor: '#FFFFFF',
    path: '#F4F6FA',
    label: '#475569',
  },
  dark: {
    land: '#131C2D',
    water: '#16406B',
    park: '#16322B',
    highway: '#46597A',
    major: '#354666',
    minor: '#273650',
    path: '#1E2A3F',
    label: '#B4C0D3',
  },
};
