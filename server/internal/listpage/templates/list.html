<!doctype html>
<html lang="{{.Language}}">
<head>
{{template "head" .}}
<meta property="og:description" content="{{.ItemCountText}}">
<script src="../assets/list.js?v={{.AssetVersion}}" defer></script>
</head>
<body data-code="{{.Code}}" data-entity-tag="{{.EntityTag}}">
<svg class="sprite" aria-hidden="true"><symbol id="tag" viewBox="0 0 24 24">{{template "tagShape"}}</symbol></svg>

<header class="header">
  {{template "brand" .}}
  <h1 dir="auto">{{.Title}}</h1>
  <p class="summary">
    <span>{{.ItemCountText}}{{with .Currency}} · {{.}}{{end}}</span>
    <span>{{.Text.Updated}} <time id="updated-at" datetime="{{.UpdatedAt}}">{{.UpdatedAtText}}</time></span>
  </p>
</header>
{{- if .IsSearchable}}
<div class="search" id="search" role="search" hidden>
  <label>
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">{{template "searchShape"}}</svg>
    <input id="search-input" type="search" placeholder="{{.Text.Search}}" aria-label="{{.Text.Search}}" autocomplete="off" enterkeyhint="search">
  </label>
</div>
{{- end}}

<main>
  <ul class="items" id="items">
  {{- range .Items}}
    <li>
      {{- if .PhotoKey -}}
      <a class="tile" href="../lists/{{$.Code}}/media/{{.PhotoKey}}"><img loading="lazy" src="../lists/{{$.Code}}/media/{{.PhotoKey}}" alt="{{.Name}}"></a>
      {{- else if $.HasPhotos -}}
      <span class="tile"><svg class="icon" aria-hidden="true"><use href="#tag"/></svg></span>
      {{- end -}}
      <div class="details"><span class="name" dir="auto">{{.Name}}</span> <span class="price">{{.Price}}</span></div></li>
  {{- end}}
  </ul>
  <section class="notice" id="no-match" role="status" hidden>
    <span class="illustration"><svg class="icon" viewBox="0 0 24 24" aria-hidden="true">{{template "searchShape"}}</svg></span>
    <h2>{{.Text.NoMatchTitle}}</h2>
    <p>{{.Text.NoMatchExplanation}}</p>
  </section>
</main>

<footer class="footer">
  <p class="code">{{.Text.ListCode}} <b>{{.Code}}</b></p>
  <a class="button" href="tallybox://list/{{.Code}}">{{.Text.OpenInApp}}</a>
</footer>

<dialog class="photo-dialog" id="photo-dialog" aria-labelledby="photo-caption">
  <img id="photo" alt="">
  <div id="photo-caption"></div>
  <button class="button" type="button">{{.Text.Close}}</button>
</dialog>
</body>
</html>
