{{/* URLs are relative, so the pages also work when PUBLIC_URL has a path. */}}
{{define "head" -}}
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="robots" content="noindex, nofollow">
<meta name="format-detection" content="telephone=no">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="#151D4F" media="(prefers-color-scheme: light)">
<meta name="theme-color" content="#111737" media="(prefers-color-scheme: dark)">
<meta property="og:title" content="{{.Title}}">
<meta property="og:site_name" content="Tallybox">
<title>{{.Title}} · Tallybox</title>
<link rel="icon" href="../assets/logo.svg?v={{.AssetVersion}}">
<link rel="stylesheet" href="../assets/theme.css?v={{.AssetVersion}}">
<link rel="stylesheet" href="../assets/page.css?v={{.AssetVersion}}">
{{- end}}

{{define "brand" -}}
<div class="brand">
  <img src="../assets/logo.svg?v={{.AssetVersion}}" width="28" height="28" alt="">
  <span>Tallybox</span>
  <a class="language" href="?lang={{.Text.OtherLanguage}}" lang="{{.Text.OtherLanguage}}">{{.Text.OtherLanguageName}}</a>
</div>
{{- end}}

{{define "tagShape"}}<path d="M3.5 4.5v7l9 9 8-8-9-9h-7z"/><circle cx="8" cy="8" r="1.25"/>{{end}}
{{define "searchShape"}}<circle cx="10.5" cy="10.5" r="6.5"/><path d="m15.5 15.5 5 5"/>{{end}}
