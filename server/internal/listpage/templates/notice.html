<!doctype html>
<html lang="{{.Language}}">
<head>
{{template "head" .}}
</head>
<body>
<header class="header">{{template "brand" .}}</header>
<main class="notice">
  <span class="illustration warning">
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    {{- if .CanRetry -}}
      <circle cx="12" cy="12" r="8.5"/><path d="M12 7v5l3.5 2"/>
    {{- else -}}
      {{template "tagShape"}}<path d="m10.5 10.5 4 4m0-4-4 4"/>
    {{- end -}}
    </svg>
  </span>
  <h1>{{.Title}}</h1>
  <p>{{.Explanation}}</p>
  {{- if .CanRetry}}
  <a class="button" href="?lang={{.Language}}">{{.Text.Retry}}</a>
  {{- end}}
</main>
</body>
</html>
