<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#181c23" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f6f7f9, #0f1115);
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* A field of notes grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /*
       * The navigator takes a covered screen out of the layout. Its list would then measure each row
       * as zero high and draw thousands of them, so the screen keeps its size and is only hidden.
       * So is a tab behind another, which would otherwise be painted and take the keyboard's focus.
       */
      [aria-hidden='true'][style*='display: none'],
      [style*='z-index: -1'] > [aria-hidden='true'] {
        display: flex !important;
        visibility: hidden;
      }
      @media (prefers-reduced-motion) {
        * {
          animation-duration: 0s !important;
          transition-duration: 0s !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
