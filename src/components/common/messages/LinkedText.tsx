import { Linking, StyleSheet, Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

// Captured, so that split() returns the links at the odd indexes. Trailing punctuation is text.
const WEB_LINK = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?'"’”)\]])/i;

interface LinkedTextProps extends TextProps {
  children: string;
  highlights?: readonly string[];
  /** A link takes the touch from its parent, so it needs the parent's handler too. */
  onLongPressLink?(): void;
}

/** Shows `children` as plain text in which web links can be tapped. */
export function LinkedText({
  children,
  highlights = [],
  onLongPressLink,
  ...props
}: LinkedTextProps) {
  return (
    <Text {...props}>
      {children.split(WEB_LINK).map((part, index) =>
        index % 2 === 0 ? (
          highlightText(part, highlights)
        ) : (
          <NativeText
            key={index}
            role="link"
            style={styles.link}
            onPress={() => Linking.openURL(part)}
            onLongPress={onLongPressLink}
          >
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}

function highlightText(text: string, highlights: readonly string[]) {
  if (highlights.length === 0) return text;
  const alternatives = [...highlights]
    .sort((first, second) => second.length - first.length)
    .map((highlight) => highlight.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return text.split(new RegExp(`(${alternatives.join('|')})`)).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} font="semibold" color="accentInfo">
        {part}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
