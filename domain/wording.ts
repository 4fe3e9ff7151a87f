import { HOTTEST_C } from './readings';
import type { Frequency, SafeRange, UnitType } from './setup';
import type { VisitorType, VisitPublic } from './visits';

// Words that the app, the email and the exports share.

export const UNIT_TYPE_NAMES: Record<UnitType, string> = {
  fridge: 'Fridge',
  freezer: 'Freezer',
  coolroom: 'Coolroom',
  bain_marie: 'Bain marie',
  hot_cabinet: 'Hot cabinet',
};

export const VISITOR_TYPE_NAMES: Record<VisitorType, string> = {
  contractor: 'Contractor',
  supplier: 'Supplier',
  auditor: 'Auditor',
  other: 'Other',
};

export const FREQUENCY_NAMES: Record<Frequency, string> = { daily: 'Daily', weekly: 'Weekly' };

/** A true minus sign, which is as wide as a digit and hard to overlook. */
export function withMinusSign(figure: string | number): string {
  return String(figure).replace('-', '−');
}

/** "−18.0", where the unit is said elsewhere. */
export function degreesText(valueC: number): string {
  return withMinusSign(valueC.toFixed(1));
}

export function celsiusText(valueC: number): string {
  return `${degreesText(valueC)} °C`;
}

/** For text that is drawn, where "°C" must not start a line. Files, emails and the API keep the plain space. */
export function withDegreesUnbroken(text: string): string {
  return text.replaceAll(' °C', '\u00a0°C');
}

export function rangeText({ minC, maxC }: SafeRange): string {
  if (maxC === HOTTEST_C) return `${withMinusSign(minC)} °C or above`;
  return `${withMinusSign(minC)} to ${withMinusSign(maxC)} °C`;
}

export function visitorName(visit: Pick<VisitPublic, 'name' | 'erased'>): string {
  return visit.erased ? 'Erased visitor' : visit.name;
}

/** "12,345", whatever the device's language. */
export function countText(count: number): string {
  return count.toLocaleString('en');
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${countText(count)} ${count === 1 ? one : many}`;
}
