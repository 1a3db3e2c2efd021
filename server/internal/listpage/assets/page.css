* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
.sprite {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
html {
  -webkit-text-size-adjust: 100%;
  scroll-padding: 5rem 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 400 0.9375rem/1.45 Poppins, 'PingFang SC', 'Noto Sans CJK SC', 'Microsoft YaHei', system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}
main {
  flex: 1;
  padding: 12px var(--gutter) 16px;
}
h1 {
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.3;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
a:active,
button:active {
  opacity: 0.7;
}
.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 18px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.header {
  padding: calc(8px + env(safe-area-inset-top)) var(--gutter) 8px;
  background: var(--header);
  color: var(--on-header);
}
.header h1 {
  margin-top: 6px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 600;
}
.language {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  margin-left: auto;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--header-control);
  color: inherit;
  font-size: 0.8125rem;
  text-decoration: none;
}
.summary {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  margin: 4px 0 6px;
  color: var(--on-header-muted);
  font-size: 0.8125rem;
}

.search {
  position: sticky;
  top: 0;
  z-index: 1;
  margin-top: -12px;
  padding: 12px var(--gutter);
  background: var(--header);
}
.search label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--search-field);
  color: var(--muted);
}
.search label:focus-within {
  outline: 2px solid var(--accent);
}
.search input {
  width: 100%;
  min-height: 44px;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  font: inherit;
  text-overflow: ellipsis;
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
}
.search input::placeholder {
  color: var(--muted);
  opacity: 1;
}

.items {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 0;
  list-style: none;
}
.items li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 64px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--highlight-tint);
  color: var(--highlight);
}
.tile img {
  width: 64px;
  height: 64px;
  object-fit: cover;
  color: transparent;
}
.tile .icon {
  width: 28px;
  height: 28px;
}
.details {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  min-width: 0;
  padding: 4px 6px 4px 0;
}
.details:first-child {
  padding-left: 6px;
}
.name {
  flex: 1 1 6rem;
  font-weight: 600;
}
.price {
  color: var(--primary);
  font-size: 1.125rem;
  font-weight: 700;
}

.footer {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
  padding: 10px var(--gutter) calc(10px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--card);
}
.code {
  color: var(--muted);
  font-size: 0.75rem;
}
.code b {
  display: block;
  color: var(--primary);
  font-size: 1rem;
  letter-spacing: 0.06em;
  -webkit-user-select: all;
  user-select: all;
}
@media (max-height: 30em) {
  .footer {
    position: static;
  }
}

.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 48px 24px 96px;
  text-align: center;
}
.notice p {
  max-width: 19rem;
  text-wrap: balance;
  color: var(--muted);
}
.notice .button {
  min-width: 10rem;
  margin-top: 16px;
}
.illustration {
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin-bottom: 16px;
  border-radius: 28px;
  background: var(--highlight-tint);
  color: var(--highlight);
}
.illustration.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.illustration .icon {
  width: 52px;
  height: 52px;
  stroke-width: 1.1;
}

.photo-dialog {
  width: min(100% - 32px, 28rem);
  max-width: none;
  margin: auto;
  padding: 12px;
  border: 0;
  border-radius: 28px;
  background: var(--card);
  color: inherit;
}
.photo-dialog:not([open]) {
  display: none;
}
.photo-dialog::backdrop {
  background: var(--scrim);
}
.photo-dialog img {
  display: block;
  width: 100%;
  max-height: 60vh;
  border-radius: 16px;
  object-fit: contain;
}
.photo-dialog .details {
  padding: 12px 6px;
}
.photo-dialog .button {
  width: 100%;
  border-radius: 16px;
}
