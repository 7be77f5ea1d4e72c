import { Linking, StyleSheet, Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

// Captured, so that split() returns the links at the odd indexes. Trailing punctuation is text.
const WEB_LINK = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?'"’”)\]])/i;

/** Shows `children` as plain text in which web links can be tapped. */
export function LinkedText({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text {...props}>
      {children.split(WEB_LINK).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <NativeText
            key={index}
            role="link"
            style={styles.link}
            onPress={() => Linking.openURL(part)}
          >
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
