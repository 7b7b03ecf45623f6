<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#fffbff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-square.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* The phones' splash screen. The app covers it. */
        background: #fffbff url('/icon-192.png') center / 96px no-repeat;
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
          background-color: #121212;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Weekly Timetable needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
