import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getTint, radius, spacing, type ColorName, type Colors } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { LinkedText } from './LinkedText';

/** `outlined` is for a message that has not been sent, and `tinted` for one's own team message. */
export type BubbleVariant = 'strong' | 'muted' | 'outlined' | 'tinted';

interface MessageBubbleProps {
  body: string;
  isOwn: boolean;
  variant: BubbleVariant;
  isLastInGroup: boolean;
  /** A sender's name, or a label such as "Auto reply". */
  header?: ReactNode;
  /** Shown above the text. */
  attachments?: ReactNode;
  /** The time and StatusLabels. */
  footer?: ReactNode;
  onOpenMenu(): void;
}

export function MessageBubble({
  body,
  isOwn,
  variant,
  isLastInGroup,
  header,
  attachments,
  footer,
  onOpenMenu,
}: MessageBubbleProps) {
  const colors = useColors();
  const textColor: ColorName = variant === 'strong' ? 'textInverse' : 'textPrimary';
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
            getSurface(variant, colors),
            tail,
            pressed && styles.pressed,
          ]}
        >
          <LinkedText color={textColor}>{body}</LinkedText>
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

function getSurface(variant: BubbleVariant, colors: Colors) {
  return {
    strong: { backgroundColor: colors.textPrimary },
    muted: { backgroundColor: colors.controlFill },
    tinted: { backgroundColor: getTint(colors.accentInfo) },
    outlined: { borderWidth: 1, borderStyle: 'dashed' as const, borderColor: colors.textSecondary },
  }[variant];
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
