import assert from 'node:assert/strict';
import type { AttentionItem, AttentionPage } from '@storelog/domain/wire/attention';
import { isIn, type Dates } from '../facts';
import { keyOf } from '../items';
import type { World } from '../world';
import { namesNoErasedVisitor, sameRows } from './compare';

function aboutOf(item: AttentionItem) {
  if ('unit' in item) return item.unit.unitId;
  return 'visit' in item ? item.visit.id : undefined;
}

/** Every page. */
export async function listed(world: World, query: Record<string, string>) {
  const pages: AttentionPage[] = [];
  do {
    const after = pages.at(-1)?.next;
    pages.push(await world.read('/admin/attention', { ...query, ...(after && { after }) }));
  } while (pages.at(-1)!.next);
  const items = pages.flatMap((page) => page.items);
  for (const { total, urgent } of pages) {
    assert.deepEqual({ total, urgent }, { total: items.length, urgent: items.filter((item) => item.urgent).length });
  }
  const ranks = items.map(({ urgent, date }) => `${Number(urgent)} ${date}`);
  assert.deepEqual(ranks, ranks.toSorted().reverse(), 'The list is not urgent first and then newest');
  return items.map((item) => ({ ...item, key: keyOf(item.kind, item.storeId, item.date, aboutOf(item)) }));
}

export async function checkItems(world: World, dates: Dates) {
  const all = await listed(world, { ...dates, state: 'all' });
  const expected = world.items().filter(({ date }) => isIn(date, dates));
  const rowOf = ({ key, count, urgent }: (typeof all | typeof expected)[number]) => [
    key,
    count,
    urgent ? 'urgent' : null,
  ];
  sameRows('The list', all.map(rowOf), expected.map(rowOf));

  for (const item of expected) {
    const { review } = all.find(({ key }) => key === item.key)!;
    const wanted = world.reviews.of(item);
    if (wanted === 'either') continue;
    sameRows(
      "The list's review",
      [[item.key, review ? review.by : 'open', review?.note]],
      [[item.key, wanted ? world.chain.admin.login : 'open', wanted?.note]],
    );
  }
  for (const facts of world.facts()) namesNoErasedVisitor('The list', JSON.stringify(all), facts);
  return all;
}

/** The same, and narrowed lists, in pages short enough to have several. */
export async function checkList(world: World, dates: Dates) {
  const all = await checkItems(world, dates);
  const storeId = world.diaries[0].id;
  const narrowings: [Record<string, string>, (item: AttentionItem) => unknown][] = [
    [{}, ({ review }) => !review],
    [{ state: 'reviewed', storeId }, (item) => item.review && item.storeId === storeId],
    [{ kind: 'unsafe' }, ({ review, kind }) => !review && kind === 'unsafe'],
  ];
  for (const [query, isKept] of narrowings) {
    assert.deepEqual(
      await listed(world, { ...dates, ...query, limit: '7' }),
      all.filter(isKept),
      JSON.stringify(query),
    );
  }
}
