import type { StoreApi } from 'zustand';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/**
 * Returns a view of `store` that notifies at most once a frame. Each finger of a chord arrives as its own
 * event; without this, the later notes would wait for the renders of the earlier ones.
 */
export function batchByFrame<State>(store: StoreApi<State>): ReadonlyStore<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  let isScheduled = false;

  store.subscribe((_state, previousState) => {
    if (isScheduled) return;
    isScheduled = true;
    requestAnimationFrame(() => {
      isScheduled = false;
      listeners.forEach((listener) => listener(store.getState(), previousState));
    });
  });

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
