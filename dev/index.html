<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shotline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A new page is slow to start these, so it does that while the app downloads.
      indexedDB.databases();
      for (const weight of ['Regular', 'SemiBold', 'Bold']) {
        document.fonts.load(`1em Inter-${weight}`);
      }
      new Date().toLocaleString();
    </script>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
