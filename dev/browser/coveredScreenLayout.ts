/**
 * A phone keeps the layout of a covered screen. In a browser, the navigator sets `display: none`,
 * so a list there measures every row as 0 high and mounts all of them.
 */
export function keepCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
