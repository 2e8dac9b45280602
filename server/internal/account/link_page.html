<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    {{if .Redirect}}<meta http-equiv="refresh" content="0; url={{.URL}}" />{{end}}
    <title>{{.Title}}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f3f4f1; color: #14171a; font: 16px/1.5 Inter, system-ui, sans-serif">
    <div style="max-width: 420px; margin: auto; padding: 32px 24px; border-radius: 20px; background: #ffffff">
      <p style="margin: 0; color: #0a7345; font-weight: 700">Bimmel</p>
      <h1 style="margin: 8px 0; font-size: 24px; line-height: 1.25">{{.Title}}</h1>
      <p style="margin: 0 0 24px">{{.Body}}</p>
      <a href="{{.URL}}" style="display: block; padding: 14px; border-radius: 14px; background: #0a7345; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{.Button}}</a>
      <p style="margin: 24px 0 0; color: #5c636b; font-size: 13px">{{.Note}}</p>
    </div>
  </body>
</html>
