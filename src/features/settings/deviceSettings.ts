/** Settings that belong to this phone, and so outlast a sign-out. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';

import { useServices } from '@/services/context';
import type { ColorScheme } from '@/theme/tokens';

const STORAGE_KEY = 'ledgerline.deviceSettings';

export interface DeviceSettings {
  appearance: ColorScheme | 'system';
  isAppLockOn: boolean;
}

const DEFAULT_SETTINGS: DeviceSettings = { appearance: 'system', isAppLockOn: false };

export const useDeviceSettings = create(() => DEFAULT_SETTINGS);

export async function restoreDeviceSettings(): Promise<void> {
  const storedSettings = await AsyncStorage.getItem(STORAGE_KEY)
    .then((json) => JSON.parse(json ?? '{}'))
    .catch(() => ({}));
  useDeviceSettings.setState({ ...DEFAULT_SETTINGS, ...storedSettings });
}

export async function saveDeviceSettings(changes: Partial<DeviceSettings>): Promise<void> {
  const settings = { ...useDeviceSettings.getState(), ...changes };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  useDeviceSettings.setState(settings);
}

/** Returns the scheme to draw in, and applies it to the keyboard and the system's pickers. */
export function useAppColorScheme(): ColorScheme {
  const { setSystemColorScheme } = useServices();
  const appearance = useDeviceSettings((settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => {
    setSystemColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setSystemColorScheme]);
  return appearance === 'system' ? systemScheme : appearance;
}
