import { useMutation } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { closeDialog } from '@/components/ui/dialogs';
import { AreModalsHiddenContext } from '@/components/ui/modalVisibility';
import { EmptyState } from '@/components/ui/placeholders';
import { ACTIVE_CALL_PATH } from '@/features/calls/navigation';
import { useCurrentCall } from '@/features/calls/session/currentCall';
import { useServices } from '@/services/context';
import { useColors } from '@/theme/useColors';

import { useDeviceSettings } from './deviceSettings';

const LOCK_DELAY_MS = 60_000;

/**
 * Covers `children`, which stay mounted so that unsaved edits and the navigation state survive.
 * The call screen is never covered, and no prompt interrupts a call.
 */
export function AppLock({ children }: { children: ReactNode }) {
  const hasCall = useCurrentCall() !== null;
  const isOnCallScreen = usePathname() === ACTIVE_CALL_PATH;
  const colors = useColors();
  const { biometrics } = useServices();
  const isLockOn = useDeviceSettings((settings) => settings.isAppLockOn);
  const [isLocked, setIsLocked] = useState(isLockOn);
  const appState = useAppState(() => setIsLocked(useDeviceSettings.getState().isAppLockOn));
  const { mutate: unlockApp } = useMutation({
    // Removing the phone's passcode takes that passcode, and leaves nothing to check.
    mutationFn: async () =>
      !(await biometrics.isAvailable()) || biometrics.authenticate('Unlock Ledgerline'),
    onSuccess: (hasPassed) => setIsLocked(!hasPassed),
  });

  const isBlocking = isLocked && !isOnCallScreen;
  // Also covered while the app is not active, so that the app switcher shows no client data.
  const isCovered = isBlocking || (isLockOn && appState !== 'active' && !isOnCallScreen);
  const shouldPrompt = isBlocking && !hasCall && appState !== 'background';
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!isLocked) hasPromptedRef.current = false;
    // Once per lock, because Android's passcode prompt itself sends the app to the background.
    if (!shouldPrompt || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    unlockApp();
  }, [isLocked, shouldPrompt, unlockApp]);

  useEffect(() => {
    if (!isBlocking) return;
    Keyboard.dismiss();
    closeDialog();
  }, [isBlocking]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={styles.fill}>
        <AreModalsHiddenContext value={isBlocking}>{children}</AreModalsHiddenContext>
      </View>
      {isCovered && (
        <View style={[styles.cover, { backgroundColor: colors.contentBackground }]}>
          {isBlocking && (
            <EmptyState
              icon={Lock}
              title="Ledgerline is locked"
              description="Calls still ring, and you can answer them."
              action={{ label: 'Unlock', onPress: unlockApp }}
            />
          )}
        </View>
      )}
    </View>
  );
}

/** Calls `onLockDelayElapsed` when the app returns after a long time in the background. */
function useAppState(onLockDelayElapsed: () => void) {
  const [appState, setAppState] = useState(AppState.currentState);
  const handleLockDelay = useEffectEvent(onLockDelayElapsed);
  useEffect(() => {
    let backgroundTimeMs: number | null = null;
    const subscription = AppState.addEventListener('change', (nextState) => {
      if (nextState === 'background') backgroundTimeMs ??= Date.now();
      if (nextState === 'active' && backgroundTimeMs !== null) {
        const elapsedMs = Date.now() - backgroundTimeMs;
        // A negative value means that the phone's clock was set back.
        if (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0) handleLockDelay();
        backgroundTimeMs = null;
      }
      setAppState(nextState);
    });
    return () => subscription.remove();
  }, []);
  return appState;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
