<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%NAME%</title>
    <meta name="description" content="%DESCRIPTION%" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f8f5f2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f1117" media="(prefers-color-scheme: dark)" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="%NAME%" />
    <meta name="format-detection" content="telephone=no" />
    <script>
      // The page is served for every route, under any path, so it works out its own folder: the
      // address without its route. Every other URL is relative to that.
      {
        const route = new RegExp('^(.*/)(?:%ROUTES%|index\\.html|)$');
        const base = document.head.appendChild(document.createElement('base'));
        const folder = route.exec(location.pathname)?.[1] ?? `${location.pathname}/`;

        const loadFrom = (path) => {
          base.href = location.origin + path;
          // In Safari the app doesn't wait for its fonts, and would start without titles or icons.
          for (const href of '%FONTS%'.split(',')) {
            const preload = { rel: 'preload', as: 'font', crossOrigin: '', href };
            document.head.append(Object.assign(document.createElement('link'), preload));
          }
          const script = document.createElement('script');
          script.src = '%BUNDLE%';
          // A host may also serve the page for an address that is no route.
          script.onerror = () => {
            if (path === '/') document.getElementById('failed').hidden = false;
            else loadFrom(path.replace(/[^/]*\/$/, ''));
          };
          document.body.append(script);
        };

        base.href = location.origin + folder;
        addEventListener('DOMContentLoaded', () => loadFrom(folder));
      }
    </script>
    <link rel="manifest" href="manifest.json" />
    <link rel="icon" href="favicon.ico" />
    <link rel="apple-touch-icon" href="icons/apple-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f8f5f2;
        /* No pull to refresh, which would lose a form, and no zoom on a double tap. */
        overscroll-behavior-y: none;
        touch-action: manipulation;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f1117;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      body > p,
      noscript > p {
        margin: 20px;
        font-family: system-ui, sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript><p>%NAME% needs JavaScript.</p></noscript>
    <p id="failed" hidden>%NAME% didn't load. Check your connection, then reload.</p>
    <div id="root"></div>
  </body>
</html>
