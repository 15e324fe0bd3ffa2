import type { Unsubscribe } from './types';

export interface NetworkService {
  fetch(request: Request): Promise<Response>;
  /** Calls `listener` with the current state, then on every change. */
  onConnectionChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
