import { create } from 'zustand';

export const useConnectionStore = create(() => ({ hasNetwork: true, isServerReachable: true }));

export function useIsOffline(): boolean {
  return useConnectionStore((state) => !state.hasNetwork || !state.isServerReachable);
}
