<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Daily Devotion</title>
    <link rel="icon" href="/icon.svg" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Sora-Regular.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Sora-Medium.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Sora-SemiBold.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/AmiriQuran-Regular.ttf" />
    <script>
      // The first formatter is slow, since it loads the zone data. Make it while the app downloads.
      setTimeout(() => new Intl.DateTimeFormat());
    </script>
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
