import type { ArcCosts } from './arcCosts.ts';
import { getOppositeArc, type StreetGraph } from './StreetGraph.ts';

/** A component is a network of its own, such as a second town, if it reaches either size. */
const MIN_SHARE_OF_LARGEST_COMPONENT = 0.25;
const MIN_COMPONENT_LENGTH_METERS = 50_000;

const UNASSIGNED = -1;

/** Returns the nodes in the order in which a depth-first search finishes them. */
function listNodesInPostorder(graph: StreetGraph, costs: ArcCosts): number[] {
  const postorder: number[] = [];
  const isVisited = new Uint8Array(graph.nodeCount);
  const nextOffsets = graph.arcOffsets.slice();
  for (let root = 0; root < graph.nodeCount; root++) {
    const stack = isVisited[root] ? [] : [root];
    while (stack.length > 0) {
      const node = stack[stack.length - 1];
      isVisited[node] = 1;
      if (nextOffsets[node] === graph.arcOffsets[node + 1]) {
        postorder.push(node);
        stack.pop();
      } else {
        const arc = graph.arcs[nextOffsets[node]++];
        if (costs[arc] < Infinity && !isVisited[graph.heads[arc]]) {
          stack.push(graph.heads[arc]);
        }
      }
    }
  }
  return postorder;
}

/** Returns each node's strongly connected component, as one of its nodes (Kosaraju's algorithm). */
function findComponents(graph: StreetGraph, costs: ArcCosts): Int32Array {
  const components = new Int32Array(graph.nodeCount).fill(UNASSIGNED);
  for (const root of listNodesInPostorder(graph, costs).reverse()) {
    const stack = [root];
    for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
      if (components[node] === UNASSIGNED) {
        components[node] = root;
        for (let offset = graph.arcOffsets[node]; offset < graph.arcOffsets[node + 1]; offset++) {
          const arc = graph.arcs[offset];
          if (costs[getOppositeArc(arc)] < Infinity) {
            stack.push(graph.heads[arc]);
          }
        }
      }
    }
  }
  return components;
}

/** Returns 1 for each edge of a sizable network, and 0 for each edge of a disconnected fragment. */
export function markConnectedEdges(graph: StreetGraph, costs: ArcCosts): Uint8Array {
  const { startNodes, endNodes, lengthsMeters } = graph.streets.edges;
  const components = findComponents(graph, costs);
  const isInsideComponent = (edge: number) =>
    components[startNodes[edge]] === components[endNodes[edge]];

  const componentMeters = new Float64Array(graph.nodeCount);
  lengthsMeters.forEach((lengthMeters, edge) => {
    if (isInsideComponent(edge)) {
      componentMeters[components[startNodes[edge]]] += lengthMeters;
    }
  });
  const largestMeters = componentMeters.reduce((largest, meters) => Math.max(largest, meters), 0);
  const minMeters = Math.min(
    largestMeters * MIN_SHARE_OF_LARGEST_COMPONENT,
    MIN_COMPONENT_LENGTH_METERS,
  );
  return new Uint8Array(lengthsMeters.length).map((_, edge) =>
    Number(isInsideComponent(edge) && componentMeters[components[startNodes[edge]]] >= minMeters),
  );
}
