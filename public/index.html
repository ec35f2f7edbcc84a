<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>سُلَّم</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        background: #0369a1;
        color: #ffffff;
        font:
          16px/1.6 system-ui,
          sans-serif;
      }
      #splash b {
        margin-top: 16px;
        font-size: 36px;
      }
      #splash h1 {
        margin: 16px 24px 0;
        font-size: 22px;
        text-align: center;
      }
      #splash small {
        margin-top: 16px;
        font-size: 15px;
      }
      #splash strong {
        font-size: 28px;
        line-height: 1.3;
      }
      #root:not(:empty) + #splash {
        display: none;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <svg aria-hidden="true" width="72" height="72" viewBox="2 2 20 20">
        <path
          fill="currentColor"
          d="M3 22a1 1 0 0 1-1-1v-4.6a1 1 0 0 1 1-1h5.7V9.7a1 1 0 0 1 1-1h5.6V3a1 1 0 0 1 1-1H21a1 1 0 0 1 1 1v18a1 1 0 0 1-1 1z"
        />
      </svg>
      <b lang="ar">سُلَّم</b>
      <span lang="en">Sullam</span>
      <noscript>
        <p lang="ar" dir="rtl">فعّل JavaScript لفتح التطبيق.</p>
        <p lang="en">Turn on JavaScript to open the app.</p>
      </noscript>
    </div>
    <script src="/launch.js"></script>
  </body>
</html>
