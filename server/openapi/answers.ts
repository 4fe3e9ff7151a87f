import { z } from 'zod/v3';
import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import { FREQUENCIES, UNIT_TYPES, type CleaningTask, type Store, type Unit } from '@storelog/domain/setup';
import { VISITOR_TYPES, type VisitPublic } from '@storelog/domain/visits';
import type {
  DayRecords,
  Failure,
  FailureCode,
  SetAsideEntry,
  StoreSummary,
  VisitDetail,
} from '@storelog/domain/wire/answers';
import type { Grant } from '@storelog/domain/wire/auth';
import { listedEntry, logItem, setAsideReason, stamps } from '@storelog/domain/wire/log';
import { STATUS_OF } from '../http/Refusal';

// The domain's answer types as schemas. The compiler holds each to its type, and a test holds the server to them.

const text = z.string();
const flag = z.boolean();
const whole = z.number().int();
const instant = whole.describe('UTC milliseconds');
const date = text.describe("YYYY-MM-DD, in the store's zone");
const exactly = z.strictObject;

function historyOf<Shape extends z.ZodRawShape>(
  settings: Shape,
): z.ZodArray<z.ZodObject<Shape & { from: z.ZodNumber }>> {
  return exactly({ ...settings, from: instant })
    .array()
    .describe('Settings as saved at each time, oldest first');
}

const storeSettings = { timeZone: text, active: flag };
const range = { minC: z.number(), maxC: z.number() };
const unitSettings = { name: text, type: z.enum(UNIT_TYPES), ...range, checkTimes: text.array(), archived: flag };
const taskSettings = { name: text, frequency: z.enum(FREQUENCIES), weekday: whole.nullable(), archived: flag };
const owned = { id: text, storeId: text };
const arrival = { receivedAt: instant, clockCorrectionMs: whole.describe("What was added to the tablet's times") };
const outcome = {
  status: z.enum(['done', 'missed']),
  submissionId: text.nullable(),
  deviceId: text,
  wasMissed: flag,
  ...arrival,
};

const store = exactly({
  id: text,
  name: text,
  notifyEmail: text,
  createdAt: instant,
  ...storeSettings,
  history: historyOf(storeSettings),
  zoneOffsets: exactly({ timeZone: text, spans: exactly({ from: instant, until: instant, offsetMs: whole }).array() })
    .array()
    .optional()
    .describe("In answers to GET: the server's offsets from UTC for the weeks around today"),
}) satisfies z.ZodType<Store>;

const storeSummary = store.extend({
  today: exactly({ date, done: whole, missed: whole, outOfRange: whole, setAside: whole }),
  lastSeenAt: instant.nullable(),
}) satisfies z.ZodType<StoreSummary>;

const unit = exactly({ ...owned, ...unitSettings, history: historyOf(unitSettings) }) satisfies z.ZodType<Unit>;

const task = exactly({
  ...owned,
  ...taskSettings,
  method: text,
  history: historyOf(taskSettings),
}) satisfies z.ZodType<CleaningTask>;

const check = exactly({
  ...owned,
  unitId: text,
  unitName: text,
  unitType: z.enum(UNIT_TYPES),
  localDate: date,
  checkTime: text,
  dueAt: instant,
  windowEndsAt: instant,
  ...range,
  ...outcome,
  valueC: z.number().nullable(),
  outOfRange: flag,
  correctiveAction: text.nullable(),
  staffName: text.nullable(),
  loggedAt: instant.nullable(),
}) satisfies z.ZodType<TempCheck>;

const cleaning = exactly({
  ...owned,
  taskId: text,
  taskName: text,
  frequency: z.enum(FREQUENCIES),
  periodKey: text,
  ...outcome,
  doneBy: text.nullable(),
  doneAt: instant.nullable(),
}) satisfies z.ZodType<CleaningRecord>;

