import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { CompactText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/lib/haptics';
import { colorsByScheme, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useKeySize } from '../sizes';

interface RoundButtonProps {
  label: string;
  icon: LucideIcon;
  isOn?: boolean;
  /** Uses the light theme's deeper shade, under a white icon. */
  accent?: 'accentDanger' | 'accentSuccess';
  disabled?: boolean;
  onPress(): void;
}

export function RoundButton({ label, icon, isOn, accent, disabled, onPress }: RoundButtonProps) {
  const size = useKeySize();
  const colors = useColors();
  const backgroundColor = accent
    ? colorsByScheme.light[accent]
    : colors[isOn ? 'textPrimary' : 'controlFill'];
  return (
    <Touchable
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.button}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Icon icon={icon} size={26} color={isOn ? 'textInverse' : 'textPrimary'} />
      </View>
      <CompactText variant="secondary" align="center" numberOfLines={2}>
        {label}
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
