import { createAdminRouter } from '../../admin/router.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { listStoredLots } from '../queries.ts';
import { importLotsRoute, type PreviewForm, previewLotImportRoute } from './adminContract.ts';
import { applyLotImport } from './applyLotImport.ts';
import { planInWorker } from './planInWorker.ts';
import type { LotFile } from './planLotImport.ts';

/** The browser sends the file with each request, so the server keeps nothing between steps. */
export function createLotImportAdminRoutes(dependencies: AppDependencies) {
  const router = createAdminRouter();

  async function readLotFile({ file, mapping }: PreviewForm): Promise<LotFile> {
    const { mapCenter } = dependencies.region.getSummary();
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { bytes, fileName: file.name, mapping, mapCenter };
  }

  router.openapi(previewLotImportRoute, async (context) => {
    const file = await readLotFile(context.req.valid('form'));
    return context.json(await planInWorker(file, await listStoredLots(dependencies.database)), 200);
  });

  router.openapi(importLotsRoute, async (context) => {
    const form = context.req.valid('form');
    const file = await readLotFile(form);
    const result = await applyLotImport(dependencies, context.var.staff, file, form.checksum);
    return context.json(result, 200);
  });

  return router;
}
