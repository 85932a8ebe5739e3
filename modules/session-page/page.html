<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Game screen</title>
        <style>
            body {
                margin: 0;
                overflow: hidden;
                background: #030a0c;
            }

            canvas {
                position: fixed;
                inset: 0;
                margin: auto;
                image-rendering: pixelated;
            }
        </style>
    </head>
    <body>
        <canvas id="picture" hidden></canvas>
        <canvas id="grid" hidden></canvas>
        <script></script>
    </body>
</html>
