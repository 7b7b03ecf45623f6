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
      .block {
        display: flex;
        flex-direction: column;
        padding: 0;
        border: 0;
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        text-align: start;
        cursor: pointer;
        contain: strict;
      }
      .block:active {
        opacity: 0.6;
      }
      .block > span {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        box-sizing: border-box;
        flex: none;
        max-width: 100%;
        overflow: hidden;
        overflow-wrap: anywhere;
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
