import type { ReactNode } from 'react';

import { EmptyState } from './ui/States';

/** For a member who sees no sites and may not add one. */
export function NoSitesGiven(): ReactNode {
  return (
    <EmptyState
      icon="map-marker-outline"
      title="No sites yet"
      text="Ask an admin to add a site, or to share one with you."
    />
  );
}
