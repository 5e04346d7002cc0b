/** Shows a web page in another tab, so that the app keeps its place. */
export function openWebPage(url: string): void {
  window.open(url, '_blank', 'noopener');
}
