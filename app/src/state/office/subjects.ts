import { periodKeysShownOn } from '@storelog/domain/cleaning';
import type { Stamps } from '@storelog/domain/wire/log';
import { officeApi, pageTag, setupTag, storeTag, type Tag } from './officeApi';
import type { CallOptions } from './officeCall';
import type { OfficeStore } from './officeStore';

/** The chain has only the one stamp. */
export type SubjectStamps = Pick<Stamps, 'stamp'> & Partial<Stamps>;

/** Something that screens have read, and which of the stamps stands for it. */
type Read = [Tag, (stamps: SubjectStamps) => string | undefined];

/** What the screen in front is about: the whole chain, or one store. */
export interface Subject {
  /** The stamps that its reads have caught up with. */
  seen?: SubjectStamps;
  /** How many times as long as a fetch took to leave before the next. */
  restFactor: number;
  askStamps(after: string | undefined, options: CallOptions): Promise<SubjectStamps | null>;
  reads(): Read[];
}

export function chainSubject({ call }: OfficeStore): Subject {
  return {
    // In a large chain something has always changed, and the list is costly.
    restFactor: 5,
    askStamps: (after, options) => call('GET /admin/stamp', { query: { after } }, options),
    reads: () => [
      ['Chain', ({ stamp }) => stamp],
      ['Attention', ({ stamp }) => stamp],
    ],
  };
}

/** Needs attention alone, so that it does not wait on the costly reads of the screen behind it. */
export function attentionSubject(office: OfficeStore): Subject {
  return { ...chainSubject(office), restFactor: 2, reads: () => [['Attention', ({ stamp }) => stamp]] };
}

function periodsRead({ getState }: OfficeStore): string[] {
  const { util, endpoints } = officeApi;
  const days = util.selectCachedArgsForQuery(getState(), 'day');
  const visits = util.selectCachedArgsForQuery(getState(), 'visit');
  return [
    ...days.flatMap(({ date }) => periodKeysShownOn(date)),
    ...visits.flatMap((visit) => endpoints.visit.select(visit)(getState()).data?.public.localDate ?? []),
  ];
}

export function storeSubject(office: OfficeStore, storeId: string): Subject {
  // An older page has no stamp of its own, so any change to the store may be a change to it.
  const pageRead = (period: string): Read => [pageTag(storeId, period), ({ pages, stamp }) => pages?.[period] ?? stamp];
  return {
    restFactor: 0,
    askStamps: (after, options) => office.call('GET /stamps', { query: { storeId, after } }, options),
    reads: () => [
      [storeTag(storeId), ({ stamp }) => stamp],
      [setupTag(storeId), ({ setup }) => setup],
      ...periodsRead(office).map(pageRead),
    ],
  };
}
