import { createAsyncThunk } from '@reduxjs/toolkit';

import type { Services } from '../services/services';

/** For thunks that slices handle. `AppThunk` also has a typed `getState`. */
export const createAppAsyncThunk = createAsyncThunk.withTypes<{ extra: Services }>();
