import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const { DEV_NOW, PORT = '3000', PREVIEW_PORT = '5173' } = process.env;

/** Libraries ship their browser implementations as `.web.js` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const WORKLET_FILE_PATTERN =
  /(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$|\/src\/.*\.tsx?$/;
const WORKLET_CODE_PATTERN = /worklet|react-native-reanimated/;

/** Runs the worklets Babel plugin, which Metro applies through babel.config.js. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: WORKLET_FILE_PATTERN, code: WORKLET_CODE_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

function getClockOffsetMs(): number {
  const offsetMs = DEV_NOW ? Date.parse(DEV_NOW) - Date.now() : 0;
  if (Number.isNaN(offsetMs)) {
    throw new Error(`DEV_NOW must be an ISO 8601 instant, but is "${DEV_NOW}"`);
  }
  return offsetMs;
}

export default defineConfig({
  root: 'dev/preview',
  // One cache per port, so that previews running side by side do not invalidate each other's.
  cacheDir: `../../node_modules/.vite/${PREVIEW_PORT}`,
  clearScreen: false,
  plugins: [createWorkletsPlugin()],
  define: { global: 'globalThis', __DEV__: true, CLOCK_OFFSET_MS: getClockOffsetMs() },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      plugins: [createWorkletsPlugin()],
    },
  },
  server: {
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${PORT}`,
        rewrite: (path) => path.replace(/^\/api/, ''),
      },
    },
  },
});
