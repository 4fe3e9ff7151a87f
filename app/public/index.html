<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#111318" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        background: #111318;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      /* The navigator takes a covered screen out of the layout. Its lists would then measure every row as empty,
         draw them all, and start again on its return. Hidden in place, they stay as they are. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* In a browser, a child can take back the touches that its parent gave up, and the toast library's do. */
      #toasts * {
        pointer-events: none;
      }
    </style>
    <script src="/register-sw.js" defer></script>
  </head>
  <body>
    <noscript>Storelog needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
