<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Crumbcoat</title>
    <link rel="icon" href="./mark.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="panel"></div>
    <div id="splash">
      <img src="./mark.svg" alt="Crumbcoat is starting" width="96" height="96" />
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
