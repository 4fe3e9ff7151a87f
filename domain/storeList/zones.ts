import { groupedBy } from '../lists';
import { memoise } from '../memoise';
import { knownTimeZone } from '../time';

/** Gives the IANA name that a cell means, or null. */
export type ZoneReader = (cell: string) => string | null;

const OFFSET = /(^|[\s([])(gmt|utc)? ?[+−–-] ?\d\d?([:.]?\d\d)?[)\]]?|^\((gmt|utc)\)/i;

function spelling(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('\\', '/')
    .replace(/[^\p{L}\d/+]/gu, '');
}

/**
 * Reads `GMT+10:00 Australia/Sydney`, `america/new york`, `Sydney` and `(UTC+10:00) Canberra, Melbourne, Sydney`, given
 * the zones to choose from. An offset or an abbreviation alone is not read, as it does not say when the clocks change.
 */
export function zoneReader(zones: readonly string[]): ZoneReader {
  const byName = new Map(zones.map((zone) => [spelling(zone), zone]));
  const byCity = groupedBy([...zones], (zone) => spelling(zone).split('/').pop());

  function zoneNamed(text: string): string | null {
    const inCity = byCity.get(spelling(text)) ?? [];
    const listed = byName.get(spelling(text)) ?? (inCity.length === 1 ? inCity[0] : null);
    // An old name, such as Australia/Canberra, is not listed.
    return listed ?? (text.includes('/') ? knownTimeZone(text.trim()) : null);
  }

  return memoise((cell) => {
    const words = cell.replace(OFFSET, ' ').replace(/\([^/]*\)/g, ' ');
    const cities = OFFSET.test(cell) ? words.split(',') : [];
    const names = [words.replace(/^[\s:–-]+/, ''), ...cities, ...(cell.match(/[a-z]+(\/[\w+-]+)+/gi) ?? [])];
    return names.map(zoneNamed).find(Boolean) ?? null;
  });
}
