<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Fairtime</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root input {
        outline: none;
      }

      /* In a wide window the body is the phone. Its transform keeps modals inside it. */
      @media (min-width: 760px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: #cfd6de;
        }
        body {
          width: 390px;
          height: min(844px, 96vh);
          border-radius: 36px;
          transform: translateX(-170px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
