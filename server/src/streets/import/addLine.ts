import { isClosed, type NodePath, type OsmMap } from './osmMap.ts';
import { findAreaKind, findStreetAttributes, findWaterLineKind, type Tags } from './tags.ts';

export function isRelevantLine(tags: Tags): boolean {
  return Boolean(findStreetAttributes(tags) ?? findWaterLineKind(tags) ?? findAreaKind(tags));
}

/** Adds a line to `map` as the street, water line or area that its tags describe. */
export function addLine(map: OsmMap, tags: Tags, path: NodePath): void {
  if (path.length < 2) {
    return;
  }
  const attributes = findStreetAttributes(tags);
  const waterLineKind = findWaterLineKind(tags);
  const areaKind = findAreaKind(tags);
  if (attributes) {
    map.streets.push({ attributes, path });
  } else if (waterLineKind) {
    map.waterLines.push({ kind: waterLineKind, path });
  } else if (areaKind && isClosed(path)) {
    map.areas.push({ kind: areaKind, name: tags.name ?? '', rings: [path] });
  }
}
