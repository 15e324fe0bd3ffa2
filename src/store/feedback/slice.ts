import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FeedbackSubmission } from '../../api/generated';
import { isSyncTrigger } from '../lifecycle';
import type { PersistenceOptions } from '../persistence';
import { FEEDBACK_CATEGORIES, type FeedbackDraft } from './draft';
import {
  applyOutcome,
  createQueuedItem,
  type FeedbackItem,
  pruneSentItems,
  type SendOutcome,
} from './queue';

interface FeedbackState {
  draft: FeedbackDraft;
  /** Newest first. */
  items: FeedbackItem[];
  /** The item whose request is in flight. */
  sendingId: string | null;
}

const initialState: FeedbackState = {
  draft: { category: 'Suggestion', message: '', replyEmail: '' },
  items: [],
  sendingId: null,
};

function updateItem(
  items: FeedbackItem[],
  id: string,
  update: (item: FeedbackItem) => FeedbackItem,
): FeedbackItem[] {
  return items.map((item) => (item.submission.id === id ? update(item) : item));
}

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<Partial<FeedbackDraft>>) {
      Object.assign(state.draft, action.payload);
    },
    itemQueued(state, action: PayloadAction<FeedbackSubmission>) {
      state.items.unshift(createQueuedItem(action.payload));
      state.draft = initialState.draft;
    },
    itemRetried(state, action: PayloadAction<string>) {
      state.items = updateItem(state.items, action.payload, ({ submission }) =>
        createQueuedItem(submission),
      );
    },
    sendStarted(state, action: PayloadAction<string>) {
      state.sendingId = action.payload;
    },
    sendFinished(
      state,
      action: PayloadAction<{ id: string; outcome: SendOutcome; nowMs: number }>,
    ) {
      const { id, outcome, nowMs } = action.payload;
      state.sendingId = null;
      state.items = pruneSentItems(
        updateItem(state.items, id, (item) => applyOutcome(item, outcome, nowMs)),
      );
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isSyncTrigger, (state) => {
      for (const item of state.items) {
        item.retryAt = null;
      }
    });
  },
});

export const { draftChanged, itemQueued, itemRetried, sendStarted, sendFinished } =
  feedbackSlice.actions;

const categorySchema = z.enum(FEEDBACK_CATEGORIES);

export const feedbackPersistence: PersistenceOptions<FeedbackState> = {
  key: 'feedback',
  version: 1,
  fields: {
    draft: z.object({ category: categorySchema, message: z.string(), replyEmail: z.string() }),
    items: z.array(
      z.object({
        submission: z.object({
          id: z.string(),
          deviceId: z.string(),
          category: categorySchema,
          message: z.string(),
          replyEmail: z.string().nullish(),
          appVersion: z.string(),
          platform: z.string(),
          createdAt: z.string(),
        }),
        status: z.enum(['queued', 'sent', 'failed']),
        failureCount: z.number(),
        retryAt: z.number().nullable(),
        isRateLimited: z.boolean(),
      }),
    ),
  },
};
