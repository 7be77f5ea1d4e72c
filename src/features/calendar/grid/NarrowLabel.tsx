import { StyleSheet, View } from 'react-native';

import { CompactText } from '@/components/ui/Text';
import type { ColorName } from '@/theme/tokens';

interface NarrowLabelProps {
  text: string;
  color: ColorName;
  /** The block's height, if it is too narrow for a word. The text then runs down it. */
  verticalLength?: number;
}

/** The text of a block in a narrow column. A long word is shortened instead of broken. */
export function NarrowLabel({ text, color, verticalLength }: NarrowLabelProps) {
  const textProps = { variant: 'caption', font: 'medium', color } as const;
  if (verticalLength) {
    return (
      <View style={styles.centered}>
        <View style={[styles.vertical, { width: verticalLength }]}>
          <CompactText {...textProps} style={styles.text}>
            {text}
          </CompactText>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.words}>
      {text.split(/\s+/).map((word, index) => (
        <CompactText key={index} {...textProps} style={[styles.text, styles.word]}>
          {word}
        </CompactText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 11, lineHeight: 14, letterSpacing: -0.3 },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  word: { maxWidth: '100%' },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  vertical: { transform: [{ rotate: '90deg' }] },
});
