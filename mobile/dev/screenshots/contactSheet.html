<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Contact sheet</title>
    <style>
      body {
        margin: 0;
        font: 600 15px sans-serif;
      }
      main {
        display: inline-grid;
        grid-template-columns: repeat(5, auto);
        padding: 8px;
        background: light-dark(#dedbe8, #34313f);
      }
      figure {
        width: min-content;
        margin: 8px;
      }
      figcaption {
        height: 24px;
        contain: inline-size;
        overflow: hidden;
        white-space: nowrap;
      }
      .phone {
        position: relative;
        overflow: hidden;
        border-radius: calc(var(--inset-top) * 0.7);
      }
      img {
        display: block;
        width: var(--width);
      }
      /* The system bars show whether content stays inside the safe area. */
      .status-bar,
      .home-indicator {
        position: absolute;
        color: white;
        mix-blend-mode: difference;
      }
      .status-bar {
        top: 0;
        left: 32px;
        line-height: var(--inset-top);
      }
      .home-indicator {
        inset: auto 33% 8px;
        height: min(5px, var(--inset-bottom));
        border-radius: 3px;
        background: white;
      }
    </style>
  </head>
  <body>
    <main></main>
    <template>
      <figure>
        <figcaption></figcaption>
        <div class="phone">
          <img alt="" />
          <div class="status-bar">9:41</div>
          <div class="home-indicator"></div>
        </div>
      </figure>
    </template>
  </body>
</html>
