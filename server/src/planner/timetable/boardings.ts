import { canBoard, type StopSequence } from '../network/patterns.ts';
import type { BoardingTable } from './timetable.ts';

export function buildBoardingTable(lines: StopSequence[], nodeCount: number): BoardingTable {
  function forEachBoarding(visit: (node: number, lineIndex: number, position: number) => void) {
    lines.forEach((line, lineIndex) => {
      line.nodes.forEach((node, position) => {
        if (canBoard(line, position)) visit(node, lineIndex, position);
      });
    });
  }

  const offsets = new Int32Array(nodeCount + 1);
  forEachBoarding((node) => offsets[node + 1]++);
  for (let node = 0; node < nodeCount; node++) {
    offsets[node + 1] += offsets[node];
  }

  const lineIndexes = new Int32Array(offsets[nodeCount]);
  const positions = new Int32Array(offsets[nodeCount]);
  const indexesByLine = lines.map((line) => new Int32Array(line.nodes.length).fill(-1));
  const nextIndexes = offsets.slice();
  forEachBoarding((node, lineIndex, position) => {
    const index = nextIndexes[node]++;
    lineIndexes[index] = lineIndex;
    positions[index] = position;
    indexesByLine[lineIndex][position] = index;
  });
  return { offsets, lineIndexes, positions, indexesByLine };
}
