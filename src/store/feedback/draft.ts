import { z } from 'zod';

import type { FeedbackCategory } from '../../api/generated';

export const FEEDBACK_CATEGORIES = ['Bug', 'Suggestion', 'Other'] as const;
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;

const replyEmailSchema = z.email().max(254);

/** The form's fields, as typed. */
export interface FeedbackDraft {
  category: FeedbackCategory;
  message: string;
  replyEmail: string;
}

export interface DraftValidation {
  /** Without leading and trailing white space. */
  messageLength: number;
  isMessageTooShort: boolean;
  isMessageTooLong: boolean;
  isEmailInvalid: boolean;
}

export function validateDraft(draft: FeedbackDraft): DraftValidation {
  const messageLength = draft.message.trim().length;
  const replyEmail = draft.replyEmail.trim();
  return {
    messageLength,
    isMessageTooShort: messageLength < MIN_MESSAGE_LENGTH,
    isMessageTooLong: messageLength > MAX_MESSAGE_LENGTH,
    isEmailInvalid: replyEmail !== '' && !replyEmailSchema.safeParse(replyEmail).success,
  };
}
