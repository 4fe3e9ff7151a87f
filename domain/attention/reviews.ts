import { addDays } from '../calendar';
import type { AttentionItem, Review } from '../wire/attention';

export function needsReviewNote({ kind }: Pick<AttentionItem, 'kind'>): boolean {
  return kind === 'unsafe';
}

/** Oldest first. */
export function allReviewsOf({ earlierReviews, review }: AttentionItem): Review[] {
  return review ? [...earlierReviews, review] : earlierReviews;
}

/** What stands in for a review of the past trouble that an upgrade does not list as open. */
export const UPGRADE_REVIEW = { by: 'Storelog', note: 'From before reviews were kept.' } as const;

const UNSAFE_DAYS_OPEN = 14;

export function startsOpenOnUpgrade({ kind, date }: Pick<AttentionItem, 'kind' | 'date'>, today: string): boolean {
  return date >= addDays(today, kind === 'unsafe' ? -UNSAFE_DAYS_OPEN : -1);
}
