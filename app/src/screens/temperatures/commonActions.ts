import type { UnitType } from '@storelog/domain/setup';

const ANY_UNIT = ['Adjusted the thermostat', 'Threw the food away', 'Told the manager', 'Called for repair'];
const CHILLED = ['Closed the door', 'Moved food to another fridge', ...ANY_UNIT];

/** One-tap corrective actions. */
export const COMMON_ACTIONS: Record<UnitType, string[]> = {
  fridge: CHILLED,
  coolroom: CHILLED,
  freezer: ['Closed the door', 'Moved food to another freezer', 'On a defrost cycle', ...ANY_UNIT],
  bain_marie: ['Reheated the food', 'Topped up the hot water', ...ANY_UNIT],
  hot_cabinet: ['Reheated the food', 'Closed the door', ...ANY_UNIT],
};
