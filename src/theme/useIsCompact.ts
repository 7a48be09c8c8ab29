import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_HEIGHT = 700;

/** True where a question would not fit with regular spacing: a short screen, or large text. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MINIMUM_REGULAR_HEIGHT;
}
