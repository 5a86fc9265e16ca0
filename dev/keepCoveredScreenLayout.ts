/**
 * A phone keeps the layout of a screen that another one covers. In a browser the navigator hides it
 * with `display: none`, so its list would lose its scroll position and render every row.
 */
export function keepCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent =
    'div[style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(style);
}
