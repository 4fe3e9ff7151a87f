import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../theme/sizes';

interface WindowSize {
  width: number;
  height: number;
  isTablet: boolean;
  hasTwoPanes: boolean;
}

export function useWindowSize(): WindowSize {
  const { width, height } = useWindowDimensions();
  return { width, height, isTablet: width >= BREAKPOINTS.tablet, hasTwoPanes: width >= BREAKPOINTS.twoPanes };
}
