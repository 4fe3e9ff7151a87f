import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS, SHORT_WINDOW } from '../theme/sizes';

interface WindowSize {
  width: number;
  height: number;
  fontScale: number;
  isTablet: boolean;
  hasTwoPanes: boolean;
  isShort: boolean;
}

export function useWindowSize(): WindowSize {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isTablet: width >= BREAKPOINTS.tablet,
    hasTwoPanes: width >= BREAKPOINTS.twoPanes,
    isShort: height < SHORT_WINDOW,
  };
}
