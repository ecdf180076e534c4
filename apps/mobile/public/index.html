<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f7f8fc;
        color: #2743d3;
      }
      #root {
        display: flex;
      }
      /* Shown while the scripts load. */
      #root:empty::before {
        content: 'Cahier de maths';
        margin: auto;
        font: 700 22px system-ui, sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #10142a;
          color: #93a6ff;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Active JavaScript pour utiliser Cahier de maths.</noscript>
    <div id="root"></div>
  </body>
</html>
