<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Amikina account</title>
    <link rel="icon" href="./src/common/logo.svg" />
    <link rel="stylesheet" href="./src/styles/theme.css" />
    <link rel="stylesheet" href="./src/styles/controls.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./src/deletion/main.jsx"></script>
  </body>
</html>
