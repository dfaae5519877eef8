<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Monitor · Clinical Sample Collection</title>
    <link rel="stylesheet" href="/monitor/files/style.css" />
    <script type="module" src="/monitor/files/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>These pages need JavaScript.</noscript>
  </body>
</html>
