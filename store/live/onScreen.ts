type ShownDevices = () => Iterable<{ id: string }>;

const views = new Set<ShownDevices>();

/** Adds a view that shows the values of devices. Returns the way to remove it. */
export function addValueView(shownDevices: ShownDevices): () => void {
  views.add(shownDevices);
  return () => void views.delete(shownDevices);
}

export function deviceIdsOnScreen(): string[] {
  return [...views].flatMap((shownDevices) => Array.from(shownDevices(), ({ id }) => id));
}
