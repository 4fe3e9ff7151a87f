import type { Story } from '@storelog/domain/entries/story';
import type { Copies, Disk } from '../../services/disk';
import { parseWrite } from './storedWrite';
import type { QueuedWrite } from './writes';

const TOMBSTONE = 'gone at ';

/**
 * Takes a row's place in the durable copy. After a kill the spare may still have the row, which must stay gone.
 * The cache may lag too, so a delivered entry's `story` is kept here. A visit is not, as its name can be erased.
 */
export function tombstone(now: number, story?: Story): string {
  return TOMBSTONE + now + (story ? `\n${JSON.stringify(story)}` : '');
}

function parseTombstone(text: string): StoredRow {
  const [at, story] = text.slice(TOMBSTONE.length).split('\n');
  try {
    return { state: 'gone', at: Number(at), story: story ? JSON.parse(story) : undefined };
  } catch {
    return { state: 'gone', at: Number(at) };
  }
}

type StoredRow =
  | { state: 'present'; write: QueuedWrite }
  | { state: 'gone'; at: number; story?: Story }
  | { state: 'absent' | 'damaged' | 'unread' };

async function readCopy(disk: Disk, rowKey: string): Promise<StoredRow> {
  const text = await disk.getItem(rowKey).catch(() => undefined);
  if (text === undefined) return { state: 'unread' };
  if (text === null) return { state: 'absent' };
  if (text.startsWith(TOMBSTONE)) return parseTombstone(text);
  try {
    const write = parseWrite(text);
    return write ? { state: 'present', write } : { state: 'gone', at: 0 };
  } catch {
    return { state: 'damaged' };
  }
}

/** Only a held write is ever replaced or taken back, so any other is right in whichever copy it is found. */
function isFinal(row: StoredRow): boolean {
  return row.state === 'present' && row.write.heldUntil === undefined;
}

function believed(durable: StoredRow, spare: StoredRow): StoredRow {
  if (durable.state === 'gone' || isFinal(durable)) return durable;
  if (durable.state === 'absent' || isFinal(spare)) return spare;
  return durable.state === 'damaged' && spare.state === 'present' ? spare : durable;
}

/** What a row's two copies add up to, and which of them lack a final write that the other has. */
export async function readRow({ durable, spare }: Copies, rowKey: string): Promise<StoredRow & { lacking: Disk[] }> {
  const disks = [durable, spare];
  const reads = await Promise.all(disks.map((disk) => readCopy(disk, rowKey)));
  const row = believed(reads[0], reads[1]);
  return { ...row, lacking: disks.filter((_, index) => isFinal(row) && reads[index].state === 'absent') };
}
