import type { MapStyleElement } from 'react-native-maps';

interface MapPalette {
  land: string;
  park: string;
  water: string;
  road: string;
  highway: string;
  label: string;
}

/** A muted base map, so that lot pins and route lines are the only saturated shapes. */
function createMapStyle(palette: MapPalette): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: hidden },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: palette.road }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: hidden },
    {
      featureType: 'road.highway',
      elementType: 'geometry.fill',
      stylers: [{ color: palette.highway }],
    },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}

export const mapStyles = {
  light: createMapStyle({
    land: '#E4E9F0',
    park: '#C9E5CB',
    water: '#A6CBF0',
    road: '#FFFFFF',
    highway: '#B9C5D8',
    label: '#5B6472',
  }),
  dark: createMapStyle({
    land: '#172133',
    park: '#173A2A',
    water: '#12365C',
    road: '#2C3B57',
    highway: '#43597D',
    label: '#94A3B8',
  }),
};
