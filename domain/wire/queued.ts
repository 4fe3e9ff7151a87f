import { z } from 'zod/v3';
import { readLine, readText } from '../typed';
import { emailAddress, isDeliverable, optional, requiredText, type Rule } from './fields';

// A stricter rule never strands a queued entry. Forms enforce the rules of `fields.ts`, while the person is there to
// mend the input. The server judges a tablet's entry by these, which also take all that any released form let through.

/** Stands for text that was typed but has nothing visible in it. */
const LEFT_BLANK = '(left blank)';

function isUntyped(text: string): boolean {
  return text.trim() === '';
}

function orLeftBlank(read: (text: string) => string): (text: string) => string {
  return (text) => (isUntyped(text) ? '' : read(text) || LEFT_BLANK);
}

export function queuedLine(label: string, longest: number): Rule<string> {
  return requiredText(label, longest, orLeftBlank(readLine));
}

export function queuedParagraph(label: string, longest: number): Rule<string> {
  return requiredText(label, longest, orLeftBlank(readText));
}

export function queuedOptional<Value>(rule: Rule<Value>): Rule<Value | null> {
  return optional(rule, isUntyped);
}

const plainAddress = z.string().email();

export function queuedEmail(label: string): Rule<string> {
  return emailAddress(label, (address) => isDeliverable(address) || plainAddress.safeParse(address).success);
}
