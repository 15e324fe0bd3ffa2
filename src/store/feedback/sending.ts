import { isAnyOf } from '@reduxjs/toolkit';
import { secondsToMilliseconds } from 'date-fns';
import { v4 as createUuid } from 'uuid';

import { baseApi } from '../../api/baseApi';
import type { FeedbackSubmission } from '../../api/generated';
import { connectionLost, isSyncTrigger } from '../lifecycle';
import type { AppThunk, StartAppListening } from '../store';
import { findNextItem, type SendOutcome } from './queue';
import { itemQueued, itemRetried, sendFinished, sendStarted } from './slice';

const DEFAULT_RETRY_AFTER_SECONDS = 300;

// The generated `sendFeedback` endpoint does not expose the Retry-After header.
const { endpoints } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    attemptFeedback: build.mutation<SendOutcome, FeedbackSubmission>({
      async queryFn(body, _queryApi, _extraOptions, baseQuery) {
        const { error, meta } = await baseQuery({ url: '/feedback', method: 'POST', body });
        if (meta?.response?.status !== 429) {
          return { data: { type: error ? 'failed' : 'sent' } };
        }
        const retryAfterSeconds =
          Number(meta.response.headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_SECONDS;
        return {
          data: { type: 'rateLimited', retryAfterMs: secondsToMilliseconds(retryAfterSeconds) },
        };
      },
    }),
  }),
});

/** Moves the draft to the queue and returns the new item's id, which every attempt reuses. */
export function queueDraft(): AppThunk<string> {
  return (dispatch, getState, { clock, configuration }) => {
    const { device, feedback } = getState();
    const { category, message, replyEmail } = feedback.draft;
    const id = createUuid();
    dispatch(
      itemQueued({
        id,
        deviceId: device.id,
        category,
        message: message.trim(),
        replyEmail: replyEmail.trim() || null,
        appVersion: configuration.appVersion,
        platform: configuration.platform,
        createdAt: new Date(clock.now()).toISOString(),
      }),
    );
    return id;
  };
}

function sendSubmission(submission: FeedbackSubmission): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const { id } = submission;
    dispatch(sendStarted(id));
    const outcome = await dispatch(
      endpoints.attemptFeedback.initiate(submission, { track: false }),
    ).unwrap();
    const wasInterrupted = outcome.type === 'failed' && !getState().lifecycle.isOnline;
    dispatch(
      sendFinished({
        id,
        outcome: wasInterrupted ? { type: 'offline' } : outcome,
        nowMs: clock.now(),
      }),
    );
  };
}

/** Sends the queued items one at a time. Each change of the queue or connection reschedules. */
export function registerFeedbackListener(startListening: StartAppListening) {
  startListening({
    matcher: isAnyOf(isSyncTrigger, connectionLost, itemQueued, itemRetried, sendFinished),
    async effect(_action, { cancelActiveListeners, delay, dispatch, extra, getState }) {
      cancelActiveListeners();
      const { feedback, lifecycle } = getState();
      const item = findNextItem(feedback.items);
      if (!item || feedback.sendingId || !lifecycle.isOnline) {
        return;
      }
      if (item.retryAt !== null) {
        await delay(item.retryAt - extra.clock.now());
      }
      await dispatch(sendSubmission(item.submission));
    },
  });
}