const visit = exactly({
  ...owned,
  name: text,
  company: text,
  visitorType: z.enum(VISITOR_TYPES),
  localDate: date,
  inAt: instant,
  outAt: instant.nullable(),
  outCorrectionMs: whole,
  cardExpired: flag,
  emailStatus: z.enum(['pending', 'sent', 'failed']),
  emailError: text.nullable(),
  erased: flag,
  restored: z.literal(true).optional(),
  ...arrival,
}) satisfies z.ZodType<VisitPublic>;

const visitDetail = exactly({
  public: visit,
  private: exactly({
    visitId: text,
    phone: text,
    email: text,
    cardNumber: text.nullable(),
    cardExpiry: text.nullable(),
    signatureSvg: text,
  }).nullable(),
}) satisfies z.ZodType<VisitDetail>;

const aside = {
  recordId: text,
  storeId: text,
  subject: text,
  localDate: date,
  reason: setAsideReason,
  ...arrival,
};
const submission = { submissionId: text, deviceId: text };
const reading = exactly({
  ...submission,
  valueC: z.number(),
  correctiveAction: text.nullable(),
  staffName: text,
  loggedAt: instant,
});

const setAsideEntry = z.union([
  exactly({ kind: z.literal('check'), ...aside, sent: reading, outOfRange: flag }),
  exactly({ kind: z.literal('cleaning'), ...aside, sent: exactly({ ...submission, doneBy: text, doneAt: instant }) }),
]) satisfies z.ZodType<SetAsideEntry>;

const grant = exactly({
  token: text,
  role: z.enum(['store', 'admin']),
  storeId: text.nullable(),
  timeZone: text.nullable(),
}) satisfies z.ZodType<Grant>;

const failure = exactly({
  error: exactly({ code: z.enum(Object.keys(STATUS_OF) as [FailureCode]), message: text, field: text.optional() }),
  record: z.union([check, cleaning]).optional(),
  setAside: flag.optional(),
  story: logItem.array().optional(),
}) satisfies z.ZodType<Failure, z.ZodTypeDef, unknown>;

export const NAMED_ANSWERS = {
  Store: store,
  StoreSummary: storeSummary,
  Unit: unit,
  CleaningTask: task,
  TempCheck: check,
  CleaningRecord: cleaning,
  VisitPublic: visit,
  VisitDetail: visitDetail,
  SetAsideEntry: setAsideEntry,
  Entry: listedEntry,
  LogItem: logItem,
  Grant: grant,
  Failure: failure,
};

/** The answer of each route that succeeds with JSON. */
export const JSON_ANSWERS: Record<string, z.ZodTypeAny> = {
  'GET /health': exactly({ status: z.literal('ok') }),
  'POST /auth/login': grant,
  'GET /store': store,
  'GET /units': unit.array(),
  'GET /tasks': task.array(),
  'GET /admin/stores': storeSummary.array(),
  'POST /admin/stores': store,
  'PATCH /admin/stores/:id': store,
  'POST /admin/units': unit,
  'PATCH /admin/units/:id': unit,
  'POST /admin/tasks': task,
  'PATCH /admin/tasks/:id': task,
  'GET /checks': check.array(),
  'PUT /checks/:id': check,
  'GET /cleaning': cleaning.array(),
  'PUT /cleaning/:id': cleaning,
  'GET /entries': listedEntry.array(),
  'POST /entries': listedEntry,
  'GET /log': exactly({ items: logItem.array(), visits: visit.array() }),
  'GET /stamps': stamps.nullable(),
  'GET /admin/stamp': stamps.pick({ stamp: true }).nullable(),
  'POST /visits/restored': visit,
  'GET /visits': visit.array(),
  'POST /visits': visit,
  'PATCH /visits/:id/checkout': visit,
  'GET /admin/visits/:id': visitDetail,
  'GET /day': exactly({
    checks: check.array(),
    cleaning: cleaning.array(),
    visits: visit.array(),
  }) satisfies z.ZodType<DayRecords>,
  'GET /admin/set-aside': setAsideEntry.array(),
};
