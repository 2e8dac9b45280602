<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bimmel development inbox</title>
    <style>
      body {
        max-width: 560px;
        margin: auto;
        padding: 16px;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 100%;
        height: 440px;
        border: 0;
        border-radius: 20px;
      }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    {{range .}}
    <article>
      <h2>{{.Subject}}</h2>
      <p>To {{.To}} at {{.ReceivedAt.Format "15:04:05"}}</p>
      <p>
        <a href="{{.PreviewLink}}">Open in the browser preview</a> ·
        <a href="{{.Link}}">Open on a phone</a>
      </p>
      <iframe title="{{.Subject}}" sandbox srcdoc="{{.HTML}}"></iframe>
    </article>
    {{else}}
    <p>
      No mail yet. Ask for a link on the app's sign-in screen, then reload this
      page.
    </p>
    {{end}}
  </body>
</html>
