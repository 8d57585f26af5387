<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Holographic Camera</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #000;
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Holographic Camera.</noscript>
    <div id="root"></div>
  </body>
</html>
