<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=5" />
    <title>PDF viewer</title>
    <style>
      body {
        max-width: 900px;
        margin: 0 auto;
        padding: 0 10px;
      }
      section {
        position: relative;
        margin-bottom: 10px;
        overflow: hidden;
        border-radius: 5px;
        outline: 1px solid rgb(255 255 255 / 15%);
        outline-offset: -1px;
        background: white;
      }
      section::after {
        content: attr(aria-label);
        position: absolute;
        top: 8px;
        right: 8px;
        padding: 3px 8px;
        border-radius: 5px;
        background: rgb(0 0 0 / 60%);
        color: white;
        font: 12px sans-serif;
      }
      canvas {
        display: block;
        width: 100%;
      }
    </style>
  </head>
  <body>
    <script src="viewer.js"></script>
  </body>
</html>
