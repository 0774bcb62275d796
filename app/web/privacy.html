<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#5558F0" />
    <title>Privasi · Privacy</title>
    <link rel="icon" href="/icon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./privacy.tsx"></script>
  </body>
</html>
