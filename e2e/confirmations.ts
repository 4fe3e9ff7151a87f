import type { Page } from '@playwright/test';

/** What a person watching the tablet would say had been recorded. */
export interface Confirmed {
  /** Extra readings and corrections too. A No reading has no value. */
  checks: { unitName: string; valueC: number | null; staffName: string; correctiveAction: string | null }[];
  cleaning: { taskName: string; doneBy: string }[];
  reasons: { taskName: string; staffName: string; reason: string }[];
  undone: number;
  visits: { name: string; checkedOut: boolean }[];
  crashed: boolean;
}

/** Runs in the page, and reads only what is on screen: the form at each Save, and the words that follow it. */
function watchScreen(): Confirmed {
  const form = { valueC: null as number | null, staffName: '', correctiveAction: null as string | null };
  const confirmed: Confirmed = { checks: [], cleaning: [], reasons: [], undone: 0, visits: [], crashed: false };
  let reason = '';
  const labelled = (label: string) => document.querySelector<HTMLInputElement>(`[aria-label="${label}"]`);
  const heard = new WeakSet<Element>();

  function readForm({ target }: Event): void {
    const tapped = (target as Element).closest('button')?.ariaLabel ?? '';
    const isNoReading = /^(Defrosting|Not in use|Out of order)$/.test(tapped);
    const isWholeAction = /food.*told the manager$/i.test(tapped);
    const meant = /^Yes, use (.+)/.exec(tapped)?.[1];
    if (!/^(Save|Change action|Mark done)$/.test(tapped) && !isNoReading && !isWholeAction && !meant) return;
    const figure = meant ?? (labelled('Reading') ?? document.querySelector('[data-testid=pending-value]'))?.textContent;
    form.valueC = figure && /\d/.test(figure) ? parseFloat(figure.replace('−', '-')) + 0 : null;
    form.staffName = labelled('Staff name')?.value ?? form.staffName;
    const typedAction = meant ? null : (labelled('Corrective action')?.value ?? null);
    form.correctiveAction = isWholeAction ? [typedAction, tapped].filter(Boolean).join('. ') : typedAction;
    reason = labelled('Reason')?.value ?? reason;
  }

  function readMessages(): void {
    if (labelled('Back to the start')) confirmed.crashed = true;
    for (const message of document.querySelectorAll('[role=status], [role=alert]')) {
      const said = (words: RegExp) => words.exec(message.textContent)?.[1];
      const left = confirmed.visits.find(({ name }) => name === said(/^(Guest \d+).*Checked out$/));
      if (left) left.checkedOut = true;
      if (heard.has(message)) continue;
      heard.add(message);
      const unitName = said(/^Saved: (.+)/);
      const taskName = said(/^(.+) marked done$/);
      const undone = said(/^(.+) undone$/);
      const notDone = said(/^Reason saved: (.+)/);
      const name = said(/^You are signed in(Guest \d+)/);
      if (unitName) confirmed.checks.push({ unitName, ...form });
      if (taskName) confirmed.cleaning.push({ taskName, doneBy: form.staffName });
      if (undone) confirmed.cleaning = confirmed.cleaning.filter((task) => task.taskName !== undone);
      if (undone) confirmed.undone++;
      if (notDone) confirmed.reasons.push({ taskName: notDone, staffName: form.staffName, reason });
      if (name) confirmed.visits.push({ name, checkedOut: false });
    }
    for (const visit of confirmed.visits) if (labelled(`Check out ${visit.name}`)) visit.checkedOut = false;
  }

  document.addEventListener('click', readForm, true);
  new MutationObserver(readMessages).observe(document.body, { subtree: true, childList: true });
  return confirmed;
}

export async function watchConfirmations(tablet: Page): Promise<() => Promise<Confirmed>> {
  const confirmed = await tablet.evaluateHandle(watchScreen);
  return () => confirmed.jsonValue();
}
