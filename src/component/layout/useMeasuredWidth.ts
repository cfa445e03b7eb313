import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../theme/tokens';

type MeasuredWidth = [width: number, handleLayout: (event: LayoutChangeEvent) => void];

/** Starts from the width of a screen's content, so a full-width view is right on its first frame. */
export function useMeasuredWidth(): MeasuredWidth {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view on a hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return [width, handleLayout];
}
