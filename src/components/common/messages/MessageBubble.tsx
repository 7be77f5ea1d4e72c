import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { getBubbleSurface, getBubbleTextColor, type BubbleVariant } from './bubbleStyle';
import { LinkedText } from './LinkedText';

export type { BubbleVariant };

interface MessageBubbleProps {
  body: string;
  /** Parts of `body` to emphasize, such as mentions. */
  highlights?: readonly string[];
  isOwn: boolean;
  variant: BubbleVariant;
  isLastInGroup: boolean;
  /** A sender's name, or a label such as "Auto reply". */
  header?: ReactNode;
  /** Shown above the text: MessageAttachments. */
  attachments?: ReactNode;
  /** The time and StatusLabels. */
  footer?: ReactNode;
  onOpenMenu(): void;
}

export function MessageBubble({
  body,
  highlights,
  isOwn,
  variant,
  isLastInGroup,
  header,
  attachments,
  footer,
  onOpenMenu,
}: MessageBubbleProps) {
  const colors = useColors();
  const tail = isLastInGroup && (isOwn ? styles.ownTail : styles.otherTail);
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {header}
      {attachments}
      {body !== '' && (
        <Pressable
          onLongPress={onOpenMenu}
          accessibilityActions={[{ name: 'longpress', label: 'Message actions' }]}
          onAccessibilityAction={onOpenMenu}
          style={({ pressed }) => [
            styles.bubble,
            getBubbleSurface(variant, colors),
            tail,
            pressed && styles.pressed,
          ]}
        >
          <LinkedText
            highlights={highlights}
            color={getBubbleTextColor(variant)}
            onLongPressLink={onOpenMenu}
          >
            {body}
          </LinkedText>
        </Pressable>
      )}
      {footer && (
        <Row justify={isOwn ? 'flex-end' : 'flex-start'} style={styles.footer}>
          {footer}
        </Row>
      )}
    </View>
  );
}

export function MessageTime({ children }: { children: string }) {
  return (
    <Text variant="caption" font="mono" color="textSecondary">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radius.card,
  },
  ownTail: { borderBottomRightRadius: radius.badge },
  otherTail: { borderBottomLeftRadius: radius.badge },
  pressed: { opacity: 0.85 },
  footer: { maxWidth: '100%' },
});
