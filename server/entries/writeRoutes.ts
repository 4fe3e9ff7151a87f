import { isReading } from '@storelog/domain/entries/correction';
import {
  markLeftBy,
  missedCheckVerdict,
  missedCleaningVerdict,
  missedMarkFor,
  type MarkVerdict,
} from '@storelog/domain/entries/missed';
import { checkOf, cleaningOf, listedCopyOf, recordOf, type Story } from '@storelog/domain/entries/story';
import { isUnsafe } from '@storelog/domain/entries/unsafeRuns';
import { asArrived } from '@storelog/domain/entries/verdict';
import { REFUSALS } from '@storelog/domain/entries/wording';
import { alreadyLogged } from '@storelog/domain/records';
import type { StoreSetup } from '@storelog/domain/setup';
import type { Entry } from '@storelog/domain/wire/entries';
import type { ListedEntry } from '@storelog/domain/wire/log';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { clocksOf, route, setupFor, type Call, type Route } from '../http/route';
import type { Outbox } from '../mail/Outbox';
import { appender } from './append';
import { entryNamedBy } from './log';
import { OpenStories } from './OpenStories';

type RecordWrite = 'PUT /checks/:id' | 'PUT /cleaning/:id';

function refusal(code: keyof typeof REFUSALS, story: Story, extras = {}): Refusal {
  const record = recordOf(story);
  if (code === 'already_logged' && record) return new Refusal(code, alreadyLogged(record), { record, ...extras });
  return new Refusal(code, REFUSALS[code], extras);
}

/** Any other entry leaves the outbox alone, so that it costs a safe reading nothing. */
function mayAlert(entry: ListedEntry): boolean {
  return isReading(entry) ? isUnsafe({ noReading: null, ...entry }) : entry.kind === 'correction';
}

/** Three doors onto one path. */
export function entryWriteRoutes(context: Context, outbox: Outbox): Route[] {
  const append = appender(context);

  async function enter<Answer extends object>(
    call: Call<RecordWrite | 'POST /entries'>,
    sent: Entry,
    answer: (story: Story, entry: ListedEntry) => Answer | undefined,
  ): Promise<Answer & { story?: Story }> {
    const setup = await setupFor(context, call.caller);
    const named = await entryNamedBy(context.database.queries, setup.store.id, sent);
    if ('of' in sent && !named && 'onlyIf' in call.query) throw refusal('not_found', []);
    const arrived = asArrived(sent, setup, clocksOf(context, call.request), named);
    let story = await append(arrived);
    const mark = markLeftBy(arrived, story, setup, context.now());
    if (mark) story = await append(mark);
    const entry = listedCopyOf(arrived, story);
    if (mayAlert(entry)) void outbox.deliver();
    const beside = call.query.with && { story };
    if (entry.setAside) throw refusal(entry.setAside, story, { setAside: true, ...beside });
    // An entry that has been undone since is no record any more, and a resend of it is answered as it first was.
    return Object.assign((answer(story, entry) ?? answer([entry], entry))!, beside);
  }

  async function markMissed<Kept>(
    { caller, params, body }: Call<RecordWrite>,
    verdictOn: (recordId: string, setup: StoreSetup, now: number) => MarkVerdict,
    answer: (story: Story) => Kept | undefined,
  ): Promise<Kept> {
    const now = context.now();
    const verdict = verdictOn(params.id, await setupFor(context, caller), now);
    const mark = missedMarkFor(verdict.filing, body.deviceId, now);
    const story = verdict.refusal
      ? (await OpenStories.read(context.database.queries, [mark])).of(mark)
      : await append(mark);
    if (story.includes(mark)) return answer(story)!;
    throw refusal(recordOf(story) ? 'already_logged' : verdict.refusal!, story);
  }

  return [
    route('POST /entries', (call) => enter(call, call.body, (_, entry) => entry)),
    route('PUT /checks/:id', (call) => {
      if (call.body.status === 'missed') return markMissed(call, missedCheckVerdict, checkOf);
      const { status, loggedAt: at, ...entered } = call.body;
      return enter(call, { kind: 'reading', slotId: call.params.id, at, ...entered }, checkOf);
    }),
    route('PUT /cleaning/:id', (call) => {
      if (call.body.status === 'missed') return markMissed(call, missedCleaningVerdict, cleaningOf);
      const { status, doneAt: at, doneBy: staffName, ...entered } = call.body;
      return enter(call, { kind: 'cleaning', recordId: call.params.id, at, staffName, ...entered }, cleaningOf);
    }),
  ];
}
