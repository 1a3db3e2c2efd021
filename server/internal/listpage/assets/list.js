// Adds local time, search, enlarged photos and live updates. The page is complete without it.
'use strict';

const MIN_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 60000;

const { code, entityTag } = document.body.dataset;
const listUrl = new URL(`../lists/${code}`, location.href).href;
const itemList = document.getElementById('items');

function showLocalTime() {
  const element = document.getElementById('updated-at');
  const updatedAt = new Date(element.dateTime);
  const isThisYear = updatedAt.getFullYear() === new Date().getFullYear();
  element.textContent = updatedAt.toLocaleString(document.documentElement.lang, {
    year: isThisYear ? undefined : 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

function normalizeText(text) {
  return text.normalize('NFKC').trim().toLowerCase();
}

function enableSearch() {
  const input = document.getElementById('search-input');
  if (!input) return;
  const rows = Array.from(itemList.children, (element) => ({
    element,
    name: normalizeText(element.querySelector('.name').textContent),
  }));

  function filterRows() {
    const query = normalizeText(input.value);
    for (const row of rows) row.element.hidden = !row.name.includes(query);
    document.getElementById('no-match').hidden = rows.some((row) => !row.element.hidden);
  }

  // The history entry carries the query across the reload that follows a republish.
  input.value = history.state ? history.state.query : '';
  input.addEventListener('input', () => {
    filterRows();
    history.replaceState({ query: input.value }, '');
  });
  filterRows();
  document.getElementById('search').hidden = false;
}

function enablePhotoDialog() {
  const dialog = document.getElementById('photo-dialog');
  if (!dialog.showModal) return;
  itemList.addEventListener('click', (event) => {
    const link = event.target.closest('a.tile');
    if (!link) return;
    event.preventDefault();
    document.getElementById('photo').src = link.href;
    document.getElementById('photo-caption').replaceChildren(link.nextElementSibling.cloneNode(true));
    dialog.showModal();
  });
  dialog.addEventListener('click', () => dialog.close());
}

async function reloadIfChanged() {
  try {
    const headers = { 'If-None-Match': `"${entityTag}"` };
    const { status } = await fetch(listUrl, { headers, cache: 'no-store' });
    if (status === 200 || status === 404) location.reload();
  } catch (error) {
    console.warn('the list could not be checked; the next connection attempt checks again', error);
  }
}

function watchList(reconnectDelayMs) {
  const socket = new WebSocket(`${listUrl.replace(/^http/, 'ws')}/events`);
  let nextDelayMs = reconnectDelayMs;
  socket.addEventListener('open', () => {
    nextDelayMs = MIN_RECONNECT_DELAY_MS;
    reloadIfChanged();
  });
  socket.addEventListener('message', reloadIfChanged);
  socket.addEventListener('close', () => {
    // The random factor spreads the viewers that one server restart disconnects.
    const delayMs = nextDelayMs * (1 + Math.random());
    setTimeout(() => {
      // A list that was revoked meanwhile refuses the connection, so no event would report it.
      reloadIfChanged();
      watchList(Math.min(nextDelayMs * 2, MAX_RECONNECT_DELAY_MS));
    }, delayMs);
  });
}

showLocalTime();
enableSearch();
enablePhotoDialog();
watchList(MIN_RECONNECT_DELAY_MS);
