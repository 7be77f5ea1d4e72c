import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/errors';
import { closeDialog } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toasts';
import { useServices } from '@/services/context';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';

import { ReturnToCallBar } from './active/ReturnToCallBar';
import { ACTIVE_CALL_PATH } from './navigation';
import { CallController } from './session/CallController';
import { CallControllerContext } from './session/context';
import { useCurrentCall } from './session/currentCall';
import { useVoipRegistration } from './useVoipRegistration';

function showCallScreen(): void {
  Keyboard.dismiss();
  closeDialog();
  router.navigate(ACTIVE_CALL_PATH);
}

function showError(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

/** Places and receives calls for the signed-in user, and shows the return bar above `children`. */
export function CallProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [controller] = useState(
    () => new CallController({ services, queryClient, showCallScreen, showError }),
  );
  useEffect(() => controller.start(), [controller]);
  useVoipRegistration();
  // A query, so that it runs again after a return to the foreground, a reconnect or a lost event.
  useQuery({
    queryKey: ['liveCalls'],
    queryFn: () => controller.refreshCalls(),
    staleTime: 0,
    notifyOnChangeProps: [],
    ...TEMPORARY_QUERY,
  });
  return (
    <CallControllerContext value={controller}>
      <CallBarLayout>{children}</CallBarLayout>
    </CallControllerContext>
  );
}

function CallBarLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const current = useCurrentCall();
  const isOnCallScreen = usePathname() === ACTIVE_CALL_PATH;
  const hasBar = current !== null && !isOnCallScreen;
  return (
    <View style={styles.layout}>
      {hasBar && <ReturnToCallBar current={current} onPress={showCallScreen} />}
      <SafeAreaInsetsContext value={hasBar ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
