import { WEEKDAYS } from '@storelog/domain/calendar';
import type { Store } from '@storelog/domain/setup';
import { celsiusText, countText, FREQUENCY_NAMES, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import type { TaskForm, UnitForm } from '../formRules';

const MOST_NAMES = 3;

/** "Albany, Broome, Perth and 12 more". */
export function storeNames(ids: string[], stores: Store[]): string {
  const names = ids.slice(0, MOST_NAMES).map((id) => stores.find((store) => store.id === id)?.name ?? id);
  const rest = ids.length - names.length;
  return names.join(', ') + (rest > 0 ? ` and ${countText(rest)} more` : '');
}

/** The fields that will be applied, a line each. */
export function settingsText(set: Partial<UnitForm & TaskForm>): string {
  const { name, checkTimes, type, minC, maxC, method, frequency, weekday } = set;
  const lines = [
    name && `Name: ${name}`,
    checkTimes && `Check times: ${checkTimes.join(', ')}`,
    type && `Type: ${UNIT_TYPE_NAMES[type]}`,
    minC !== undefined && `Minimum: ${celsiusText(minC)}`,
    maxC !== undefined && `Maximum: ${celsiusText(maxC)}`,
    method && 'Method: as you wrote it',
    frequency && `Frequency: ${FREQUENCY_NAMES[frequency]}`,
    weekday && `Weekday: ${WEEKDAYS[weekday - 1]}`,
  ];
  return lines.filter(Boolean).join('\n');
}
