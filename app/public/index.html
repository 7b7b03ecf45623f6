<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fffbff;
      }
      #root {
        display: flex;
      }
      /* Korean wraps between words, unless one word is wider than the line. */
      :root :lang(ko) {
        word-break: keep-all;
        overflow-wrap: anywhere;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Weekly Timetable needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
