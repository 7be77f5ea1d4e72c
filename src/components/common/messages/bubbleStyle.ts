import { getTint, type ColorName, type Colors } from '@/theme/tokens';

/** `outlined` is for a message that has not been sent, and `tinted` for one's own team message. */
export type BubbleVariant = 'strong' | 'muted' | 'outlined' | 'tinted';

export function getBubbleSurface(variant: BubbleVariant, colors: Colors) {
  return {
    strong: { backgroundColor: colors.textPrimary },
    muted: { backgroundColor: colors.controlFill },
    tinted: { backgroundColor: getTint(colors.accentInfo) },
    outlined: { borderWidth: 1, borderStyle: 'dashed' as const, borderColor: colors.textSecondary },
  }[variant];
}

export function getBubbleTextColor(variant: BubbleVariant): ColorName {
  return variant === 'strong' ? 'textInverse' : 'textPrimary';
}
