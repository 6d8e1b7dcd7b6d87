<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Daily Devotion</title>
    <link rel="icon" href="/icon.svg" />
    <script>
      // A page's first formatter is slow, since Chromium lists its locales. Another thread can do that.
      new Worker('data:text/javascript,new Intl.DateTimeFormat();close()');
    </script>
    <!-- Inlined by the build, so that the script below finds the fonts at once. -->
    <style>
      @import './page.css';
    </style>
    <script>
      document.fonts.forEach(
        face => face.family !== 'Honorific' && face.load(),
      );
    </script>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
