<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Roust</title>
    <link rel="icon" href="./icon.svg" />
  </head>
  <body>
    <main id="screen">
      <div id="app"></div>
      <div id="system"></div>
    </main>
    <aside id="panel" aria-label="Dev phone"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
