<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lapwing</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/any-192.png" />
    <link rel="stylesheet" href="/app/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0f172a;
        color: #94a3b8;
      }
      @media (prefers-color-scheme: light) {
        body {
          background: #f1f5f9;
          color: #475569;
        }
      }
      #root {
        display: flex;
      }
      /* Using the app's two main fonts here fetches them beside its script. */
      #splash {
        margin: auto;
        text-align: center;
        font-family: Inter_400Regular, system-ui;
      }
      #splash b {
        font-family: Inter_600SemiBold, system-ui;
        font-size: 20px;
        font-weight: normal;
        line-height: 2;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="splash"><b>Lapwing</b><br />Starting…<noscript> Turn on JavaScript to go on.</noscript></p>
    </div>
  </body>
</html>
