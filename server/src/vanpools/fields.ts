// The admin tool imports this module too, so it must not import server code.

export const VANPOOL_STATUSES = ['open', 'filled', 'expired'] as const;
export type VanpoolStatus = (typeof VANPOOL_STATUSES)[number];

export const VANPOOL_MAX_LENGTHS = { area: 80, schedule: 200, contactNote: 500 };
export const MAX_SEAT_COUNT = 50;

interface OpeningSummary {
  originArea: string;
  destinationArea: string;
  schedule: string;
  seatsOpen: number;
}

export function getOpeningAlertText(opening: OpeningSummary): { title: string; body: string } {
  const seats = opening.seatsOpen === 1 ? '1 vanpool seat' : `${opening.seatsOpen} vanpool seats`;
  return {
    title: `${seats} open`,
    body: `${opening.originArea} to ${opening.destinationArea}. ${opening.schedule}`,
  };
}
