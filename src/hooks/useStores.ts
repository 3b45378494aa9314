import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';
import type { Settings } from '../domain/settings/settings';
import type { Stores } from '../store/createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores must be called inside StoresContext');
  return stores;
}

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>) {
  return function useSelectedState<Selection>(selector: (state: ExtractState<StoreApi<State>>) => Selection) {
    return useStore(getStore(useStores()), selector);
  };
}

export const useAudioStore = createStoreHook((stores) => stores.audio);
export const useKeyboardStore = createStoreHook((stores) => stores.keyboard);
export const useSettingsStore = createStoreHook((stores) => stores.settings);

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSettingsStore((state) => state.settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useSettingsStore((state) => state.updateSettings);
}
