import PQueue from 'p-queue';
import { Piscina } from 'piscina';

import { ApiError } from '../../http/errors.ts';
import { getThreadOptions } from './getThreadOptions.ts';
import {
  createTaskRunner,
  type Index,
  type IndexQueries,
  type IndexTask,
  type LotSnapshot,
} from './indexTask.ts';

/** A few seconds of work for one thread, well within the app's request timeout. */
export const MAX_WAITING_QUERIES_PER_THREAD = 200;
/** A thread that takes longer is replaced. It leaves a replacement time to build its index. */
const QUERY_TIMEOUT_MS = 60_000;

export interface IndexPool<Queries extends IndexQueries> {
  run<Name extends keyof Queries & string>(
    name: Name,
    ...parameters: Parameters<Queries[Name]>
  ): Promise<ReturnType<Queries[Name]>>;
  /** Lets the accepted queries finish first. */
  close(): Promise<void>;
}

export interface ThreadedPoolOptions<Queries extends IndexQueries> {
  /** Without an extension. The module's default export comes from `createTaskRunner`. */
  workerUrl: URL;
  sources: unknown;
  threadCount: number;
  /** Queries that wait until no other query does, and that have a queue of their own. */
  slowQueryNames: (keyof Queries)[];
  getLotSnapshot: () => LotSnapshot;
  onThreadError: (error: Error) => void;
  /** Cancels the building of the indexes. */
  signal: AbortSignal;
}

/** Resolves once every thread has built its index. */
export async function startThreadedPool<Queries extends IndexQueries>(
  options: ThreadedPoolOptions<Queries>,
): Promise<IndexPool<Queries>> {
  const { threadCount, getLotSnapshot, signal } = options;
  const threads = new Piscina<IndexTask>({
    ...getThreadOptions(options.workerUrl),
    minThreads: threadCount,
    maxThreads: threadCount,
    workerData: options.sources,
  });
  threads.on('error', options.onThreadError);
  const queue = new PQueue({ concurrency: threadCount });

  async function runWithTimeout(query: IndexTask['query']) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), QUERY_TIMEOUT_MS);
    try {
      const task = { lotSnapshot: getLotSnapshot(), query };
      return await threads.run(task, { signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  }

  try {
    const buildIndex = () => threads.run({ lotSnapshot: getLotSnapshot() }, { signal });
    await Promise.all(Array.from({ length: threadCount }, buildIndex));
  } catch (error) {
    await threads.destroy();
    throw error;
  }

  return {
    async run(name, ...parameters) {
      const priority = options.slowQueryNames.includes(name) ? 0 : 1;
      if (queue.sizeBy({ priority }) >= MAX_WAITING_QUERIES_PER_THREAD * threadCount) {
        throw new ApiError(503, 'busy', 'The server is busy. Try again shortly.');
      }
      return queue.add(() => runWithTimeout({ name, parameters }), { priority });
    },
    async close() {
      await queue.onIdle();
      await threads.destroy();
    },
  };
}

/** Answers on the calling thread, for an index that has no files and so has no slow query. */
export function createInlinePool<Queries extends IndexQueries>(
  buildIndex: () => Index<Queries>,
  getLotSnapshot: () => LotSnapshot,
): IndexPool<Queries> {
  const runTask = createTaskRunner(buildIndex);
  return {
    async run(name, ...parameters) {
      const result = runTask({ lotSnapshot: getLotSnapshot(), query: { name, parameters } });
      return result as ReturnType<Queries[typeof name]>;
    },
    async close() {},
  };
}
