<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Amikina moderation</title>
    <link rel="icon" href="./src/common/logo.svg" />
    <link rel="stylesheet" href="./src/styles/theme.css" />
    <link rel="stylesheet" href="./src/styles/controls.css" />
    <link rel="stylesheet" href="./src/styles/workspace.css" />
    <link rel="stylesheet" href="./src/styles/cards.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./src/moderation/main.jsx"></script>
  </body>
</html>
