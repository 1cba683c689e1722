/** A ref that leads the keyboard to a sheet as it opens, and back to what opened it as it closes. */
export function takeFocus(element: HTMLElement | null): (() => void) | undefined {
  if (!element) return undefined;
  const opener = document.activeElement;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
  return () => void (opener instanceof HTMLButtonElement && opener.focus({ preventScroll: true }));
}
