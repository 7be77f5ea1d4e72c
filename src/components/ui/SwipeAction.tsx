import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { CompactText } from './Text';

interface SwipeActionProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  /** The row ignores presses while the action shows, so that a tap closes it instead. */
  children(isRevealed: boolean): ReactNode;
}

/** Swiping `children` left reveals a destructive action. The row must also offer it in a menu. */
export function SwipeAction({ label, icon, onPress, children }: SwipeActionProps) {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const closeRow = () => swipeableRef.current?.close();
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View style={styles.slot}>
          {isRevealed && (
            <Pressable
              role="button"
              onPress={() => {
                closeRow();
                onPress();
              }}
              style={[styles.action, { backgroundColor: colors.accentDanger }]}
            >
              <Icon icon={icon} color="textInverse" />
              <CompactText
                variant="caption"
                font="medium"
                color="textInverse"
                align="center"
                numberOfLines={2}
              >
                {label}
              </CompactText>
            </Pressable>
          )}
        </View>
      )}
    >
      {children(isRevealed)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  slot: { width: 112 },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
