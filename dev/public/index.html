<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="dark" />
        <link rel="icon" href="data:," />
        <title>Cartwheel</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                overflow: hidden;
                background: #061c22;
            }

            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <main id="root"></main>
    </body>
</html>
