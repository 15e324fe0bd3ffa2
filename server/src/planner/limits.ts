export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export const MAX_END_WALK_METERS = 1600;
export const MAX_TRANSFER_WALK_METERS = 600;
export const MAX_LOT_WALK_METERS = 500;
export const MAX_WALK_ONLY_METERS = 2 * MAX_END_WALK_METERS;
/** Two points that are closer than this need no step between them. */
export const MIN_STEP_METERS = 10;

export const TRANSFER_SLACK_SECONDS = 2 * MINUTE_SECONDS;
export const MAX_TRANSFER_COUNT = 4;
export const MAX_TRANSFER_WAIT_SECONDS = 3 * HOUR_SECONDS;
export const MAX_BLOCK_LAYOVER_SECONDS = 15 * MINUTE_SECONDS;
/** The search ignores a journey that saves transfers but ends this much later than the best. */
export const MAX_DETOUR_SECONDS = 20 * MINUTE_SECONDS;

export const PARKING_SECONDS = 5 * MINUTE_SECONDS;
export const MAX_LOT_TRAVEL_SECONDS = 45 * MINUTE_SECONDS;
export const MAX_CHOSEN_LOT_TRAVEL_SECONDS = 3 * HOUR_SECONDS;
export const MIN_LOT_TRAVEL_METERS = 500;
/** The largest ratio of the travel time to a lot to the travel time to the destination. */
export const MAX_LOT_TRAVEL_RATIO = 0.75;

export const MAX_OPTION_COUNT = 5;
export const WINDOW_SECONDS = HOUR_SECONDS;
export const MAX_WINDOW_SECONDS = 3 * HOUR_SECONDS;
export const NEXT_DEPARTURE_HORIZON_SECONDS = 3 * DAY_SECONDS;
