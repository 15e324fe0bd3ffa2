import type { Schemas } from '../api/client.ts';
import { formatCalendarDate } from '../components/programTime.tsx';

type Dashboard = Schemas['Dashboard'];

export interface AttentionItem {
  severity: 'error' | 'warning' | 'info';
  title: string;
  detail: string;
  action?: { label: string; path: string };
}

const TASK_DESCRIPTIONS = {
  sendDueAlerts: 'Sending alerts',
  checkForecasts: 'Checking for forecasts',
  pruneRecords: 'Clearing out old records',
};

function listForecastItems(dashboard: Dashboard): AttentionItem[] {
  const items: AttentionItem[] = [
    ...dashboard.worsenedForecastDates.map((date) => ({
      severity: 'error' as const,
      title: `The forecast for ${formatCalendarDate(date)} got worse`,
      detail: 'Riders were alerted to a better category than the agency now expects.',
      action: { label: 'Send a correction', path: `/forecasts/${date}` },
    })),
    ...dashboard.missingForecastDates.map((date) => ({
      severity: 'warning' as const,
      title: `No forecast for ${formatCalendarDate(date)}`,
      detail: 'Fetch it again, or enter it from the agency’s website.',
      action: { label: 'Open forecasts', path: '/forecasts' },
    })),
  ];
  if (dashboard.forecastFetchError) {
    items.push({
      severity: 'warning',
      title: 'The last forecast fetch failed',
      detail: dashboard.forecastFetchError,
      action: { label: 'Open forecasts', path: '/forecasts' },
    });
  }
  return items;
}

function listScheduleItems({ scheduleStatus, lastServiceDate }: Dashboard): AttentionItem[] {
  if (scheduleStatus === 'current') {
    return [];
  }
  const action = { label: 'Upload a schedule', path: '/region' };
  const detail = 'Riders cannot plan trips until you upload a current one.';
  if (!lastServiceDate) {
    return [{ severity: 'error', title: 'There is no transit schedule', detail, action }];
  }
  const date = formatCalendarDate(lastServiceDate);
  if (scheduleStatus === 'expired') {
    return [{ severity: 'error', title: `The transit schedule ended on ${date}`, detail, action }];
  }
  return [
    {
      severity: 'warning',
      title: `The transit schedule ends on ${date}`,
      detail: 'Upload the next one now. It takes over on its first day.',
      action,
    },
  ];
}

function listJobItems({ failedTaskNames }: Dashboard): AttentionItem[] {
  return failedTaskNames.map((taskName) => ({
    severity: 'error',
    title: `${TASK_DESCRIPTIONS[taskName]} failed`,
    detail: 'Lotline tries again by itself. If this stays here, tell your IT contact.',
  }));
}

function listFeedbackItems({ newFeedbackCount }: Dashboard): AttentionItem[] {
  if (newFeedbackCount === 0) {
    return [];
  }
  const query = new URLSearchParams({ filter: JSON.stringify({ status: 'new' }) });
  const noun = newFeedbackCount === 1 ? 'message' : 'messages';
  return [
    {
      severity: 'info',
      title: `${newFeedbackCount.toLocaleString('en-US')} new feedback ${noun}`,
      detail: 'Reply if the rider left an email address, then mark the message handled.',
      action: { label: 'Read feedback', path: `/feedback?${query}` },
    },
  ];
}

export function listAttentionItems(dashboard: Dashboard): AttentionItem[] {
  return [
    ...listJobItems(dashboard),
    ...listForecastItems(dashboard),
    ...listScheduleItems(dashboard),
    ...listFeedbackItems(dashboard),
  ];
}
