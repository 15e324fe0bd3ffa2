import type { StepMode } from '../api/generated';
import type { IconName } from './Icon';

const modeIcons: Record<StepMode, IconName> = {
  walk: 'walk',
  bike: 'bike',
  drive: 'car',
  park: 'parking',
  bus: 'bus',
  tram: 'tram',
  subway: 'subway-variant',
  rail: 'train',
  ferry: 'ferry',
  cableCar: 'tram',
  gondola: 'gondola',
  funicular: 'tram',
};

export function getModeIcon(mode: StepMode): IconName {
  return modeIcons[mode];
}
