<!doctype html>
<html lang="en-SG">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Book a parcel delivery in Singapore and track it live." />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <title>Hantar</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash, shown until the bundle has loaded. */
      #root:empty {
        background: #d62828 url('/icon.svg') center / 108px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Hantar needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
