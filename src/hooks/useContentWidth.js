import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../utils/theme';

/** Returns the width that a screen's content has inside its padding. */
export default function useContentWidth() {
  const { width } = useWindowDimensions();
  return Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg;
}
