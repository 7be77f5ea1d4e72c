import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Signal from 'lucide-react-native/icons/signal';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/components/common/useHardwareBack';
import { StatusLabel } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/headers';
import { HeaderTextGroup } from '@/components/ui/Text';
import { colorsByScheme, spacing } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/useColors';

import { createLatenciesQuery, useRegionName } from '../regions';
import { useCallController } from '../session/context';
import { useCurrentCall, type CurrentCall } from '../session/currentCall';
import { CallControls } from './CallControls';
import { CallFooter } from './CallFooter';
import { CallIdentity } from './CallIdentity';
import { CallProgress } from './CallProgress';
import { hasJoinedCall, hasPendingHandoff } from './callStatus';
import { InCallKeypad } from './InCallKeypad';
import { TransferSheet } from './TransferSheet';

/** The incoming, active and just-ended call. It is dark in both themes. */
export function ActiveCallScreen() {
  const controller = useCallController();
  const current = useCurrentCall();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasCall = current !== null;

  useEffect(() => {
    if (!hasCall && isFocused) navigateBack();
  }, [hasCall, isFocused]);
  useEffect(() => () => controller.dismissOutcome(), [controller]);

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        {current && <CallContent key={current.id} current={current} />}
      </View>
    </ColorSchemeContext>
  );
}

function CallContent({ current }: { current: CurrentCall }) {
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  const { call } = current;
  const hasControls = hasJoinedCall(current);
  const isKeypadOpen = hasControls && isKeypadRequested;
  const hasProgress = hasControls && hasPendingHandoff(current);
  const closeKeypad = () => setIsKeypadRequested(false);
  useHardwareBack(isKeypadOpen, closeKeypad);
  return (
    <>
      <HeaderTextGroup style={styles.header}>
        <IconButton icon={ChevronDown} label="Minimize call" onPress={navigateBack} />
        {hasControls && call && <RegionLabel regionId={call.region} />}
      </HeaderTextGroup>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CallIdentity current={current} isCompact={isKeypadOpen || hasProgress} />
        {hasProgress && call && <CallProgress call={call} />}
        {isKeypadOpen && <InCallKeypad callId={current.id} />}
        {hasControls && !isKeypadOpen && (
          <CallControls
            current={current}
            onOpenKeypad={() => setIsKeypadRequested(true)}
            onOpenTransfer={() => setIsTransferOpen(true)}
          />
        )}
      </ScrollView>
      <CallFooter current={current} onCloseKeypad={isKeypadOpen ? closeKeypad : undefined} />
      <TransferSheet
        callId={current.id}
        isOpen={hasControls && isTransferOpen}
        onClose={() => setIsTransferOpen(false)}
      />
    </>
  );
}

function RegionLabel({ regionId }: { regionId: string }) {
  const name = useRegionName(regionId);
  const latencyMs = useQuery(createLatenciesQuery(useQueryClient())).data?.[regionId];
  if (!name) return null;
  return (
    <StatusLabel
      icon={Signal}
      label={latencyMs === undefined ? name : `${name}, ${latencyMs} ms`}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorsByScheme.dark.contentBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingTop: spacing.xs,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
});
