import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { MiddlewareHandler } from 'hono';
import type { Rolldown } from 'vite';

async function startWatchedBuild(outputDirectory: string, signal: AbortSignal): Promise<void> {
  const { build } = await import('vite');
  const watcher = (await build({
    root: fileURLToPath(new URL('../admin', import.meta.url)),
    logLevel: 'error',
    build: { outDir: outputDirectory, watch: {} },
  })) as Rolldown.RolldownWatcher;
  signal.addEventListener('abort', () => {
    void watcher.close();
    rmSync(outputDirectory, { recursive: true, force: true });
  });
  await new Promise<void>((resolve) => {
    watcher.on('event', (event) => (event.code === 'END' ? resolve() : undefined));
  });
}

/** Builds the admin tool on its first request, and again whenever its source changes. */
export function buildAdminOnDemand(
  outputDirectory: string,
  signal: AbortSignal,
): MiddlewareHandler {
  let firstBuild: Promise<void> | undefined;
  return async (_context, next) => {
    await (firstBuild ??= startWatchedBuild(outputDirectory, signal));
    await next();
  };
}
