import { AccessibilityInfo, type View } from 'react-native';

/** A ref that leads the screen reader to a sheet as it opens. */
export function takeFocus(view: View | null): (() => void) | undefined {
  if (!view) return undefined;
  const frame = requestAnimationFrame(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'));
  return () => cancelAnimationFrame(frame);
}
