// Lets a worker thread run from TypeScript source. `--import tsx` covers only the main thread.
import { register } from 'tsx/esm/api';

register();
