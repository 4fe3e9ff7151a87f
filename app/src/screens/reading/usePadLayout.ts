import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowSize } from '../../hooks/useWindowSize';
import { KEY_SIZES } from '../../theme/sizes';

export interface PadLayout {
  sideBySide: boolean;
  /** A tablet's keys and figure. A phone on its side is as wide as a tablet, but has no room for them. */
  large: boolean;
  keySize: number;
  /** Keys never shrink. Where it is tight, Save joins their last row and the names share one line. */
  fit: 'roomy' | 'snug' | 'tight';
}

/** The height that each fit needs on top of four keys, with the longest unit name and an error showing. */
const NEEDS = { sideBySide: { roomy: 320, snug: 140 }, stacked: { roomy: 700, snug: 490 } };

export function usePadLayout(): PadLayout {
  const { width, height, isTablet, isShort } = useWindowSize();
  const { top, bottom } = useSafeAreaInsets();
  const sideBySide = isTablet && width > height;
  const large = isTablet && !isShort;
  const keySize = large ? KEY_SIZES.tablet : KEY_SIZES.phone;
  const spare = height - top - bottom - 4 * keySize;
  const needs = sideBySide ? NEEDS.sideBySide : NEEDS.stacked;
  return { sideBySide, large, keySize, fit: spare >= needs.roomy ? 'roomy' : spare >= needs.snug ? 'snug' : 'tight' };
}
