import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createDoubleTapFilter } from '../domain/doubleTap';
import type { Settings } from '../domain/settings/settings';
import type { Stores } from '../store/createStores';
import { batchByFrame, type ReadonlyStore } from './frameBatching';
import { createLightLevelsStore } from './lightLevels';

/** Adds what only the views need, such as per-frame views of the stores that change with every note. */
export function createStoresContextValue(stores: Stores) {
  const keyboardView = batchByFrame(stores.keyboard, { isUrgent: true });
  const sequencerView = batchByFrame(stores.sequencer);
  const doubleTapFilter = createDoubleTapFilter(() => performance.now());
  stores.keyboard.subscribe(doubleTapFilter.forgetTap);
  const lightLevels = createLightLevelsStore(keyboardView, sequencerView, stores.settings);
  return {
    ...stores,
    keyboardView,
    sequencerView,
    guideView: batchByFrame(stores.guide),
    lightLevels,
    doubleTapFilter,
  };
}

type StoresContextValue = ReturnType<typeof createStoresContextValue>;

export const StoresContext = createContext<StoresContextValue | null>(null);

export function useStores(): StoresContextValue {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores must be called inside StoresContext');
  return stores;
}

function createStoreHook<State>(getStore: (stores: StoresContextValue) => ReadonlyStore<State>) {
  return function useSelectedState<Selection>(selector: (state: State) => Selection): Selection {
    return useStore<ReadonlyStore<State>, Selection>(getStore(useStores()), selector);
  };
}

export const useAudioStore = createStoreHook((stores) => stores.audio);
export const useGuideStore = createStoreHook((stores) => stores.guideView);
export const useSequencerStore = createStoreHook((stores) => stores.sequencerView);
export const useKeyboardStore = createStoreHook((stores) => stores.keyboardView);
export const useLibraryStore = createStoreHook((stores) => stores.library);
export const useLifecycleStore = createStoreHook((stores) => stores.lifecycle);
export const useMetronomeStore = createStoreHook((stores) => stores.metronome);
export const useTransportStore = createStoreHook((stores) => stores.transport);
const useSettingsStore = createStoreHook((stores) => stores.settings);

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSettingsStore((state) => state.settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useSettingsStore((state) => state.updateSettings);
}

export function useIsGuideActive(): boolean {
  return useGuideStore((state) => state.status === 'active');
}
