import { createSlice } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { PersistenceOptions } from './persistence';

export interface DeviceState {
  /** Random, created on first launch, and sent as `X-Device-Id`. */
  id: string;
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({ id: createUuid() }),
  reducers: {},
});

export const devicePersistence: PersistenceOptions<DeviceState> = {
  key: 'device',
  version: 1,
  fields: { id: z.uuid() },
};
