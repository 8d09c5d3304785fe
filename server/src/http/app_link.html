<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>BackBy</title>
    <style>
      body {
        margin: 0;
        padding: 48px 20px;
        background: #f7f8fa;
        color: #0f172a;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      main {
        max-width: 340px;
        margin: auto;
        padding: 24px;
        border-radius: 20px;
        background: #fff;
      }
      h1 {
        margin: 0;
        font-size: 22px;
      }
      a {
        display: block;
        margin: 20px 0;
        padding: 12px;
        border-radius: 14px;
        background: #2563eb;
        color: #fff;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      p {
        margin: 0;
        color: #475569;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>{heading}</h1>
      <a href="{app_url}">Open BackBy</a>
      <p>{help}</p>
    </main>
  </body>
</html>
