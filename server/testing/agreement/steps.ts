import fc from 'fast-check';

// A step picks things by counting back from the latest, so any series can be played, and a failing one shrinks well.

const weighted = <Value>(...choices: [weight: number, arbitrary: fc.Arbitrary<Value>][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const step = <Does extends string, Fields>(does: Does, fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> }) =>
  fc.record(fields, { noNullPrototype: true }).map((drawn) => ({ does, ...(drawn as Fields) }));

/** Mostly the first of each, so that one unit's or task's story grows long. */
const lopsided = fc.constantFrom(0, 0, 0, 1);
const back = fc.constantFrom(0, 0, 0, 0, 1, 1, 2, 3, 5, 8);
const mostly = fc.constantFrom(true, true, true, true, true, false);

/** The first range is 0 to 5 °C for a fridge, and each value has its like for a hot cabinet. */
export const VALUES = { safe: [3, 70], edge: [5, 60], near: [6.5, 57.5], far: [11.4, 41] };
const value = fc.constantFrom<keyof typeof VALUES>('safe', 'safe', 'edge', 'near', 'far', 'far');
const noReading = fc.constantFrom('defrost', 'defrost', 'not_in_use', 'not_in_use', 'out_of_order');
const measured = {
  store: lopsided,
  unit: lopsided,
  found: weighted<string>([3, value], [2, noReading]),
  noted: mostly,
};

export const VIEWS = ['list', 'summary', 'readings', 'report', 'exports'] as const;

const STEPS = {
  /** Any reading may arrive long after its time. */
  check: [9, { ...measured, back, minutesAfterDue: fc.constantFrom(0, 10, 14, 15, 29, 45, -4, 64, -6, 65, 200) }],
  /** The same for every check of a day. */
  day: [1, { ...measured, back: lopsided }],
  extra: [7, { ...measured, minutesAgo: fc.constantFrom(0, 0, 0, 14, 15, 40, 119, 120, 600, 1500) }],
  /** An unsafe reading now, and another after a while. */
  recheck: [2, { ...measured, minutes: fc.constantFrom(14, 15, 30) }],
  correct: [5, { store: lopsided, back, value, noted: mostly, minutesAfter: fc.constantFrom(1, 20, 300, 1444, 1445) }],
  clean: [3, { store: lopsided, task: lopsided, back: lopsided, minutesPastEnd: fc.constantFrom(-600, -1, 4, 5) }],
  cannot: [1, { store: lopsided, task: lopsided, back: lopsided, minutesPastEnd: fc.constantFrom(-600, -1, 4, 5) }],
  undo: [2, { store: lopsided, back, minutesAfter: fc.constantFrom(1, 30, 2000) }],
  resend: [2, { back }],
  /** As a tablet's own sweep does. */
  markMissed: [1, { store: lopsided, unit: lopsided, back }],
  visit: [3, { store: lopsided, daysLeftOnCard: fc.constantFrom(-1, -1, 0), minutesAgo: fc.constantFrom(0, 900) }],
  erase: [2, { back }],
  review: [4, { which: fc.constantFrom('all', 'all', 'first', 'last'), noted: mostly }],
  editRange: [1, { store: lopsided, unit: lopsided, widenBy: fc.constantFrom(3, -1, 0) }],
  archive: [1, { store: lopsided, unit: lopsided }],
  wait: [7, { minutes: fc.constantFrom(5, 15, 30, 60, 120, 119, 360, 720, 1440), thenSweep: fc.boolean() }],
  /** One view, which must not need another to have swept for it. */
  look: [5, { view: fc.constantFrom(...VIEWS), daysBack: fc.nat(3), days: fc.nat(2) }],
} as const;

type Drawn<Fields> = { [Key in keyof Fields]: Fields[Key] extends fc.Arbitrary<infer Value> ? Value : never };
export type Does = keyof typeof STEPS;
export type StepOf<Name extends Does> = { does: Name } & Drawn<(typeof STEPS)[Name][1]>;
export type Step = { [Name in Does]: StepOf<Name> }[Does];

const anyStep = weighted(
  ...Object.entries(STEPS).map(([does, [weight, fields]]): [number, fc.Arbitrary<Step>] => [
    weight,
    step(does, fields) as fc.Arbitrary<Step>,
  ]),
);

export const anySeries = fc.array(anyStep, { maxLength: 60, size: 'max' });
