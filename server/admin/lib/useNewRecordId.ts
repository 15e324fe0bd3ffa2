import { useState } from 'react';
import type { TransformData } from 'react-admin';

/** Gives every submit of one form the same id, so that a repeat cannot create a second record. */
export function useNewRecordId(): TransformData {
  const [id] = useState(() => crypto.randomUUID());
  return (values) => ({ ...values, id });
}
