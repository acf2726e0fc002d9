<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Pith</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        word-break: keep-all;
        background: #0f1419;
      }
      #root {
        display: flex;
      }
      /* Recycled list cells take focus in their listed order. */
      :has(> [data-list-cell]) {
        reading-flow: source-order;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #8b5cf6;
        outline-offset: -2px;
      }
      [role='dialog']:focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: light) {
        body {
          background: #f6f7fb;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Pith needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
