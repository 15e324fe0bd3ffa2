import type { RoadClass } from './streetData.ts';

export const WALK_METERS_PER_SECOND = 1.3;
export const BIKE_METERS_PER_SECOND = 4.5;

/** Door-to-door averages. They are below speed limits because they include signals and turns. */
export const DRIVE_METERS_PER_SECOND: Record<RoadClass, number> = {
  motorway: 23,
  ramp: 13,
  trunk: 15,
  primary: 12,
  secondary: 11,
  tertiary: 9.5,
  residential: 7,
  service: 4,
  path: 3,
};
