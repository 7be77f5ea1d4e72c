import { StyleSheet, View } from 'react-native';

import { CompactText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/lib/haptics';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useKeySize } from './sizes';

const KEY_ROWS = ['123', '456', '789', '*0#'];
const KEY_LETTERS: Record<string, string> = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
};
const KEY_LABELS: Record<string, string> = { '*': 'Star', '#': 'Pound' };

interface KeypadProps {
  /** Whether a long press on 0 enters the + of an international number. */
  hasPlus?: boolean;
  onKeyPress(key: string): void;
}

export function Keypad({ hasPlus, onKeyPress }: KeypadProps) {
  const size = useKeySize();
  const surface = { width: size, height: size, backgroundColor: useColors().controlFill };

  function pressKey(key: string) {
    playHaptic('selection');
    onKeyPress(key);
  }

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map((key) => {
            const isPlusKey = hasPlus && key === '0';
            const letters = isPlusKey ? '+' : KEY_LETTERS[key];
            return (
              <Touchable
                key={key}
                aria-label={KEY_LABELS[key] ?? key}
                accessibilityHint={isPlusKey ? 'Hold for plus' : undefined}
                onPress={() => pressKey(key)}
                onLongPress={isPlusKey ? () => pressKey('+') : undefined}
                style={[styles.key, surface]}
              >
                <CompactText style={{ fontSize: size * 0.4, lineHeight: size * 0.46 }}>
                  {key}
                </CompactText>
                {/\d/.test(key) && (
                  <CompactText font="medium" color="textSecondary" style={styles.letters}>
                    {letters ?? ' '}
                  </CompactText>
                )}
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.md, alignItems: 'center' },
  row: { flexDirection: 'row', gap: spacing.xxl },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  letters: { fontSize: 10, lineHeight: 12, minHeight: 12, letterSpacing: 0.8 },
});
