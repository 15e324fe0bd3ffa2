import { fileURLToPath } from 'node:url';

import getPort from 'get-port';
import { build, preview } from 'vite';

const PREVIEW_CONFIG = {
  configFile: fileURLToPath(new URL('../../vite.config.mts', import.meta.url)),
  root: fileURLToPath(new URL('../../dev/preview', import.meta.url)),
  logLevel: 'error',
} as const;

export async function buildPreview(outputDirectory: string): Promise<void> {
  await build({
    ...PREVIEW_CONFIG,
    build: {
      outDir: outputDirectory,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
  });
}

export async function servePreview(buildDirectory: string, serverUrl: string) {
  const port = await getPort();
  const server = await preview({
    ...PREVIEW_CONFIG,
    build: { outDir: buildDirectory },
    preview: {
      port,
      proxy: { '/api/': { target: serverUrl, rewrite: (path) => path.replace(/^\/api/, '') } },
    },
  });
  return { url: `http://localhost:${port}`, stop: () => server.close() };
}
