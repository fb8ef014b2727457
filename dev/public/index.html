<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Android draws its scrollbars over the content, so they take no width. */
      * {
        scrollbar-width: none;
      }
    </style>
    <script>
      window.importSqliteModule = () => import('/vendor/sqlite/index.mjs');
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
