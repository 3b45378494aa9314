<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        touch-action: none;
        background: #12101a;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      input:focus {
        outline: none;
      }
      /* A native view changes its opacity without a redraw; a browser needs a layer for that. */
      [data-testid^='light-'] {
        will-change: opacity;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
