import { SECOND } from '@storelog/domain/time';
import { officeApi, type Tag } from './officeApi';
import type { OfficeStore } from './officeStore';
import type { Subject, SubjectStamps } from './subjects';

const RETRY_AFTER = 3 * SECOND;
const LONGEST_REST = 15 * SECOND;

function pause(ms: number): Promise<void> {
  return new Promise((resume) => setTimeout(resume, ms));
}

type Reader = Pick<OfficeStore, 'dispatch'>;

async function readsEnded({ dispatch }: Reader): Promise<void> {
  await Promise.all(dispatch(officeApi.util.getRunningQueriesThunk()));
}

/** Resolves once these have been read again, with how long that took. */
export async function readAgain(office: Reader, tags: () => Tag[]): Promise<number> {
  // A read that is under way may be from before the change, and RTK Query would not start it again.
  await readsEnded(office);
  const startedAt = performance.now();
  office.dispatch(officeApi.util.invalidateTags(tags()));
  await readsEnded(office);
  return performance.now() - startedAt;
}

/** With no stamps to compare, anything may have changed. */
function changedReads({ seen, reads }: Subject, stamps?: SubjectStamps): Tag[] {
  return reads().flatMap(([tag, stampIn]) => (seen && stamps && stampIn(seen) === stampIn(stamps) ? [] : tag));
}

async function catchUp(office: OfficeStore, subject: Subject, stamps?: SubjectStamps): Promise<void> {
  const took = await readAgain(office, () => {
    const changed = changedReads(subject, stamps);
    subject.seen = stamps;
    return changed;
  });
  await pause(Math.min(took * subject.restFactor, LONGEST_REST));
}

async function follow(office: OfficeStore, subject: Subject, signal: AbortSignal): Promise<void> {
  // A request that is not held tests the connection.
  let held = false;
  while (!signal.aborted) {
    // Keeps a hold that ends at once, at a proxy or a server that is stopping, from being asked for without a break.
    const shortestHold = pause(SECOND);
    try {
      const stamps = await subject.askStamps(held ? subject.seen?.stamp : undefined, { held, signal });
      await (stamps ? catchUp(office, subject, stamps) : shortestHold);
      held = true;
    } catch {
      if (signal.aborted) return;
      // A proxy may cut a held request. After any other, the reads are tried too, so that the screen says what is wrong.
      await (held ? shortestHold : Promise.all([catchUp(office, subject), pause(RETRY_AFTER)]));
      held = false;
    }
  }
}

/**
 * The one way in which open screens learn of other people's changes: by a request that the server holds until the
 * subject's stamp changes. It also retries failed reads. Returns its stop.
 */
export function keepFresh(office: OfficeStore, subject: Subject): () => void {
  const following = new AbortController();
  void follow(office, subject, following.signal);
  const retries = setInterval(() => office.dispatch(officeApi.util.invalidateTags(['Failed'])), RETRY_AFTER);
  return () => {
    following.abort();
    clearInterval(retries);
  };
}
