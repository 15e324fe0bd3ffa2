import { execSync } from 'node:child_process';

/** Types are checked by `npm run typecheck`. */
export default function buildServer() {
  execSync('npx tsc -p tsconfig.build.json --noCheck && npx vite build admin --logLevel error', {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
}
