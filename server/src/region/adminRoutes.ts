import { createAdminRouter } from '../admin/router.ts';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { getProgramDate } from '../program/getProgramDate.ts';
import {
  activateRegionFileRoute,
  deleteRegionFileRoute,
  getRegionFileRoute,
  getRegionOverviewRoute,
  rollBackRegionFileRoute,
  uploadRegionFileRoute,
} from './adminContract.ts';
import { listCoverage } from './coverage.ts';
import { describeFile, toFileSummary } from './describeFile.ts';
import { importRegionFile } from './files/importRegionFile.ts';
import { getFile, listActiveFiles, listFiles } from './files/queries.ts';
import { MAX_FILE_BYTES } from './files/regionFile.ts';
import { activateFiles, deleteFile, rollBackFile } from './files/versions.ts';
import { readUpload } from './readUpload.ts';

/** Each upload holds its file in memory. */
const MAX_CONCURRENT_UPLOAD_COUNT = 3;

export function createRegionAdminRoutes(dependencies: AppDependencies) {
  const { database, region } = dependencies;
  const router = createAdminRouter();
  const getToday = () => getProgramDate(dependencies);
  let uploadCount = 0;

  router.openapi(getRegionOverviewRoute, async (context) => {
    const files = (await listFiles(database)).map(toFileSummary);
    const coverage = listCoverage(await listActiveFiles(database), getToday());
    return context.json({ files, coverage, maxFileBytes: MAX_FILE_BYTES }, 200);
  });

  router.openapi(uploadRegionFileRoute, async (context) => {
    if (uploadCount >= MAX_CONCURRENT_UPLOAD_COUNT) {
      throw new ApiError(503, 'busy', 'Other files are being checked. Try again in a minute.');
    }
    uploadCount += 1;
    try {
      const input = { ...context.req.valid('query'), bytes: await readUpload(context.req.raw) };
      const { file, isNew } = await importRegionFile(dependencies, context.var.staff, input);
      return context.json(toFileSummary(file), isNew ? 201 : 200);
    } finally {
      uploadCount -= 1;
    }
  });

  router.openapi(getRegionFileRoute, async (context) => {
    const file = await getFile(database, context.req.valid('param').id);
    return context.json(await describeFile(database, file, getToday()), 200);
  });

  router.openapi(activateRegionFileRoute, async (context) => {
    await activateFiles(dependencies, context.var.staff, [context.req.valid('param').id]);
    await region.refresh();
    return context.body(null, 204);
  });

  router.openapi(rollBackRegionFileRoute, async (context) => {
    await rollBackFile(dependencies, context.var.staff, context.req.valid('param').id);
    await region.refresh();
    return context.body(null, 204);
  });

  router.openapi(deleteRegionFileRoute, async (context) => {
    const file = await deleteFile(dependencies, context.var.staff, context.req.valid('param').id);
    return context.json(toFileSummary(file), 200);
  });

  return router;
}
