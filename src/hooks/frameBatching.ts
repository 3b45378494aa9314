import type { StoreApi } from 'zustand';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/**
 * Returns a view of `store` that reports changes once a frame, and the first one at once if `isUrgent`. Each
 * finger of a chord arrives as its own event, and its note must not wait for one render per earlier finger.
 */
export function batchByFrame<State>(
  store: StoreApi<State>,
  { isUrgent } = { isUrgent: false },
): ReadonlyStore<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  let reportedState = store.getState();
  let isFramePending = false;

  function reportChange() {
    const previousState = reportedState;
    reportedState = store.getState();
    if (reportedState !== previousState)
      listeners.forEach((listener) => listener(reportedState, previousState));
  }

  store.subscribe(() => {
    if (isFramePending) return;
    isFramePending = true;
    requestAnimationFrame(() => {
      isFramePending = false;
      reportChange();
    });
    if (isUrgent) reportChange();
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
