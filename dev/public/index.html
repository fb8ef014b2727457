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
      /* Android draws the scripts that the font lacks in its sans-serif, at the font's weight. */
      :root {
        --system-fonts: 'Noto Sans', 'Noto Sans Tamil', 'Noto Naskh Arabic', sans-serif;
      }
      [style*='GoogleSansFlex_400'] {
        font-family: GoogleSansFlex_400Regular, var(--system-fonts) !important;
        font-weight: 400 !important;
      }
      [style*='GoogleSansFlex_500'] {
        font-family: GoogleSansFlex_500Medium, var(--system-fonts) !important;
        font-weight: 500 !important;
      }
      [style*='GoogleSansFlex_600'] {
        font-family: GoogleSansFlex_600SemiBold, var(--system-fonts) !important;
        font-synthesis: none;
        font-weight: 600 !important;
      }
      /* Android aligns text with the layout, whereas a browser aligns it by its own script. */
      [dir='ltr'] [dir='auto']:not(input, textarea, [class*='textAlign']) {
        text-align: left;
      }
      [dir='rtl'] [dir='auto']:not(input, textarea, [class*='textAlign']) {
        text-align: right;
      }
      [dir='auto'][style*='direction:'] {
        text-align: start !important;
      }
      [dir='rtl'] textarea:placeholder-shown {
        text-align: right;
      }
      /* On Android a multiline input starts at one line and grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Expo's Fast Refresh indicator would cover the first tab. */
      .__expo_fast_refresh {
        display: none !important;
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
