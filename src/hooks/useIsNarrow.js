import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Returns whether the screen is narrow for the player's text size. */
export default function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
