import { StatusBar } from 'expo-status-bar';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { HeaderTextGroup, Text } from '@/components/ui/Text';
import { useToastOffset } from '@/components/ui/toasts';
import { MIN_TARGET_SIZE, spacing, type ColorName } from '@/theme/tokens';
import { ColorSchemeContext, useColors } from '@/theme/useColors';

import { getPartyName } from '../labels';
import type { CallPhase, CurrentCall } from '../session/currentCall';
import { getStatusText } from './callStatus';
import { CallTimer } from './CallTimer';

const PHASE_COLORS: Partial<Record<CallPhase, ColorName>> = {
  reconnecting: 'accentWarning',
  disconnected: 'accentWarning',
  ended: 'textPrimary',
};

export function ReturnToCallBar({ current, onPress }: { current: CurrentCall; onPress(): void }) {
  const colors = useColors();
  const scheme = use(ColorSchemeContext);
  const { top } = useSafeAreaInsets();
  useToastOffset(MIN_TARGET_SIZE);
  const name = getPartyName(current.party);
  const status = getStatusText(current);
  const hasEnded = current.phase === 'ended';
  const backgroundColor = colors[PHASE_COLORS[current.phase] ?? 'accentSuccess'];
  const liveIcon = current.isMuted ? MicOff : PhoneCall;
  return (
    <Pressable
      role="button"
      aria-label={`Return to call with ${name}${status ? `, ${status}` : ''}`}
      onPress={onPress}
      style={({ pressed }) => [{ backgroundColor, paddingTop: top }, pressed && styles.pressed]}
    >
      <StatusBar style={scheme === 'dark' ? 'dark' : 'light'} />
      <HeaderTextGroup style={styles.bar}>
        <Icon icon={hasEnded ? PhoneOff : liveIcon} size={17} color="textInverse" />
        <Text
          variant="secondary"
          font="semibold"
          color="textInverse"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        {status ? (
          <Text variant="secondary" color="textInverse" align="right" style={styles.status}>
            {status}
          </Text>
        ) : (
          <CallTimer current={current} variant="secondary" color="textInverse" />
        )}
      </HeaderTextGroup>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: 0.85 },
  name: { flex: 1 },
  status: { maxWidth: '55%' },
});
