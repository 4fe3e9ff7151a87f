import { z } from 'zod/v3';
import { NO_READINGS } from '../readings';
import { filing, setAsideReason } from './log';
import { tempCheck } from './recordAnswers';
import { date, degrees, flag, instant, text, time, whole } from './values';
import { visitor } from './visitAnswers';

export const ATTENTION_KINDS = [
  'unsafe',
  'missed_checks',
  'missed_cleaning',
  'no_reading',
  'set_aside',
  'expired_card',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export const ATTENTION_STATES = ['open', 'reviewed', 'all', 'urgent'] as const;

const review = z.object({
  by: text.describe("The admin's email, or `Storelog` for trouble that an upgrade listed as past"),
  at: instant,
  note: text.nullable(),
});
export type Review = z.output<typeof review>;

const urgency = z.enum(['out_of_order', 'still_unsafe', 'not_rechecked']);
export type Urgency = z.output<typeof urgency>;

const unit = filing.shape.unit.unwrap();
const noReading = z.enum(NO_READINGS).nullable();

/** A reading as it stands after its corrections. */
const itemReading = z.object({
  submissionId: text,
  recordId: text,
  localDate: date,
  at: instant,
  staffName: text,
  valueC: degrees.nullable(),
  noReading,
  outOfRange: flag,
  correctiveAction: text.nullable(),
  corrections: tempCheck.shape.corrections,
  setAside: setAsideReason.nullable(),
});
export type ItemReading = z.output<typeof itemReading>;

const item = z.object({
  id: text,
  storeId: text,
  storeName: text,
  timeZone: text.describe("The store's, on that date"),
  date,
  at: instant.describe('When its trouble began, in UTC milliseconds'),
  count: whole.describe('How many readings, checks, tasks or entries it is about'),
  urgent: flag,
  review: review.nullable().describe('Null while it is open'),
  earlierReviews: review.array().describe('Those that more trouble or another review has followed, oldest first'),
  mark: whole.describe('That of its latest trouble. A review may send it back in `seen`'),
});

const attentionItem = z.discriminatedUnion('kind', [
  item.extend({
    kind: z.literal('unsafe'),
    unit,
    readings: itemReading.array().describe('Those of that date that are unsafe or once were, in order of time'),
    endedBy: itemReading.nullable().describe('The reading, of any date, that ended the last of their unsafe runs'),
    urgency: urgency.nullable().describe('Why it is urgent'),
  }),
  item.extend({
    kind: z.literal('missed_checks'),
    units: z.object({ unitId: text, unitName: text, checkTimes: time.array() }).array(),
    lastHeardAt: instant.nullable().describe("When any of the store's tablets last called"),
  }),
  item.extend({
    kind: z.literal('missed_cleaning'),
    tasks: filing.shape.task
      .unwrap()
      .extend({ recordId: text, reason: text.nullable(), staffName: text.nullable().describe('Who gave the reason') })
      .array(),
  }),
  item.extend({ kind: z.literal('no_reading'), unit, readings: itemReading.array() }),
  item.extend({
    kind: z.literal('set_aside'),
    entries: z
      .object({
        submissionId: text,
        recordId: text,
        at: instant,
        text: text.describe('What was entered, and by whom'),
        reason: setAsideReason,
      })
      .array(),
  }),
  item.extend({ kind: z.literal('expired_card'), visit: visitor.extend({ erased: flag }) }),
]);
export type AttentionItem = z.output<typeof attentionItem>;
export type ItemOf<Kind extends AttentionKind> = Extract<AttentionItem, { kind: Kind }>;

/** `GET /admin/attention`. */
export const attentionPage = z.object({
  items: attentionItem.array(),
  total: whole.describe('How many items match, on all pages'),
  urgent: whole.describe('How many of those are urgent'),
  next: text.nullable().describe('The `after` of the next page, or null on the last'),
});
export type AttentionPage = z.output<typeof attentionPage>;
