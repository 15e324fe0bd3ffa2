import { z } from 'zod';

import type { AlertPayload } from '../services/push';

const payloadSchema: z.ZodType<AlertPayload> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('air') }),
  z.object({ type: z.literal('vanpool') }),
  z.object({ type: z.literal('news'), id: z.string().min(1).optional() }),
]);

/** Returns undefined for data that this version of the app does not understand. */
export function parsePayload(data: unknown): AlertPayload | undefined {
  return payloadSchema.safeParse(data).data;
}

/** Adapts `listener` to unvalidated data, and ignores what is not a payload. */
export function withValidPayload(listener: (payload: AlertPayload) => void) {
  return (data: unknown) => {
    const payload = parsePayload(data);
    if (payload) {
      listener(payload);
    }
  };
}
