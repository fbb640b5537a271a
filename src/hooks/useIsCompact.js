import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 640;

/** Returns whether a short screen or a large font scale leaves little vertical space. */
export function useIsCompact() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
