import type { Unsubscribe } from '../../src/services/types';

export interface Observable<State> {
  get(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservable<State extends object>(initialState: State): Observable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();

  return {
    get: () => state,
    update(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
