import { WayFlag, type AreaKind, type RoadClass, type WaterLineKind } from '../streetData.ts';
import type { StreetAttributes } from './osmMap.ts';

export type Tags = Partial<Record<string, string>>;

const ROAD_CLASS_BY_HIGHWAY = new Map<string | undefined, RoadClass>([
  ['motorway', 'motorway'],
  ['motorway_link', 'ramp'],
  ['trunk', 'trunk'],
  ['trunk_link', 'primary'],
  ['primary', 'primary'],
  ['primary_link', 'secondary'],
  ['secondary', 'secondary'],
  ['secondary_link', 'tertiary'],
  ['tertiary', 'tertiary'],
  ['tertiary_link', 'tertiary'],
  ['unclassified', 'residential'],
  ['residential', 'residential'],
  ['road', 'residential'],
  ['living_street', 'service'],
  ['service', 'service'],
  ['track', 'path'],
  ['pedestrian', 'path'],
  ['footway', 'path'],
  ['corridor', 'path'],
  ['platform', 'path'],
  ['cycleway', 'path'],
  ['bridleway', 'path'],
  ['path', 'path'],
  ['steps', 'path'],
]);

function createValueSet(...values: string[]): Set<string | undefined> {
  return new Set(values);
}

const CYCLING_PATHS = createValueSet('cycleway', 'path', 'track');
const GRANTED_ACCESS = createValueSet(
  'yes',
  'designated',
  'permissive',
  'destination',
  'customers',
);
const DENIED_ACCESS = createValueSet(
  'no',
  'private',
  'dismount',
  'permit',
  'military',
  'emergency',
  'delivery',
  'agricultural',
  'forestry',
  'bus',
  'psv',
);
const PARK_LEISURE = createValueSet(
  'park',
  'garden',
  'golf_course',
  'nature_reserve',
  'recreation_ground',
);
const PARK_LANDUSE = createValueSet('forest', 'cemetery', 'recreation_ground', 'village_green');

/**
 * `modeValues` are the mode's access tags, most specific first. The general `access` tag can deny
 * a mode, but cannot grant one: `access=yes` does not open a footway to cars.
 */
function isAllowed(tags: Tags, modeValues: (string | undefined)[], isDefault: boolean): boolean {
  const value = modeValues.find((each) => GRANTED_ACCESS.has(each) || DENIED_ACCESS.has(each));
  return value ? GRANTED_ACCESS.has(value) : isDefault && !DENIED_ACCESS.has(tags.access);
}

function getDirectionFlags(oneway: string | undefined, forward: number, backward: number): number {
  switch (oneway) {
    case 'yes':
    case 'true':
    case '1':
      return forward;
    case '-1':
    case 'reverse':
      return backward;
    case 'reversible':
      return 0;
    default:
      return forward | backward;
  }
}

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

function getFlags(tags: Tags, roadClass: RoadClass): number {
  const isMotorway = roadClass === 'motorway' || roadClass === 'ramp';
  const isMotorOnly = isMotorway || tags.motorroad === 'yes';
  const isPath = roadClass === 'path';
  const isOnewayByDefault = isMotorway || tags.junction === 'roundabout';
  const oneway = tags.oneway ?? (isOnewayByDefault ? 'yes' : 'no');
  let flags = isSet(tags.bridge) || isSet(tags.tunnel) ? WayFlag.gradeSeparated : 0;

  if (isAllowed(tags, [tags.foot], !isMotorOnly)) {
    const hasStepFreeAccess = tags.highway !== 'steps' && tags.wheelchair !== 'no';
    flags |= WayFlag.walk | (hasStepFreeAccess ? WayFlag.wheelchair : 0);
  }
  const isCyclingDefault = isPath ? CYCLING_PATHS.has(tags.highway) : !isMotorOnly;
  if (tags.highway !== 'steps' && isAllowed(tags, [tags.bicycle, tags.vehicle], isCyclingDefault)) {
    const hasContraflowLane = tags.cycleway?.startsWith('opposite');
    const bikeOneway = tags['oneway:bicycle'] ?? (hasContraflowLane ? 'no' : oneway);
    flags |= getDirectionFlags(bikeOneway, WayFlag.bikeForward, WayFlag.bikeBackward);
  }
  const isDrivingDefault = !isPath && tags.service !== 'emergency_access';
  if (isAllowed(tags, [tags.motorcar, tags.motor_vehicle, tags.vehicle], isDrivingDefault)) {
    flags |= getDirectionFlags(oneway, WayFlag.driveForward, WayFlag.driveBackward);
  }
  return flags;
}

export function findStreetAttributes(tags: Tags): StreetAttributes | undefined {
  const roadClass = ROAD_CLASS_BY_HIGHWAY.get(tags.highway);
  return roadClass && { roadClass, flags: getFlags(tags, roadClass), name: tags.name ?? '' };
}

export function findAreaKind(tags: Tags): AreaKind | undefined {
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir') {
    return 'water';
  }
  if (PARK_LEISURE.has(tags.leisure) || PARK_LANDUSE.has(tags.landuse) || tags.natural === 'wood') {
    return 'park';
  }
  return undefined;
}

export function findWaterLineKind(tags: Tags): WaterLineKind | undefined {
  if (tags.natural === 'coastline') {
    return 'coastline';
  }
  const isRiver = tags.waterway === 'river' || tags.waterway === 'canal';
  return isRiver && !isSet(tags.tunnel) ? 'river' : undefined;
}
