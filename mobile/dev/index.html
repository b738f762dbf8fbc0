<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Topset</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: light-dark(#dedbe8, #25232d);
      }
      iframe {
        width: 390px;
        height: min(844px, 100dvh - 48px);
        border: 0;
        border-radius: 20px;
        box-shadow:
          0 0 0 8px #050507,
          0 24px 64px #0006;
      }
    </style>
  </head>
  <body>
    <!-- The iframe gives modals and window dimensions the size of a phone. -->
    <iframe title="Topset"></iframe>
    <script>
      const appUrl = `app.html${location.search}`;
      const isPhoneSized = matchMedia('(max-width: 500px)').matches;
      if (isPhoneSized) {
        location.replace(appUrl);
      } else {
        document.querySelector('iframe').src = appUrl;
      }
    </script>
  </body>
</html>
