import L from 'leaflet';
import { createContext, use } from 'react';

export const MapContext = createContext<L.Map | undefined>(undefined);

export function useMap(): L.Map {
  const map = use(MapContext);
  if (!map) {
    throw new Error('useMap requires a MapView ancestor.');
  }
  return map;
}

/** Leaflet reads a string as HTML, so names go to it as elements. */
export function createTextElement(text: string): HTMLElement {
  const element = document.createElement('span');
  element.textContent = text;
  return element;
}
