// The browser's history holds no screens, only a few blank entries for Back to land on. So Back acts as Android's does,
// and Forward has no old form to reopen.

/** Enough for a burst of presses that outruns the return to the last entry. */
const BLANK_ENTRIES = 3;

const takers: (() => void)[] = [];
let position: number = history.state?.position ?? 0;

addEventListener('popstate', ({ state }) => {
  const before = position;
  position = state?.position ?? 0;
  const onBack = takers.at(-1);
  if (!onBack) {
    if (position < before) history.go(-position - 1);
    return;
  }
  // Not a new entry: Chromium's Back skips a page that added one with no tap since the last Back.
  if (position < BLANK_ENTRIES) history.forward();
  if (position < before) onBack();
});

export function takeDeviceBack(onBack: () => void): () => void {
  if (takers.length === 0) while (position < BLANK_ENTRIES) history.pushState({ position: ++position }, '');
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
}
