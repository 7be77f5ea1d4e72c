import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/tokens';

const MIN_BUTTON_WIDTH = 150;

/** Buttons of equal width, which stack on a narrow screen or with large text. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) =>
          button && (
            <View style={[styles.cell, { minWidth: Math.min(MIN_BUTTON_WIDTH * fontScale, 250) }]}>
              {button}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
