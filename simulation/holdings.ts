import type { VisitPublic } from '@storelog/domain/visits';
import type { Page } from '@storelog/domain/wire/log';
import { PAGE_ROW } from '../app/src/state/cache/cacheRows';
import { QUEUE_ROW } from '../app/src/state/queue/queueRows';
import type { QueuedWrite } from '../app/src/state/queue/writes';
import type { SteppedTablet } from '../app/src/state/testing/steppedTablet';
import { checkOutKey, type Key } from './world';

// What a tablet holds, read from its memory and its disks.

type Disk = { rows: Map<string, string> };
type Holder = { app: SteppedTablet; disk: Disk; durable: Disk };

function rowsOn<Row>({ rows }: Disk, prefix: string): Row[] {
  return [...rows].flatMap(([key, row]) => (key.startsWith(prefix) && row.startsWith('{') ? JSON.parse(row) : []));
}

const keysOfVisit = ({ id, outAt }: VisitPublic) => (outAt === null ? [id] : [id, checkOutKey(id)]);

function keysOfPage({ items, visits }: Page) {
  return [
    ...items.flatMap((item) => (item.kind === 'missed' ? [] : item.submissionId)),
    ...visits.flatMap(keysOfVisit),
  ];
}

function keysOfWrite(write: QueuedWrite) {
  if (write.kind === 'entry') return [write.entry, write.named].flatMap((entry) => entry?.submissionId ?? []);
  return write.kind === 'checkOut' ? keysOfVisit(write.visit) : [write.visit.id];
}

export function cachedBy({ app, disk }: Holder): Set<Key> {
  const pages = [...Object.values(app.store.getState().pages.byPeriod), ...rowsOn<Page>(disk, PAGE_ROW)];
  return new Set(pages.flatMap(keysOfPage));
}

function keysInTombstones({ rows }: Disk): Key[] {
  const stories = [...rows.values()].flatMap((row) => (row.startsWith('gone at ') ? row.split('\n').slice(1) : []));
  return stories.flatMap((story) => keysOfPage({ items: JSON.parse(story), visits: [] }));
}

export function heldBy(holder: Holder): Key[] {
  const { writes, held } = holder.app.store.getState().queue;
  // A tombstone in the durable copy hides the spare's row.
  const onDisk = rowsOn<QueuedWrite>({ rows: new Map([...holder.disk.rows, ...holder.durable.rows]) }, QUEUE_ROW);
  return [
    ...cachedBy(holder),
    ...keysInTombstones(holder.durable),
    ...[...Object.values(writes), ...Object.values(held), ...onDisk].flatMap(keysOfWrite),
  ];
}

export function beingGivenBackBy({ app }: Holder): Set<Key> {
  const writes = Object.values(app.store.getState().queue.writes);
  return new Set(writes.filter(({ clock }) => clock === null).flatMap(keysOfWrite));
}
