import { groupedBy } from '@storelog/domain/lists';
import type { Plan, PlannedStore } from '@storelog/domain/storeList/plan';

/** What needs a look comes first. */
const GROUPS = {
  leftOut: 'Left out',
  namesake: 'New, with a name in common',
  finish: 'Made before: new password',
  make: 'New',
  leave: 'Already here: left as they are',
};

export interface PreviewRow {
  group: keyof typeof GROUPS;
  number: number;
  name: string;
  detail: string;
}

export type PreviewItem = PreviewRow | { title: string; count: number };

export function shortened(text: string, longest = 60): string {
  return text.length > longest ? `${text.slice(0, longest)}…` : text;
}

function rowFor({ number, name, step, store, namesake, sameNameRows, ...own }: PlannedStore): PreviewRow {
  const { id, timeZone, notifyEmail } = store ?? own;
  const shared = [...(namesake ? [`the store ${namesake.id}`] : []), ...sameNameRows.map((other) => `row ${other}`)];
  const facts = [shared.length > 0 && `Same name as ${shared.join(', ')}`, id && `ID ${id}`, timeZone, notifyEmail];
  return { group: shared.length > 0 ? 'namesake' : step, number, name, detail: facts.filter(Boolean).join(' · ') };
}

/** Every row of the list, under the title of what will happen to it. */
export function previewItems({ stores, leftOut }: Plan): PreviewItem[] {
  const refused = leftOut.map(({ why, ...row }): PreviewRow => ({ ...row, group: 'leftOut', detail: why }));
  const grouped = groupedBy<PreviewRow, string>([...refused, ...stores.map(rowFor)], ({ group }) => group);
  return Object.entries(GROUPS).flatMap(([group, title]) => {
    const rows = grouped.get(group);
    return rows ? [{ title, count: rows.length }, ...rows] : [];
  });
}
