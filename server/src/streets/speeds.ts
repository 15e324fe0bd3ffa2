export const WALK_METERS_PER_SECOND = 1.3;
export const BIKE_METERS_PER_SECOND = 4.5;
