<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- resizes-content keeps pinned buttons above a phone browser's keyboard. -->
    <!-- Without viewport-fit=cover, iOS reports no room for its home bar. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icons/apple-touch-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Turns while the app's first file downloads. WebKit would keep a turning `:empty::before` for good. */
      #spinner {
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid #dfd6ee;
        border-top-color: #5f30aa;
        border-radius: 50%;
        animation: turn 1s linear infinite;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"><div id="spinner"></div></div>
  </body>
</html>
