import { formatQuantity } from '../../src/lib/formatNumbers.ts';
import { formatDateWithWeekday } from '../lib/formats.ts';
import type { Overview } from './fetchOverview.ts';

export interface AttentionItem {
  severity: 'error' | 'warning' | 'info';
  title: string;
  detail: string;
  action?: { label: string; path: string };
}

const SEVERITY_RANKS = { error: 0, warning: 1, info: 2 };

const TASK_DESCRIPTIONS = {
  sendDueAlerts: 'Sending alerts',
  checkForecasts: 'Checking for forecasts',
  pruneRecords: 'Clearing out old records',
};

function listForecastItems(overview: Overview): AttentionItem[] {
  const items: AttentionItem[] = [
    ...overview.worsenedForecastDates.map((date) => ({
      severity: 'error' as const,
      title: `The forecast for ${formatDateWithWeekday(date)} got worse`,
      detail: 'Riders were alerted to a better category than the one now expected.',
      action: { label: 'Send a correction', path: `/forecasts/${date}` },
    })),
    ...overview.missingForecastDates.map((date) => ({
      severity: 'warning' as const,
      title: `No forecast for ${formatDateWithWeekday(date)}`,
      detail: 'Riders get no air quality alert or advice for that day until there is one.',
      action: { label: 'Open forecasts', path: '/forecasts' },
    })),
  ];
  if (overview.forecastFetchError) {
    items.push({
      severity: 'warning',
      title: 'The last forecast fetch failed',
      detail: overview.forecastFetchError,
      action: { label: 'Open forecasts', path: '/forecasts' },
    });
  }
  return items;
}

function listScheduleItems({ scheduleStatus, lastServiceDate }: Overview): AttentionItem[] {
  if (scheduleStatus === 'current') {
    return [];
  }
  const action = { label: 'Add a schedule', path: '/region' };
  const detail = 'Riders cannot plan trips until you add a current one.';
  if (!lastServiceDate) {
    return [{ severity: 'error', title: 'There is no transit schedule', detail, action }];
  }
  const date = formatDateWithWeekday(lastServiceDate);
  if (scheduleStatus === 'expired') {
    return [{ severity: 'error', title: `The transit schedule ended on ${date}`, detail, action }];
  }
  return [
    {
      severity: 'warning',
      title: `The transit schedule ends on ${date}`,
      detail: 'Add the next one now. It takes over on its first day.',
      action,
    },
  ];
}

function listSetupItems({ lots, program }: Overview): AttentionItem[] {
  const items: AttentionItem[] = [];
  if (lots.length === 0) {
    items.push({
      severity: 'error',
      title: 'There are no lots',
      detail: 'Riders see an empty map until you import your inventory or add a lot.',
      action: { label: 'Import lots', path: '/lots/import' },
    });
  }
  if (!Object.values(program.contact).some(Boolean)) {
    items.push({
      severity: 'warning',
      title: 'Riders have no way to contact you',
      detail: 'Add a phone number, an email address or a website for the About screen.',
      action: { label: 'Add details', path: '/program' },
    });
  }
  return items;
}

function listJobItems({ failedTaskNames }: Overview): AttentionItem[] {
  return failedTaskNames.map((taskName) => ({
    severity: 'error',
    title: `${TASK_DESCRIPTIONS[taskName]} failed`,
    detail: 'Lotline tries again by itself. If this stays here, tell your IT contact.',
  }));
}

function listFeedbackItems({ newFeedbackCount }: Overview): AttentionItem[] {
  if (newFeedbackCount === 0) {
    return [];
  }
  const query = new URLSearchParams({ filter: JSON.stringify({ status: 'new' }) });
  return [
    {
      severity: 'info',
      title: formatQuantity(newFeedbackCount, 'new feedback message'),
      detail: 'Reply if the rider left an email address, then mark the message handled.',
      action: { label: 'Read feedback', path: `/feedback?${query}` },
    },
  ];
}

export function listAttentionItems(overview: Overview): AttentionItem[] {
  return [
    ...listJobItems(overview),
    ...listForecastItems(overview),
    ...listScheduleItems(overview),
    ...listSetupItems(overview),
    ...listFeedbackItems(overview),
  ].sort((first, second) => SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity]);
}
