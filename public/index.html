<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A drag across the chart must not reload the page or go back. */
        overscroll-behavior: none;
      }
      html {
        /* Shows until the app starts, and must not dazzle at night. */
        background: #000;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
