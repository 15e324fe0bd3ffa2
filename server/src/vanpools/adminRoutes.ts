import { and } from 'drizzle-orm';

import { matchSearchText, selectPage } from '../admin/list.ts';
import { createDuplicateError } from '../admin/newRecords.ts';
import { createAdminRouter } from '../admin/router.ts';
import { assertCurrentVersion } from '../admin/versions.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createValidationError } from '../http/errors.ts';
import { recordAudit, type AuditedChange } from '../staff/audit.ts';
import {
  createOpeningRoute,
  deleteOpeningRoute,
  getOpeningRoute,
  listOpeningsRoute,
  updateOpeningRoute,
} from './adminContract.ts';
import { createOpening, deleteOpening, getOpeningStatus, updateOpening } from './publishing.ts';
import { getOpeningForUpdate, hasStatus } from './queries.ts';
import { vanpoolOpenings, type VanpoolOpening } from './tables.ts';

function describeChange(verb: string, opening: VanpoolOpening): AuditedChange {
  const summary = `${verb} the opening from ${opening.originArea} to ${opening.destinationArea}`;
  return { resource: 'vanpools', recordId: opening.id, summary };
}

function getEditVerb(previousOpening: VanpoolOpening, opening: VanpoolOpening): string {
  if (opening.isFilled !== previousOpening.isFilled) {
    return opening.isFilled ? 'Filled' : 'Reopened';
  }
  return opening.expiresAt > previousOpening.expiresAt ? 'Extended' : 'Edited';
}

export function createVanpoolAdminRoutes({ clock, database }: AppDependencies) {
  const router = createAdminRouter();

  function toAdminOpening(opening: VanpoolOpening) {
    return { ...opening, status: getOpeningStatus(opening, clock.now()) };
  }

  function assertFutureExpiry(expiresAt: Date): void {
    if (expiresAt.getTime() <= clock.now()) {
      throw createValidationError({ expiresAt: 'Choose a time in the future' });
    }
  }

  router.openapi(listOpeningsRoute, async (context) => {
    const query = context.req.valid('query');
    const { q, status } = query.filter;
    const { originArea, destinationArea, contactNote } = vanpoolOpenings;
    const where = and(
      matchSearchText(q, [originArea, destinationArea, contactNote]),
      status && hasStatus(status, clock.now()),
    );
    const { rows: openings, headers } = await selectPage(query, {
      matches: database.select().from(vanpoolOpenings).where(where),
      matchCount: database.$count(vanpoolOpenings, where),
      sortColumns: vanpoolOpenings,
    });
    return context.json(openings.map(toAdminOpening), 200, headers);
  });

  router.openapi(getOpeningRoute, async (context) => {
    const opening = await getOpeningForUpdate(database, context.req.valid('param').id);
    return context.json(toAdminOpening(opening), 200);
  });

  router.openapi(createOpeningRoute, async (context) => {
    const { id, ...values } = context.req.valid('json');
    assertFutureExpiry(values.expiresAt);
    return database.transaction(async (transaction) => {
      const opening = await createOpening(transaction, id, values, clock.now());
      if (!opening) throw createDuplicateError('opening');
      await recordAudit(
        transaction,
        clock,
        context.var.staff,
        describeChange('Published', opening),
      );
      return context.json(toAdminOpening(opening), 200);
    });
  });

  router.openapi(updateOpeningRoute, async (context) => {
    const { version, ...values } = context.req.valid('json');
    return database.transaction(async (transaction) => {
      const previousOpening = await getOpeningForUpdate(transaction, context.req.valid('param').id);
      assertCurrentVersion(previousOpening, version);
      if (values.expiresAt.getTime() !== previousOpening.expiresAt.getTime()) {
        assertFutureExpiry(values.expiresAt);
      }
      const opening = await updateOpening(transaction, previousOpening, values, clock.now());
      const change = describeChange(getEditVerb(previousOpening, opening), opening);
      await recordAudit(transaction, clock, context.var.staff, change);
      return context.json(toAdminOpening(opening), 200);
    });
  });

  router.openapi(deleteOpeningRoute, (context) =>
    database.transaction(async (transaction) => {
      const opening = await getOpeningForUpdate(transaction, context.req.valid('param').id);
      await deleteOpening(transaction, opening.id, clock.now());
      await recordAudit(transaction, clock, context.var.staff, describeChange('Deleted', opening));
      return context.json(toAdminOpening(opening), 200);
    }),
  );

  return router;
}
