import { groupedBy } from '@storelog/domain/lists';
import type { Plan, PlannedStore } from '@storelog/domain/storeList/plan';
import { counted } from '@storelog/domain/wording';

/** What needs a look comes first. */
const GROUPS = {
  leftOut: 'Left out',
  namesake: 'Same name',
  finish: 'New password',
  leave: 'Already here',
  make: 'New',
};

interface PreviewRow {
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
  const facts = [
    shared.length > 0 && `New, and named like ${shared.join(', ')}`,
    step === 'finish' && 'Imported before',
    id && `ID ${id}`,
    timeZone,
    notifyEmail,
  ];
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

/** What stays in sight beside the button, however far down those rows are. */
export function planSummary(items: PreviewItem[]): string {
  const counts = new Map(items.flatMap((item) => ('title' in item ? [[item.title, item.count]] : [])));
  const words: [string, (count: number) => string][] = [
    [GROUPS.leftOut, (count) => `${counted(count, 'row')} left out`],
    [GROUPS.namesake, (count) => `${counted(count, 'shares', 'share')} a name`],
    [GROUPS.finish, (count) => `${counted(count, 'password')} to replace`],
    [GROUPS.leave, (count) => `${counted(count, 'store')} already here`],
  ];
  return words.flatMap(([title, say]) => (counts.has(title) ? say(counts.get(title)!) : [])).join(' · ');
}
