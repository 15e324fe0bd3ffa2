// The admin tool imports this module too, so it must not import server code.

export const VANPOOL_STATUSES = ['open', 'filled', 'expired'] as const;
export type VanpoolStatus = (typeof VANPOOL_STATUSES)[number];

export const VANPOOL_MAX_LENGTHS = { area: 80, schedule: 200, contactNote: 500 };
export const MAX_SEAT_COUNT = 50;
