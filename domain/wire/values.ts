import { z } from 'zod/v3';

// What answers are made of. These give a shape only: the rules for input are in `fields.ts`.

export const text = z.string();
export const flag = z.boolean();
export const whole = z.number().int();
export const degrees = z.number().describe('°C');
export const instant = whole.describe('UTC milliseconds');
export const date = text.describe("YYYY-MM-DD, in the store's zone");
export const time = text.regex(/^\d\d:\d\d$/).describe("HH:MM, in the store's zone");

/** Null only on a tablet, until head office has it. */
export const receivedAt = instant.nullable();

/** How a record reached head office. */
export const arrival = z.object({
  receivedAt,
  clockCorrectionMs: whole.describe("What was added to the tablet's times because its clock was out; 0 if they stand"),
});
