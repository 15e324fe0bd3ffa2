import { getBounds, getLengthMeters, type Polyline } from '../geometry.ts';
import { ROAD_CLASSES, type Edges, type StreetData, type Ways } from '../streetData.ts';
import { toPolyline, type NodePath, type OsmMap } from './osmMap.ts';

const NOT_A_JUNCTION = -1;

function buildWays({ nodes, streets }: OsmMap): Ways {
  const pointOffsets = new Uint32Array(streets.length + 1);
  streets.forEach(({ path }, wayIndex) => {
    pointOffsets[wayIndex + 1] = pointOffsets[wayIndex] + path.length;
  });
  const points = new Float64Array(2 * pointOffsets[streets.length]);
  streets.forEach(({ path }, wayIndex) =>
    points.set(toPolyline(nodes, path), 2 * pointOffsets[wayIndex]),
  );
  return {
    points,
    pointOffsets,
    roadClasses: Uint8Array.from(streets, ({ attributes }) =>
      ROAD_CLASSES.indexOf(attributes.roadClass),
    ),
    flags: Uint8Array.from(streets, ({ attributes }) => attributes.flags),
    names: streets.map(({ attributes }) => attributes.name),
  };
}

/** Numbers the nodes at which ways meet or end. The other nodes only give an edge its shape. */
function numberJunctions({ nodes, streets }: OsmMap) {
  const junctionIndexes = new Int32Array(nodes.length / 2).fill(NOT_A_JUNCTION);
  const isUsed = new Uint8Array(nodes.length / 2);
  const junctions: NodePath = [];
  for (const { path } of streets) {
    path.forEach((nodeIndex, pointIndex) => {
      const isEnd = pointIndex === 0 || pointIndex === path.length - 1;
      if ((isEnd || isUsed[nodeIndex]) && junctionIndexes[nodeIndex] === NOT_A_JUNCTION) {
        junctionIndexes[nodeIndex] = junctions.push(nodeIndex) - 1;
      }
      isUsed[nodeIndex] = 1;
    });
  }
  return { junctionIndexes, positions: toPolyline(nodes, junctions) };
}

function buildEdges({ streets }: OsmMap, points: Polyline, junctionIndexes: Int32Array): Edges {
  const isJunction = (nodeIndex: number) => junctionIndexes[nodeIndex] !== NOT_A_JUNCTION;
  const edgeCount = streets.reduce((sum, { path }) => sum + path.filter(isJunction).length - 1, 0);
  const edges: Edges = {
    wayIndexes: new Uint32Array(edgeCount),
    startPoints: new Uint32Array(edgeCount),
    endPoints: new Uint32Array(edgeCount),
    startNodes: new Uint32Array(edgeCount),
    endNodes: new Uint32Array(edgeCount),
    lengthsMeters: new Float32Array(edgeCount),
  };
  let edgeIndex = 0;
  let pointOffset = 0;
  streets.forEach(({ path }, wayIndex) => {
    let start = 0;
    for (let end = 1; end < path.length; end++) {
      if (isJunction(path[end])) {
        const edgePoints = points.subarray(2 * (pointOffset + start), 2 * (pointOffset + end + 1));
        edges.wayIndexes[edgeIndex] = wayIndex;
        edges.startPoints[edgeIndex] = pointOffset + start;
        edges.endPoints[edgeIndex] = pointOffset + end;
        edges.startNodes[edgeIndex] = junctionIndexes[path[start]];
        edges.endNodes[edgeIndex] = junctionIndexes[path[end]];
        edges.lengthsMeters[edgeIndex] = getLengthMeters(edgePoints);
        edgeIndex++;
        start = end;
      }
    }
    pointOffset += path.length;
  });
  return edges;
}

export function buildStreetData(map: OsmMap): StreetData {
  const ways = buildWays(map);
  const { junctionIndexes, positions } = numberJunctions(map);
  return {
    ways,
    edges: buildEdges(map, ways.points, junctionIndexes),
    nodes: positions,
    areas: map.areas.map((area) => ({
      ...area,
      rings: area.rings.map((ring) => toPolyline(map.nodes, ring)),
    })),
    waterLines: map.waterLines.map(({ kind, path }) => ({
      kind,
      points: toPolyline(map.nodes, path),
    })),
    streetCount: map.streets.length,
    areaCount: map.areas.length,
    bounds: getBounds(ways.points),
    warnings: map.warnings,
  };
}
