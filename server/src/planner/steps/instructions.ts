import type { VehicleMode } from '../../gtfs/feed.ts';
import type { StreetLeg } from '../itineraries/itinerary.ts';
import type { StepPoint, TransitDetails } from '../types.ts';

const STREET_VERBS = { walk: 'Walk', bike: 'Bike', drive: 'Drive' };
const VEHICLE_NAMES: Record<VehicleMode, string> = {
  bus: 'bus',
  tram: 'tram',
  subway: 'train',
  rail: 'train',
  ferry: 'ferry',
  cableCar: 'cable car',
  gondola: 'gondola',
  funicular: 'funicular',
};

export function getStreetInstruction({ mode, to }: StreetLeg): string {
  if (mode === 'park') return `Park at ${to.name}`;
  return `${STREET_VERBS[mode]} to ${to.name || 'your destination'}`;
}

export function getRideInstruction(mode: VehicleMode, transit: TransitDetails, to: StepPoint) {
  const { routeName, headsign, isInSeatTransfer, headwayMinutes } = transit;
  const service = `${VEHICLE_NAMES[mode]} ${routeName} toward ${headsign}`;
  const action = isInSeatTransfer ? `Stay on board as it becomes ${service}` : `Take ${service}`;
  const headway = headwayMinutes === undefined ? '' : ` (about every ${headwayMinutes} min)`;
  return `${action}${headway} and ride to ${to.name}`;
}
