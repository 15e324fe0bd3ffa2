// Regenerates the OpenAPI file, the API types and the migrations, and fails if any of them changed.
import { execSync } from 'node:child_process';

const GENERATED_PATHS = [
  'server/openapi.json',
  'server/admin/api/generated.ts',
  'server/drizzle',
  'src/api/generated.ts',
];

execSync('npm run generate && npm --prefix server run db:generate', { stdio: 'inherit' });

const changes = execSync(`git status --porcelain -- ${GENERATED_PATHS.join(' ')}`, {
  encoding: 'utf8',
});
if (changes) {
  console.error(`Generated files differ from the last commit. Commit them:\n${changes}`);
  process.exit(1);
}
