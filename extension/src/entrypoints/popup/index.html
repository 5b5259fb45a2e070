<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <title>Panokeep</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
