import { errors, type Page } from '@playwright/test';
import type { Dice } from '../simulation/dice';
import { field, VISITOR } from './actions';
import { pauseAfterTap, tapSpots, type Spot } from './fingers';
import { SCREEN_SIZES } from './reach';
import { resize } from './safeAreas';

/** The tab for each job, and the name of the control that starts it. */
const JOBS = {
  reading: [/^Temperatures/, /^Fridge/],
  cleaning: [/^Cleaning$/, /To do/],
  undo: [/^Cleaning$/, /^Task.*, Done/],
  couldNotDo: [/^Cleaning$/, /To do/],
  signIn: [/^Visitors$/, /^Sign in$/],
  checkOut: [/^Visitors$/, /^Check out/],
};

export type Job = keyof typeof JOBS;

/** Runs in the page: the controls of the screen, or of the dialog that is over it. */
function controlsInFront(): HTMLInputElement[] {
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const front = [...document.querySelectorAll('[aria-modal=true]')].findLast(isShown) ?? document;
  const selector = 'button, input, textarea, [tabindex="0"][aria-label], [aria-label=Reading], [aria-label^=Signature]';
  return [...front.querySelectorAll<HTMLInputElement>(selector)].filter(isShown);
}

/** A gloved person who mostly gets on with a job, seldom waits for the screen, and often taps twice or taps astray. */
export function hurriedHands(tablet: Page, dice: Dice): (job: Job, careful?: boolean) => Promise<boolean> {
  let guests = 0;

  async function burst({ x, y }: Spot): Promise<void> {
    const strayed = () => ({ x: x + dice.between(-8, 8), y: y + dice.between(-8, 8) });
    await tapSpots(
      tablet,
      Array.from({ length: dice.pick([1, 1, 1, 2, 2, 3]) }, strayed),
      dice.pick([20, 60, 150, 400]),
    );
  }

  /** Makes one move, and tells whether it began at the tabs, with no form open. */
  return async function move(job, careful = false) {
    const elements = await tablet.evaluateHandle(controlsInFront);
    const controls = await elements.evaluate((all) =>
      all.map(({ ariaLabel, textContent, value }, index) => ({
        index,
        name: ariaLabel ?? textContent.replace(/^\W/, ''),
        text: (value || textContent).trim(),
      })),
    );
    const named = (name: RegExp) => controls.filter((control) => name.test(control.name));
    const textOf = (name: string) => controls.find((control) => control.name === name)?.text;
    const has = (name: string) => textOf(name) !== undefined;

    async function tap(name: RegExp): Promise<void> {
      const spot = await elements.evaluate(
        (all, index = -1) => {
          if (!all[index]?.isConnected) return null;
          // A sheet that is on its way in or out is not scrolled to.
          const sliding = (all[index].closest('[aria-modal=true]')?.getBoundingClientRect().top ?? 0) > 60;
          if (!sliding) all[index].scrollIntoView({ block: 'nearest' });
          const { x, y, width, height } = all[index].getBoundingClientRect();
          const centre = { x: x + width / 2, y: y + height / 2 };
          return { ...centre, clear: all[index].contains(document.elementFromPoint(centre.x, centre.y)) };
        },
        dice.pick(named(name))?.index,
      );
      if (spot) await (spot.clear || dice.chance(0.3) ? burst(spot) : pauseAfterTap(tablet));
    }

    /** An earlier tap may be closing the form. */
    async function type(texts: Record<string, string>): Promise<void> {
      try {
        for (const [label, text] of Object.entries(texts)) await field(tablet, label).fill(text, { timeout: 1000 });
      } catch (error) {
        if (!(error instanceof errors.TimeoutError)) throw error;
      }
    }

    function stray(): Promise<unknown> {
      const { width, height } = tablet.viewportSize()!;
      return dice.pick([
        () => tap(/./),
        () => tap(/./),
        () => burst({ x: dice.between(10, width - 10), y: dice.between(10, height - 10) }),
        () => tablet.evaluate(() => history.back()),
        () => tablet.context().setOffline(dice.chance(0.5)),
        () => resize(tablet, dice.pick(SCREEN_SIZES)),
      ])();
    }

    function getOn(): Promise<unknown> {
      const [tab, start] = JOBS[job];
      if (has('Discard')) return tap(/^(Keep editing|Discard)$/);
      if (has('Password')) return tap(/^Cancel$/);
      if (has('Previous day')) return tap(/^Back$/);
      if (has('Staff name') && (!textOf('Staff name') || dice.chance(0.1)))
        return type({ 'Staff name': dice.pick(['Priya', 'Tom', '美玲']) });
      if (has('Reading')) {
        const figure = textOf('Reading')!;
        if (/\d{3}|−\d{2}/.test(figure)) return tap(/^Backspace$/);
        return tap(/\d/.test(figure) && dice.chance(0.7) ? /^Save$/ : /^(\d|Minus|Decimal point)$/);
      }
      if (has('Defrosting')) return tap(/^(Defrosting|Not in use|Out of order)$/);
      if (has('Typing mistake') && !textOf('Reason')) return tap(/^Typing mistake$/);
      if (has('Chose the wrong action') && dice.chance(0.5)) return tap(/^Called /);
      if (has('Corrective action')) return tap(textOf('Corrective action') ? /^Save$/ : /^(Closed|Moved|Told) /);
      if (has('No supplies')) return tap(textOf('Reason') ? /^Save$/ : /^(Broken|No supplies)$/);
      if (has('Could not do') && job === 'couldNotDo') return tap(/^Could not do$/);
      if (has('Keep as done')) return tap(job === 'undo' ? /^Undo$/ : /^Keep as done$/);
      if (has('Close')) return tap(has('Mark done') ? /^Mark done$/ : /^Close$/);
      if (textOf('Email') === '') {
        return type({
          Name: `Guest ${++guests}`,
          Company: VISITOR.company,
          Phone: VISITOR.phone,
          Email: VISITOR.email,
        });
      }
      if (has('Visitor type')) return tap(/^Visitor type$/);
      if (has('Auditor')) return tap(/^(Contractor|Supplier|Auditor)$/);
      if (textOf('Card number') === '')
        return type({ 'Card expiry': VISITOR.cardExpiry, 'Card number': VISITOR.cardNumber });
      if (has('Submit')) return tap(/^Signature/).then(() => tap(/^Submit$/));
      if (has('Continue') || has('Done')) return tap(/^(Continue|Done)$/);
      if (has('Undo') && dice.chance(0.25)) return tap(/^Undo$/);
      return tap(named(start).length > 0 ? start : tab);
    }

    const atTabs = has('Cleaning');
    if (!careful) await (dice.chance(0.2) ? stray() : getOn());
    else if (!atTabs) await getOn();
    return atTabs;
  };
}
