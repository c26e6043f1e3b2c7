<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Cetus</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #05070a;
      }
      body {
        display: grid;
        place-items: center;
      }
      #root {
        display: flex;
        width: 100vw;
        height: 100vh;
        overflow: hidden;
        background: #0c1015;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 24px;
        outline: 1px solid #2a313b;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script>
      const BUNDLE_URL = '/dev/index.tsx.bundle?platform=web&dev=true';
      const MAX_PHONE_WIDTH = 500;

      // The app measures the window, so a desktop window shows it in a phone-sized frame.
      if (window.innerWidth > MAX_PHONE_WIDTH) {
        const frame = document.createElement('iframe');
        frame.title = 'Cetus';
        frame.src = window.location.href;
        document.getElementById('root').replaceWith(frame);
      } else {
        const script = document.createElement('script');
        script.src = BUNDLE_URL;
        document.body.append(script);
      }
    </script>
  </body>
</html>
