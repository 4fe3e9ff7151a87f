import { needsReviewNote } from '@storelog/domain/attention/reviews';
import { reviewNoteRule } from '@storelog/domain/wire/routes/attention';
import { counted } from '@storelog/domain/wording';
import { useState } from 'react';
import { useToasts } from '../../../hooks/useToasts';
import { useReviewMutation, type Choice } from '../../../state/office/attentionApi';

interface Draft {
  choices: Choice[];
  note: string;
  noteError?: string;
  problem?: string;
  busy?: boolean;
}

export interface Review {
  /** The review that is being written, if one is. */
  draft?: Draft;
  start(choices: Choice[]): void;
  type(note: string): void;
  /** Tells whether it was saved. If not, the draft says why. */
  save(): Promise<boolean>;
  close(): void;
}

/** Hold it outside what the lock takes down, so that a half-written note is still there afterwards. */
export function useReview(): Review {
  const [draft, setDraft] = useState<Draft>();
  const [send] = useReviewMutation();
  const toasts = useToasts();

  async function save({ choices, note }: Draft): Promise<boolean> {
    const read = reviewNoteRule.safeParse(note);
    if (!read.success || (read.data === null && choices.some(needsReviewNote))) {
      setDraft({ choices, note, noteError: read.error?.issues[0].message ?? 'An unsafe item needs a note' });
      return false;
    }
    setDraft({ choices, note, busy: true });
    const { error } = await send({ choices, note: read.data });
    setDraft(error && { choices, note, problem: error.message });
    if (!error) toasts.show(`Reviewed ${counted(choices.length, 'item')}`);
    return !error;
  }

  return {
    draft,
    start: (choices) => setDraft({ choices, note: '' }),
    type: (note) => setDraft((before) => before && { choices: before.choices, note }),
    save: () => save(draft!),
    close: () => setDraft(undefined),
  };
}
