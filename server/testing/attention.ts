import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { attentionPage, type AttentionItem } from '@storelog/domain/wire/attention';
import { succeeded } from './client';
import type { TestStore } from './testStore';

/** What the tests of Needs attention do as staff and as head office. */
export function attentionAt({ tablet, office, clock, unit }: TestStore) {
  async function enter(entry: object) {
    const body = { submissionId: randomUUID(), deviceId: 'tablet', staffName: 'Mai', at: clock.now, ...entry };
    await tablet('POST', '/entries', body);
    return body.submissionId;
  }
  const measured = (value: number | string) => ({
    correctiveAction: 'Moved stock',
    ...(typeof value === 'number' ? { valueC: value } : { valueC: null, noReading: value }),
  });
  async function page(query = '') {
    const body = await succeeded(office('GET', `/admin/attention?${query}`));
    assert.deepEqual(attentionPage.parse(body), body);
    return body;
  }
  const items = async (query = ''): Promise<AttentionItem[]> => (await page(query)).items;
  return {
    enter,
    page,
    items,
    /** `value` is a temperature, or why there is none. */
    extra: (value: number | string, at = clock.now, unitId = unit.id) =>
      enter({ kind: 'extra', unitId, at, ...measured(value) }),
    check: (slotId: string, value: number | string, at = clock.now) =>
      enter({ kind: 'reading', slotId, at, ...measured(value) }),
    correct: (of: string, value: number) => enter({ kind: 'correction', of, reason: 'Typo', ...measured(value) }),
    review: (ids: string[], note?: string, seen?: object) => office('POST', '/admin/reviews', { ids, note, seen }),
    /** Each item as `kind date ×count`, with its urgency. */
    listed: async (query = '') =>
      (await items(query)).map((item) =>
        [item.kind, item.date, `×${item.count}`, 'urgency' in item && item.urgency].filter(Boolean).join(' '),
      ),
  };
}
