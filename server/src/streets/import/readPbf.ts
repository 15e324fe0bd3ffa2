import { formatCount } from '../../lib/formatNumbers.ts';
import { InputFileError } from '../../lib/InputFileError.ts';
import { findLowerBound } from '../../lib/findLowerBound.ts';
import type { Polyline } from '../geometry.ts';
import { addLine, isRelevantLine } from './addLine.ts';
import { assemblePolygons } from './assemblePolygons.ts';
import { MAX_POINT_COUNT } from './limits.ts';
import type { NodePath, OsmMap } from './osmMap.ts';
import { readPbfElements, type OsmRelation, type OsmWay } from './readPbfElements.ts';
import { findAreaKind } from './tags.ts';

/** The nodes that the kept ways refer to. A node that the file lacks has NaN as its position. */
interface NodeTable {
  sortedIds: Float64Array;
  positions: Polyline;
}

/** Returns the multipolygons of water and parks, and the ways that the map needs. */
function readWaysAndRelations(bytes: Buffer, fileName: string) {
  const ways: OsmWay[] = [];
  const relations: OsmRelation[] = [];
  let pointCount = 0;
  for (const elements of readPbfElements(bytes, fileName)) {
    for (const element of elements) {
      if (element.type === 'way' && (!element.tags?.building || element.tags.highway)) {
        ways.push(element);
        pointCount += element.refs.length;
      } else if (
        element.type === 'relation' &&
        element.tags?.type === 'multipolygon' &&
        findAreaKind(element.tags)
      ) {
        relations.push(element);
      }
    }
    if (pointCount > MAX_POINT_COUNT) {
      const limit = formatCount(MAX_POINT_COUNT);
      throw new InputFileError(
        fileName,
        `The ways have more than ${limit} points. Use a smaller extract.`,
      );
    }
  }
  const memberIds = new Set(relations.flatMap(({ members }) => members.map(({ ref }) => ref)));
  return {
    relations,
    ways: ways.filter(({ id, tags = {} }) => memberIds.has(id) || isRelevantLine(tags)),
  };
}

function readNodes(bytes: Buffer, fileName: string, ways: OsmWay[]): NodeTable {
  const sortedIds = Float64Array.from(ways.flatMap((way) => way.refs)).sort();
  const positions = new Float64Array(2 * sortedIds.length).fill(NaN);
  for (const elements of readPbfElements(bytes, fileName)) {
    for (const node of elements) {
      if (node.type === 'node' && Math.abs(node.lat) <= 90 && Math.abs(node.lon) <= 180) {
        const nodeIndex = findLowerBound(sortedIds, node.id);
        if (sortedIds[nodeIndex] === node.id) {
          positions[2 * nodeIndex] = node.lon;
          positions[2 * nodeIndex + 1] = node.lat;
        }
      }
    }
  }
  return { sortedIds, positions };
}

/** Returns the parts of `way` between the nodes that the file lacks. */
function listPaths({ sortedIds, positions }: NodeTable, way: OsmWay): NodePath[] {
  const paths: NodePath[] = [[]];
  for (const id of way.refs) {
    const nodeIndex = findLowerBound(sortedIds, id);
    if (Number.isNaN(positions[2 * nodeIndex])) {
      paths.push([]);
    } else {
      paths[paths.length - 1].push(nodeIndex);
    }
  }
  return paths;
}

/** Adds the relation's polygons to `map`, and returns the member ways that repeat its tags. */
function addRelation(
  map: OsmMap,
  nodes: NodeTable,
  waysById: Map<number, OsmWay>,
  { members, tags = {} }: OsmRelation,
): OsmWay[] {
  const kind = findAreaKind(tags);
  if (!kind) {
    return [];
  }
  const listWays = (isInner: boolean) =>
    members
      .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
      .flatMap(({ ref }) => waysById.get(ref) ?? []);
  const outerWays = listWays(false);
  const outerPaths = outerWays.flatMap((way) => listPaths(nodes, way));
  const innerPaths = listWays(true).flatMap((way) => listPaths(nodes, way));
  for (const rings of assemblePolygons(map.nodes, outerPaths, innerPaths)) {
    map.areas.push({ kind, name: tags.name ?? '', rings });
  }
  return outerWays.filter(
    ({ tags: wayTags = {} }) => findAreaKind(wayTags) === kind && !wayTags.highway,
  );
}

/** Reads the file twice, because nodes precede the ways that tell which of them are needed. */
export function readPbf(bytes: Buffer, fileName: string): OsmMap {
  const { ways, relations } = readWaysAndRelations(bytes, fileName);
  const nodes = readNodes(bytes, fileName, ways);
  const map: OsmMap = {
    nodes: nodes.positions,
    streets: [],
    areas: [],
    waterLines: [],
    warnings: [],
  };

  const waysById = new Map(ways.map((way) => [way.id, way]));
  const duplicateWays = new Set(
    relations.flatMap((relation) => addRelation(map, nodes, waysById, relation)),
  );
  let incompleteWayCount = 0;
  for (const way of ways.filter((each) => !duplicateWays.has(each))) {
    const paths = listPaths(nodes, way);
    paths.forEach((path) => addLine(map, way.tags ?? {}, path));
    incompleteWayCount += paths.length > 1 ? 1 : 0;
  }
  if (incompleteWayCount > 0) {
    map.warnings.push(
      `Ways cut short because the file lacks some of their nodes: ${incompleteWayCount}.`,
    );
  }
  return map;
}
