import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { lastDateOf } from '@storelog/domain/entries/pages';
import { entriesNotIn, type Story } from '@storelog/domain/entries/story';
import type { StoreSetup } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import type { Page } from '@storelog/domain/wire/log';
import { signedOut } from '../session/session';

// What head office has told this tablet. All of it may be thrown away at any time.

export interface CachedPage extends Page {
  storeId: string;
  /** The whole page was fetched once. Otherwise it holds only what came with receipts. */
  fetched: boolean;
  /** The server's stamp when it was fetched. Null if that is unknown, or a receipt has changed the page since. */
  stamp: string | null;
}

export interface PagesState {
  byPeriod: Record<string, CachedPage>;
  /** The oldest date that is kept on disk. */
  keepFrom: string;
}

/** What the API gave back for a write. */
export type Receipt = { story: Story } | { visit: VisitPublic };

type Pages = PagesState['byPeriod'];

function amended(pages: Pages, storeId: string, period: string, change: (page: Page) => Partial<Page>): Pages {
  const page = pages[period]?.storeId === storeId ? pages[period] : { storeId, fetched: false, items: [], visits: [] };
  return { ...pages, [period]: { ...page, ...change(page), stamp: null } };
}

// A receipt takes away no entry or check-out. If the server has lost one, the page's next fetch gives it back.

function withStory(pages: Pages, story: Story): Pages {
  const [{ storeId, period, recordId }] = story;
  return amended(pages, storeId, period, ({ items }) => {
    const held = items.filter((item) => item.recordId === recordId);
    return { items: [...items.filter((item) => !held.includes(item)), ...story, ...entriesNotIn(held, story)] };
  });
}

function withVisit(pages: Pages, visit: VisitPublic): Pages {
  return amended(pages, visit.storeId, visit.localDate, ({ visits }) => {
    const held = visits.find(({ id }) => id === visit.id);
    return {
      visits: [...visits.filter((other) => other !== held), { ...visit, outAt: visit.outAt ?? held?.outAt ?? null }],
    };
  });
}

export const pagesSlice = createSlice({
  name: 'pages',
  initialState: { byPeriod: {}, keepFrom: '' } as PagesState,
  reducers: {
    pageFetched(state, { payload: { period, page } }: PayloadAction<{ period: string; page: CachedPage | null }>) {
      if (page) state.byPeriod[period] = page;
      else delete state.byPeriod[period];
    },
    receiptsCame(state, { payload }: PayloadAction<Receipt[]>) {
      // Searching the draft itself would make a proxy of every item on the way.
      state.byPeriod = payload.reduce(
        (pages, receipt) => ('story' in receipt ? withStory(pages, receipt.story) : withVisit(pages, receipt.visit)),
        original(state)!.byPeriod,
      );
    },
    /** Pages that were read from disk late add what they know, for the next fetch to compare. */
    pagesFound(state, { payload: { storeId, byPeriod } }: PayloadAction<{ storeId: string | null; byPeriod: Pages }>) {
      let pages = { ...original(state)!.byPeriod };
      for (const [period, found] of Object.entries(byPeriod)) {
        if (found.storeId !== storeId) continue;
        pages = amended({ [period]: found, ...pages }, storeId, period, ({ items, visits }) => ({
          items: [...items, ...entriesNotIn(found.items, items)],
          visits: [...visits, ...found.visits.filter(({ id }) => visits.every((held) => held.id !== id))],
        }));
      }
      state.byPeriod = pages;
    },
    /** A page that is kept but not followed loses its stamp, so that it is fetched again when someone opens it. */
    pagesAged(state, { payload: { followed, keepFrom } }: PayloadAction<{ followed: string[]; keepFrom: string }>) {
      for (const [period, page] of Object.entries(state.byPeriod)) {
        if (keepFrom !== state.keepFrom && lastDateOf(period) < keepFrom) delete state.byPeriod[period];
        else if (page.fetched && !followed.includes(period)) page.stamp = null;
      }
      state.keepFrom = keepFrom;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ byPeriod: {}, keepFrom: '' })),
});

export const setupSlice = createSlice({
  name: 'setup',
  initialState: { current: null as StoreSetup | null },
  reducers: { setupFetched: (_, { payload }: PayloadAction<StoreSetup>) => ({ current: payload }) },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ current: null })),
});

export const { pageFetched, receiptsCame, pagesFound, pagesAged } = pagesSlice.actions;
export const { setupFetched } = setupSlice.actions;
