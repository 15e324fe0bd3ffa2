import type { TransferRule } from '../../gtfs/feed.ts';
import { TRANSFER_SLACK_SECONDS } from '../limits.ts';
import type { StopNode } from './nodes.ts';
import { findTransferRule } from './transferRules.ts';

export interface NodeWalk {
  node: number;
  walkSeconds: number;
}

/**
 * The transfers from node `n` are the entries from `offsets[n]` up to `offsets[n + 1]`, shortest
 * first. They include the transfer from the node to itself.
 */
export interface TransferTable {
  offsets: Int32Array;
  nodes: Int32Array;
  /** The least time from alighting to boarding. */
  durations: Int32Array;
  walkSeconds: Int32Array;
}

interface Transfer extends NodeWalk {
  duration: number;
}

function getTransferSeconds(walkSeconds: number, rule: TransferRule | undefined): number {
  if (rule?.type === 'timed') return walkSeconds;
  if (rule?.type === 'minimumTime' && rule.minimumSeconds !== undefined) {
    return Math.max(walkSeconds, rule.minimumSeconds);
  }
  return walkSeconds + TRANSFER_SLACK_SECONDS;
}

function packTransfers(transfersByNode: Transfer[][]): TransferTable {
  const offsets = new Int32Array(transfersByNode.length + 1);
  transfersByNode.forEach((transfers, node) => {
    offsets[node + 1] = offsets[node] + transfers.length;
  });
  const transferCount = offsets[transfersByNode.length];
  const table = {
    offsets,
    nodes: new Int32Array(transferCount),
    durations: new Int32Array(transferCount),
    walkSeconds: new Int32Array(transferCount),
  };
  transfersByNode.forEach((transfers, node) => {
    transfers.sort((first, second) => first.duration - second.duration);
    transfers.forEach((transfer, rank) => {
      const index = offsets[node] + rank;
      table.nodes[index] = transfer.node;
      table.durations[index] = transfer.duration;
      table.walkSeconds[index] = transfer.walkSeconds;
    });
  });
  return table;
}

/** Applies transfers.txt and the transfer slack to the walks that `listWalks` finds. */
export function buildTransferTable(
  nodes: StopNode[],
  listWalks: (from: StopNode) => NodeWalk[],
): TransferTable {
  return packTransfers(
    nodes.map((from) => {
      const transfers: Transfer[] = [];
      for (const { node, walkSeconds } of listWalks(from)) {
        const rule = findTransferRule(from.scope, nodes[node].scope);
        if (rule?.type !== 'prohibited') {
          transfers.push({ node, walkSeconds, duration: getTransferSeconds(walkSeconds, rule) });
        }
      }
      return transfers;
    }),
  );
}

export function reverseTransferTable(table: TransferTable): TransferTable {
  const nodeCount = table.offsets.length - 1;
  const transfersByNode = Array.from({ length: nodeCount }, (): Transfer[] => []);
  for (let node = 0; node < nodeCount; node++) {
    for (let index = table.offsets[node]; index < table.offsets[node + 1]; index++) {
      transfersByNode[table.nodes[index]].push({
        node,
        walkSeconds: table.walkSeconds[index],
        duration: table.durations[index],
      });
    }
  }
  return packTransfers(transfersByNode);
}
