/** A rectangle in WGS 84 degrees, in GeoJSON's order. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

export interface StreetData {
  streetCount: number;
  areaCount: number;
  bounds: BoundingBox;
  warnings: string[];
}
