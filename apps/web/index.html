<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Tap pictures or type, and Vireo speaks. Works offline." />
    <!-- A browser's translator would send every word on the page to its vendor. -->
    <meta name="google" content="notranslate" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Vireo</title>
    <script type="module" src="/src/main.ts"></script>
  </head>
  <body translate="no">
    <noscript>Vireo needs JavaScript to speak.</noscript>
    <div id="root"></div>
  </body>
</html>
