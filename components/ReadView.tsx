import type { ReactNode } from 'react';

import { formatClock } from '@/domain/clockText';
import { useEstateLoaded } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import type { Read } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';

import { Button } from './ui/Button';
import { Screen } from './ui/Screen';
import { EmptyState, Loading } from './ui/States';
import { Text } from './ui/Text';

const MISSING_ICON = 'map-marker-question-outline';
const NOT_STORED = {
  icon: 'cloud-off-outline',
  tone: 'offline',
  title: 'Not available offline',
  text: 'This has not been stored on this device yet. It loads when the connection returns.',
} as const;

/** "As of 07:42", shown only while the data is not live: that of a read, or else the estate. */
export function AsOf({ read }: { read?: Pick<Read<unknown>, 'asOf' | 'outdated'> }): ReactNode {
  const connection = useAppSelector((state) => state.connection);
  const now = useNow();
  const time = read ? read.asOf : connection.asOf;
  if (!time || (connection.status === 'live' && !read?.outdated)) return null;
  return (
    <Text variant="caption" colour="warning">
      As of {formatClock(time, now)}
    </Text>
  );
}

/** The loading, error and offline states of a read, around its content. */
export function ReadView<Data>({ read, children }: { read: Read<Data>; children(data: Data): ReactNode }): ReactNode {
  if (read.data !== undefined) {
    return (
      <>
        <AsOf read={read} />
        {children(read.data)}
      </>
    );
  }
  if (!read.failure) return <Loading />;
  if (read.failure.status === 0) return <EmptyState {...NOT_STORED} />;
  if (read.failure.status === 404)
    return <EmptyState icon={MISSING_ICON} title="Not found" text={read.failure.message} />;
  return (
    <EmptyState icon="alert-circle-outline" tone="warning" title="This could not be loaded" text={read.failure.message}>
      <Button kind="secondary" label="Try again" onPress={read.reload} />
    </EmptyState>
  );
}

/** What to show until the estate has loaded. */
export function EstatePlaceholder(): ReactNode {
  return useAppSelector((state) => state.connection.status) === 'offline' ? (
    <EmptyState {...NOT_STORED} />
  ) : (
    <Loading />
  );
}

/** The screen of an entity that the estate does not hold, or not yet. */
export function MissingScreen({ thing }: { thing: string }): ReactNode {
  return (
    <Screen title={thing}>
      {useEstateLoaded() ? (
        <EmptyState
          icon={MISSING_ICON}
          title={`${thing} not found`}
          text="It has been deleted, or is not shared with you in this organisation."
        />
      ) : (
        <EstatePlaceholder />
      )}
    </Screen>
  );
}
