import { createContext, use } from 'react';
import {
  Text as NativeText,
  View,
  type TextProps as NativeTextProps,
  type ViewProps,
} from 'react-native';

import { fontFamilies, textStyles, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const MaxFontScaleContext = createContext<number | undefined>(undefined);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  font?: keyof typeof fontFamilies;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  font,
  align,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const fontFamily = font ? fontFamilies[font] : textStyles[variant].fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...props}
      style={[textStyles[variant], { color: colors[color], fontFamily, textAlign: align }, style]}
    />
  );
}

/** The text of a header that does not scroll. It scales up to 150%, to leave room for content. */
export function HeaderTextGroup(props: ViewProps) {
  return (
    <MaxFontScaleContext value={1.5}>
      <View testID="header-text" {...props} />
    </MaxFontScaleContext>
  );
}

/** Text in a space that cannot grow, such as the tab bar or an avatar. It scales up to 120%. */
export function CompactText(props: TextProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={1.2} testID="compact-text" {...props} />;
}
