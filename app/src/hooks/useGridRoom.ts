import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRID_WIDTHS, MAX_WIDTHS } from '../theme/sizes';
import { useWindowSize } from './useWindowSize';

const PAGE_MARGINS = 32;

interface GridRoom {
  /** How many columns fit beside the units' names. */
  rounds: number;
  /** How many cells fit in a line of their own. */
  cells: number;
}

/** Worked out and not measured, so that a grid's first frame is its last. */
export function useGridRoom(): GridRoom {
  const { width, fontScale } = useWindowSize();
  const { left, right } = useSafeAreaInsets();
  const room = (Math.min(width - left - right, MAX_WIDTHS.today) - PAGE_MARGINS) / fontScale;
  return {
    rounds: Math.floor((room - GRID_WIDTHS.unit) / GRID_WIDTHS.cell),
    cells: Math.max(1, Math.floor(room / GRID_WIDTHS.cell)),
  };
}
