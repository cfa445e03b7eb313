import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 480;

/** Whether the window is that of a phone in landscape, which has width to spare but little height. */
export function useIsWindowShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_REGULAR_WINDOW_HEIGHT && width > height;
}
