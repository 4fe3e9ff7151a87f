import { parse, type HTMLElement } from 'node-html-parser';
import { countsOf, isIn, type Dates, type Facts } from '../facts';
import { itemsOf, keyOf } from '../items';
import type { World } from '../world';
import { namesNoErasedVisitor, sameRows } from './compare';
import { listed } from './list';

const dataOf = (element: HTMLElement, name: string) => element.closest(`[data-${name}]`)?.getAttribute(`data-${name}`);

function checkCounts(page: HTMLElement, facts: Facts, dates: Dates) {
  const counts = Object.entries(countsOf(facts, dates));
  sameRows(
    "The report's summary",
    counts.map(([name]) => [name, page.querySelector(`#summary [data-count=${name}]`)?.text]),
    counts,
  );
}

function checkGrids(page: HTMLElement, { readings, checks }: Facts, dates: Dates) {
  sameRows(
    "The report's grids",
    page
      .querySelectorAll('#temperatures td[data-date] p')
      .map((cell) => [
        ...['unit', 'date', 'check'].map((name) => dataOf(cell, name)),
        cell.classList.contains('missed') ? 'missed' : cell.querySelector('data')?.getAttribute('value'),
        cell.classList.contains('unsafe'),
      ]),
    [
      ...readings.map((reading) => {
        const { unit, date, valueC, noReading, outOfRange } = reading;
        const row = checks.find((check) => check.reading === reading)?.time ?? 'other';
        return [unit.id, date, row, valueC ?? noReading, outOfRange];
      }),
      ...checks
        .filter(({ isMissed }) => isMissed)
        .map(({ unit, date, time }) => [unit.id, date, time, 'missed', false]),
    ].filter(([, date]) => isIn(date as string, dates)),
  );
}

function checkCleaningAndVisitors(page: HTMLElement, { cleaning, diary }: Facts, dates: Dates) {
  sameRows(
    "The report's cleaning",
    page
      .querySelectorAll('#cleaning td[data-record]:not(.todo)')
      .map((cell) => [dataOf(cell, 'record'), cell.classList.contains('done')]),
    cleaning
      .filter(({ firstDate, lastDate }) => firstDate <= dates.to && dates.from <= lastDate)
      .map(({ id, done }) => [id, Boolean(done)]),
  );
  sameRows(
    "The report's visitors",
    page.querySelectorAll('#visitors tr[data-visit]').map((row) => [dataOf(row, 'visit')]),
    diary.visits.filter(({ date }) => isIn(date, dates)).map(({ id }) => [id]),
  );
}

/** Each item is an exception, with every review that the list has of it. */
async function checkExceptions(page: HTMLElement, world: World, facts: Facts, dates: Dates) {
  const items = await listed(world, { ...dates, storeId: facts.diary.id, state: 'all' });
  const told = page.querySelectorAll('#exceptions [data-item]:not([data-item=""])').map((exception) => {
    const item = items.find(({ id }) => id === dataOf(exception, 'item'));
    return { exception, key: item?.key ?? keyOf('unlisted', facts.diary.id, dataOf(exception, 'item')!) };
  });
  sameRows(
    "The report's exceptions",
    told.map(({ key, exception }) => [key, exception.querySelectorAll('.review').length]),
    itemsOf(facts)
      .filter(({ date }) => isIn(date, dates))
      .map(({ key }) => {
        const item = items.find((each) => each.key === key);
        return [key, item && item.earlierReviews.length + Number(item.review !== null)];
      }),
  );
  const actions = facts.readings
    .filter(({ date }) => isIn(date, dates))
    .flatMap(({ unsafeVersions }) => unsafeVersions.flatMap(({ correctiveAction }) => correctiveAction ?? []));
  const { text } = page.querySelector('#exceptions')!;
  sameRows(
    "The report's corrective actions",
    actions.filter((action) => text.includes(action)).map((action) => [action]),
    actions.map((action) => [action]),
  );
}

/** As the store's own tablet asks. */
export async function checkReport(world: World, dates: Dates) {
  for (const facts of world.facts()) {
    const html = await world.read('/report', { ...dates }, facts.diary.token);
    const page = parse(html);
    checkCounts(page, facts, dates);
    checkGrids(page, facts, dates);
    checkCleaningAndVisitors(page, facts, dates);
    await checkExceptions(page, world, facts, dates);
    namesNoErasedVisitor('The report', html, facts);
  }
}
