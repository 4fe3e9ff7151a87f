import type { UnitType } from '@storelog/domain/setup';

const ANY_UNIT = ['Adjusted the thermostat', 'Threw the food away', 'Told the manager', 'Called for repair'];
const CHILLED = ['Closed the door', 'Moved food to another fridge', ...ANY_UNIT];

const COMMON_ACTIONS: Record<UnitType, string[]> = {
  fridge: CHILLED,
  coolroom: CHILLED,
  freezer: ['Closed the door', 'Moved food to another freezer', ...ANY_UNIT],
  bain_marie: ['Reheated the food', 'Topped up the hot water', ...ANY_UNIT],
  hot_cabinet: ['Reheated the food', 'Closed the door', ...ANY_UNIT],
};

/** How the actions begin that get help or make the food safe, whether or not the unit recovers. */
const STRONGER = ['Told', 'Moved', 'Threw', 'Called'];

/** One-tap corrective actions. What was tried first has not worked on a unit that is still unsafe. */
export function commonActions(unitType: UnitType, isStillUnsafe: boolean): string[] {
  const actions = COMMON_ACTIONS[unitType];
  const first = isStillUnsafe ? STRONGER.flatMap((verb) => actions.filter((action) => action.startsWith(verb))) : [];
  return [...new Set([...first, ...actions])];
}

/** Each is a whole answer, since one tap saves it. */
export const OUT_OF_ORDER_ACTIONS = [
  'Moved the food and told the manager',
  'Threw the food away and told the manager',
  'No food in it. Told the manager',
];

export const CORRECTION_REASONS = {
  value: ['Typing mistake', 'Wrong unit', 'Misread the thermometer'],
  action: ['Chose the wrong action', 'Did more about it', 'Typing mistake'],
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
