import type { Reading } from '@storelog/domain/entries/story';
import { excursionOf } from '@storelog/domain/readings';
import type { SafeRange, UnitType } from '@storelog/domain/setup';
import type { Colour } from '../../theme/colours';
import type { Glyph } from '../primitives/Icon';

export const UNIT_GLYPHS: Record<UnitType, Glyph> = {
  fridge: 'kitchen',
  freezer: 'ac-unit',
  coolroom: 'warehouse',
  bain_marie: 'soup-kitchen',
  hot_cabinet: 'local-fire-department',
};

export const EXCURSION_WORDS = { too_warm: 'Too warm', too_cold: 'Too cold' } as const;

/** Null for a safe value, and for a No reading. */
export function excursionText(valueC: number | null, range: SafeRange | undefined): string | null {
  const excursion = valueC !== null && range ? excursionOf(valueC, range) : null;
  return excursion && EXCURSION_WORDS[excursion];
}

export function valueTone({ outOfRange, noReading }: Partial<Pick<Reading, 'outOfRange' | 'noReading'>>): Colour {
  if (noReading) return noReading === 'out_of_order' ? 'fault' : 'muted';
  return outOfRange ? 'range' : 'ink';
}
