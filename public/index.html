<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F3F0EA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191715" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Picot</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f3f0ea;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8886 transparent;
      }
      ::selection {
        background: #ea6a2a55;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        background: inherit;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #191715;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Picot needs JavaScript to run.</noscript>
    <div id="root"></div>
    <div id="splash">
      <svg role="img" aria-label="Picot is loading" width="108" height="108" viewBox="0 0 100 100">
        <radialGradient id="shade" cx="38%" cy="32%" r="75%">
          <stop offset="0" stop-color="#fff" stop-opacity=".35" />
          <stop offset=".45" stop-color="#fff" stop-opacity="0" />
          <stop offset=".55" stop-opacity="0" />
          <stop offset="1" stop-opacity=".38" />
        </radialGradient>
        <defs>
          <g id="bead">
            <circle r="22" />
            <circle r="22" fill="url(#shade)" />
            <ellipse rx="6.5" ry="3.6" fill="#fff" fill-opacity=".7" transform="translate(-7 -11) rotate(-30)" />
          </g>
        </defs>
        <use href="#bead" x="50" y="30" fill="#EA6A2A" />
        <use href="#bead" x="27" y="70" fill="#1F7F7C" />
        <use href="#bead" x="73" y="70" fill="#DDA32F" />
      </svg>
    </div>
  </body>
</html>
