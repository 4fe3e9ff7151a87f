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

/** Finds the action where it stands by itself, and not inside the person's own words. */
function asSentence(action: string): RegExp {
  return new RegExp(`(^|[.!?,;:…。\\n]\\s*)${action}([.!?\\n]\\s*|\\s*$)`);
}

export function hasAction(note: string, action: string): boolean {
  return asSentence(action).test(note);
}

/** The note after a tap on an action, which adds it or takes it out. */
export function toggleAction(note: string, action: string): string {
  const text = note.trimEnd();
  if (hasAction(text, action)) return text.replace(asSentence(action), '$1').replace(/\.\s+$/, '');
  if (text === '') return action;
  return /[.!?,;:…。]$/.test(text) ? `${text} ${action}` : `${text}. ${action}`;
}
