import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

/** The mark of assets/icon.svg: an L that holds the lines of a ledger. */
export function Logo() {
  const colors = useColors();
  return (
    <Svg aria-hidden width={56} height={56} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.textPrimary} />
      <Path
        d="M32 29V71H69M47 55H69M47 39H60"
        fill="none"
        stroke={colors.textInverse}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
