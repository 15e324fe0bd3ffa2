import { extname } from 'node:path';

/** Returns the Piscina options that run a module, given its URL without an extension. */
export function locateWorker(moduleUrl: URL): { filename: string; execArgv: string[] } {
  const extension = extname(import.meta.url);
  const loaderUrl = new URL('registerTsx.js', import.meta.url);
  return {
    filename: moduleUrl.href + extension,
    execArgv: extension === '.ts' ? ['--import', loaderUrl.href] : [],
  };
}
