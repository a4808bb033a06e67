<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1f2937" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Class Notes</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f9fafb, #111827);
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#2563eb, #60a5fa);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Class Notes needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
