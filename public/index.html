<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#f8f8fd" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111320" media="(prefers-color-scheme: dark)" />
    <title>Gatehand</title>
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
        overscroll-behavior: none;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0a0b14;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Gatehand needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
