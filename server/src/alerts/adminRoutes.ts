import { and, eq, getTableColumns } from 'drizzle-orm';

import { selectPage } from '../admin/list.ts';
import { createAdminRouter } from '../admin/router.ts';
import type { AppDependencies } from '../dependencies.ts';
import {
  countSubscribersRoute,
  listAlertHistoryRoute,
  previewAlertRoute,
  sendAlertRoute,
  type AlertStatus,
} from './adminContract.ts';
import { countSubscribers } from './devices.ts';
import { previewManualAlert, sendManualAlert } from './manualAlerts.ts';
import { alertMessages, alerts, type Alert } from './tables.ts';

function getAlertStatus(alert: Alert, nowMs: number): AlertStatus {
  if (alert.withdrawalReason === 'replaced') return 'replaced';
  if (alert.withdrawalReason) return 'withdrawn';
  if (alert.sentAt) return 'sent';
  if (alert.expiresAt.getTime() <= nowMs) return 'missed';
  return alert.sendAt.getTime() > nowMs ? 'scheduled' : 'sending';
}

export function createAlertAdminRoutes(dependencies: AppDependencies) {
  const { clock, database } = dependencies;
  const router = createAdminRouter();

  router.openapi(listAlertHistoryRoute, async (context) => {
    const query = context.req.valid('query');
    const where = query.filter.type && eq(alerts.type, query.filter.type);
    const acknowledgedCount = database.$count(
      alertMessages,
      and(eq(alertMessages.alertId, alerts.id), eq(alertMessages.isAcknowledged, true)),
    );
    const { rows, headers } = await selectPage(query, {
      matches: database
        .select({ ...getTableColumns(alerts), acknowledgedCount })
        .from(alerts)
        .where(where),
      matchCount: database.$count(alerts, where),
      sortColumns: alerts,
    });
    const history = rows.map((row) => {
      const { id, type, contentId, title, body, staffName, sendAt, sentAt, recipientCount } = row;
      return {
        id,
        type,
        contentId,
        title,
        body,
        staffName,
        sendAt,
        sentAt,
        recipientCount,
        status: getAlertStatus(row, clock.now()),
        deliveredCount: row.prunedDeliveryCount + row.acknowledgedCount,
      };
    });
    return context.json(history, 200, headers);
  });

  router.openapi(previewAlertRoute, async (context) =>
    context.json(await previewManualAlert(dependencies, context.req.valid('query')), 200),
  );

  router.openapi(sendAlertRoute, async (context) => {
    const { id } = await sendManualAlert(
      dependencies,
      context.var.staff,
      context.req.valid('json'),
    );
    return context.json({ id }, 200);
  });

  router.openapi(countSubscribersRoute, async (context) =>
    context.json(await countSubscribers(database), 200),
  );

  return router;
}
