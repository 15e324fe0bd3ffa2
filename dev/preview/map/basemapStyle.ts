import type { Basemap } from '../../../src/api/generated';
import type { ColorScheme } from '../../../src/theme';

export type Feature = Basemap['features'][number];
type FeatureKind = Feature['properties']['kind'];

export type BasemapColors = Record<FeatureKind | 'land' | 'label', string>;

export const basemapColors: Record<ColorScheme, BasemapColors> = {
  light: {
    land: '#E4E9F0',
    water: '#A6CBF0',
    park: '#C9E5CB',
    highway: '#B9C5D8',
    major: '#FFFFFF',
    minor: '#FFFFFF',
    path: '#F3F6FA',
    label: '#5B6472',
  },
  dark: {
    land: '#172133',
    water: '#12365C',
    park: '#17362B',
    highway: '#43597D',
    major: '#334563',
    minor: '#26344D',
    path: '#1E2A3F',
    label: '#94A3B8',
  },
};

const REFERENCE_ZOOM = 12;
/** Lines grow by this factor with each zoom level. */
const LINE_GROWTH = 1.45;

/** In pixels at `REFERENCE_ZOOM`. */
const lineWidths: Record<FeatureKind, number> = {
  water: 2,
  park: 1,
  highway: 3.8,
  major: 3,
  minor: 1.2,
  path: 0.4,
};

export function getLineWidth(kind: FeatureKind, zoom: number): number {
  return lineWidths[kind] * LINE_GROWTH ** (zoom - REFERENCE_ZOOM);
}
