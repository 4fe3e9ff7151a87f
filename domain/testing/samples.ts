import { revised, type CleaningTask, type TaskSettings, type Unit, type UnitSettings } from '../setup';
import { editedStore, newStore } from '../storeEdits';
import type { EntryOf } from '../wire/entries';
import type { StoreChanges } from '../wire/setup';

export const SEEDED = { seed: 20270115, numRuns: 200 };

/** An instant from Perth's wall clock, which has no daylight saving. */
export const perth = (wallClock: string) => Date.parse(`${wallClock.replace(' ', 'T')}+08:00`);

const LONG_AGO = perth('2026-01-01 00:00');

type Edit<Settings> = [at: number, change: Partial<Settings>];

function edited<Settings extends object>(first: Settings, createdAt: number, edits: Edit<Settings>[]) {
  let settings = first;
  let history = revised<Settings>([], first, createdAt);
  for (const [at, change] of edits) {
    settings = { ...settings, ...change };
    history = revised(history, settings, at);
  }
  return { ...settings, history };
}

export function sampleStore(
  timeZone = 'Australia/Perth',
  edits: Edit<StoreChanges>[] = [],
  first = {},
  createdAt = LONG_AGO,
) {
  const made = newStore(
    { id: 'hay', name: 'Hay Street', notifyEmail: 'hay@example.com', timeZone, active: true, ...first },
    createdAt,
  );
  return edits.reduce((store, [at, changes]) => editedStore(store, changes, at), made);
}

export function sampleFridge(checkTimes: string[], edits: Edit<UnitSettings>[] = [], createdAt = LONG_AGO): Unit {
  const first: UnitSettings = { name: 'Dairy', type: 'fridge', minC: 0, maxC: 5, checkTimes, archived: false };
  return { id: 'dairy', storeId: 'hay', ...edited(first, createdAt, edits) };
}

export function sampleTask(
  weekday: number | null,
  edits: Edit<TaskSettings>[] = [],
  createdAt = LONG_AGO,
): CleaningTask {
  const first: TaskSettings = { name: 'Slicer', frequency: weekday ? 'weekly' : 'daily', weekday, archived: false };
  return { id: 'slicer', storeId: 'hay', method: 'Strip, wash and sanitise.', ...edited(first, createdAt, edits) };
}

export function sampleSetup(units = [sampleFridge(['09:00'])], tasks = [sampleTask(null)], store = sampleStore()) {
  return { store, units, tasks };
}

let entriesMade = 0;

function signed(at: number) {
  return { submissionId: `entry-${++entriesMade}`, deviceId: 'tablet', staffName: 'Mei', at };
}

export function sampleReading(valueC: number, at: number, overrides = {}): EntryOf<'reading'> {
  return {
    kind: 'reading',
    ...signed(at),
    slotId: 'dairy_2027-01-15_0900',
    valueC,
    correctiveAction: null,
    ...overrides,
  };
}

export function sampleCleaning(periodKey: string, at: number): EntryOf<'cleaning'> {
  return { kind: 'cleaning', ...signed(at), recordId: `slicer_${periodKey}` };
}
