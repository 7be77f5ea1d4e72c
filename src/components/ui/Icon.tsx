import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text beside it, or its button's label, carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'textPrimary' }: IconProps) {
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={size < 16 ? 2.2 : 1.9}
      style={{ flexShrink: 0 }}
    />
  );
}
