import { useWindowDimensions } from 'react-native';

/** True on a small phone, and with large text. */
export function useIsSpaceLimited(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < 740 || fontScale > 1.3;
}

/** The diameter of keys and round call buttons. */
export function useKeySize(): number {
  return useIsSpaceLimited() ? 54 : 68;
}
