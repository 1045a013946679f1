<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f5f5f5" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#121316" />
    <title>Tsukimekuri 月めくり</title>
    <style>
      html {
        background: #f5f5f5;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #121316;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Tsukimekuri needs JavaScript.</p>
      <p lang="ja">月めくりを使うには JavaScript を有効にしてください。</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
