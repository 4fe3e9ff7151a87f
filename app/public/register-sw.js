// Lets the web build start offline, and moves a tablet that is never closed on to each new release.
// Browsers offer service workers only over HTTPS and on localhost.
if ('serviceWorker' in navigator) {
  const MINUTE = 60_000;
  const IDLE_BEFORE_RELOAD = 15 * MINUTE;
  let lastTouchedAt = 0;
  let controller = navigator.serviceWorker.controller;

  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, () => (lastTouchedAt = Date.now()), { capture: true, passive: true });
  }

  // Reloading empties an open form, so it waits until nobody is using the screen.
  const reloadWhenIdle = () => {
    if (Date.now() - lastTouchedAt >= IDLE_BEFORE_RELOAD) location.reload();
    else setTimeout(reloadWhenIdle, MINUTE);
  };

  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (controller) reloadWhenIdle();
    controller = navigator.serviceWorker.controller;
  });

  // A failure means that the server is out of reach, and the next hour tries again.
  const lookForRelease = () =>
    navigator.serviceWorker
      .register('/sw.js')
      .then((registration) => registration?.update())
      .catch(() => {});

  addEventListener('load', lookForRelease);
  setInterval(lookForRelease, 60 * MINUTE);
}
