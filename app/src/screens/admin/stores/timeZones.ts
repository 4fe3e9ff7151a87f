import ZONE_GROUPS from '@vvo/tzdb/raw-time-zones.json';
import ZONE_NAMES from '@vvo/tzdb/time-zones-names.json';
import type { SelectOption } from '../../../components/forms/SelectField';

const LISTED = new Set([...ZONE_NAMES, 'UTC']);
const LISTED_CITIES = new Set([...LISTED].map((zone) => spaced(zone).split('/').pop()));
const GROUP_OF = new Map(ZONE_GROUPS.flatMap((zones) => zones.group.map((zone) => [zone, zones] as const)));
for (const zones of ZONE_GROUPS) GROUP_OF.set(zones.name, zones);

function spaced(zone: string): string {
  return zone.replaceAll('_', ' ');
}

/** Cities and old names that have no zone of their own, such as Canberra, lead to the main zone of their group. */
function optionFor(zone: string): SelectOption<string> {
  const zones = GROUP_OF.get(zone);
  if (!zones) return { value: zone, label: spaced(zone) };
  const isMain = zones.name === zone;
  const cities = isMain ? zones.mainCities.filter((city) => city && !LISTED_CITIES.has(city)) : [];
  const oldNames = isMain ? zones.group.filter((name) => !LISTED.has(name)) : [];
  return {
    value: zone,
    label: spaced(zone),
    detail: [zones.alternativeName, ...cities].join(' · '),
    keywords: [zones.countryName, zones.abbreviation, ...oldNames].join(' '),
  };
}

/** Every zone, with the one that a store has even if it is an old name. */
export function timeZoneOptions(current: string | undefined): SelectOption<string>[] {
  return [...new Set(current ? [...LISTED, current] : LISTED)].map(optionFor);
}
