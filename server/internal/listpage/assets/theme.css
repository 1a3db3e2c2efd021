/* The app's design tokens. Poppins is under the SIL Open Font License: see poppins-license.txt. */
@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url(poppins-400.woff2) format('woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(poppins-600.woff2) format('woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url(poppins-700.woff2) format('woff2');
}

:root {
  --header: #151d4f;
  --on-header: #fff;
  --on-header-muted: #c7cbe0;
  --header-control: rgb(255 255 255 / 12%);
  --primary: #1e2b6b;
  --on-primary: #fff;
  --accent: #f97316;
  --background: #f7f8fc;
  --card: #fff;
  --search-field: #fff;
  --border: #e5e7eb;
  --text: #111827;
  --muted: #5f6776;
  --highlight: #5b46d9;
  --highlight-tint: #f0eeff;
  --warning: #c2410c;
  --warning-tint: #ffedd5;
  --scrim: rgb(11 16 38 / 72%);
  --card-shadow: 0 2px 8px rgb(17 24 39 / 6%);
  /* Centres a 44rem column on wide screens. */
  --gutter: max(16px, calc(50% - 22rem));
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #111737;
    --primary: #b4c0ff;
    --on-primary: #0b1026;
    --background: #0b1026;
    --card: #161c38;
    --search-field: #20274a;
    --border: #2a3257;
    --text: #f3f4f6;
    --muted: #a3abc6;
    --highlight: #c4b5fd;
    --highlight-tint: #272057;
    --warning: #fdba74;
    --warning-tint: #3a2110;
  }
}
