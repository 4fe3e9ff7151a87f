import { setImmediate as nextTurn } from 'node:timers/promises';
import { reportFileName } from '@storelog/domain/reportFileName';
import { withDegreesUnbroken } from '@storelog/domain/wording';
import { itemsOfStore } from '../../attention/read';
import type { Context } from '../../context';
import { sweptToNow } from '../../entries/sweptToNow';
import { route, setupFor, type Route } from '../../http/route';
import { streamedFile } from '../streamedFile';
import { documentOf } from './document';
import { findingsOf } from './findings';
import type { Html } from './markup';

const CHUNK_LENGTH = 64 * 1024;

/** Other requests get a turn between chunks. */
async function* inChunks(pieces: Iterable<Html>): AsyncGenerator<string> {
  let chunk = '';
  for (const piece of pieces) {
    chunk += piece;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield withDegreesUnbroken(chunk);
    chunk = '';
    await nextTurn();
  }
  yield withDegreesUnbroken(chunk);
}

export function inspectionRoute(context: Context): Route {
  return route('GET /report', async ({ caller, query: { storeId, from, to }, request: { signal }, reply }) => {
    const setup = await setupFor(context, caller, storeId);
    const { id } = setup.store;
    const scope = { ...setup, from, to, now: await sweptToNow(context, id) };
    const attention = await itemsOfStore(context, id, from, to);
    const findings = await findingsOf(context.database.queries, scope, attention, signal);
    reply
      .type('text/html; charset=utf-8')
      .header('content-disposition', `inline; filename="${reportFileName(id, scope)}"`);
    return streamedFile(context, reply, inChunks(documentOf(scope, findings, attention)));
  });
}
