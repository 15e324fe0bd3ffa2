export const CITY_NAME = 'Alder Falls';

export const CITY_CENTER = { lat: 39, lng: -78 };

/** A suburban address within walking distance of a bus and a short drive from several lots. */
export const HOME = { label: '7442 Hawk Knoll Ln', lat: 39.046934, lng: -78.083838 };

/** A downtown address a few blocks from the transit center. */
export const WORK = { label: '1112 Market St', lat: 38.99904, lng: -77.995845 };
