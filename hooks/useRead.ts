import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import type { Call, ResponseOf } from '@/domain/call';
import { urlOf, type CallInput, type Failure } from '@/store/http';
import { reads } from '@/store/reads';
import { selectOwner } from '@/store/selectors';
import { readKept, type Kept, type Owner } from '@/store/storage/kept';

import { useAppSelector } from './useStore';

export interface ReadOptions {
  /** Keeps the answer on the phone for offline use: under its URL, or under a name when the URL holds the time. */
  keep?: true | string;
  everyMs?: number;
}

export interface Read<Data> {
  data: Data | undefined;
  /** When the server gave `data`. */
  asOf: number | undefined;
  /** `data` is an earlier answer, so show its "as of" time. */
  outdated: boolean;
  failure: Failure | undefined;
  reload(): void;
}

/** Reads a call, and again whenever one of its topics changes or the connection returns. Null as input waits. */
export function useRead<C extends Call>(
  call: C,
  input: CallInput<C> | null,
  options: ReadOptions = {},
): Read<ResponseOf<C>> {
  const owner = useAppSelector(selectOwner);
  const url = input && urlOf(call, input);
  const keepAs = (url && (options.keep === true ? url : options.keep)) ?? undefined;
  const query = reads.useReadQuery(url ? { owner, url, keepAs, topics: call.topics ?? [] } : skipToken, {
    pollingInterval: options.everyMs,
  });

  const [earlier, setEarlier] = useState<{ owner: Owner; keepAs: string; kept: Kept<unknown>; fromPhone: boolean }>();
  if (owner && keepAs && query.currentData && query.currentData !== earlier?.kept) {
    setEarlier({ owner, keepAs, kept: query.currentData, fromPhone: false });
  }
  useEffect(() => {
    if (!owner || !keepAs) return;
    let wanted = true;
    void readKept(owner, keepAs).then((kept) => wanted && kept && setEarlier({ owner, keepAs, kept, fromPhone: true }));
    return () => void (wanted = false);
  }, [owner, keepAs]);

  const failure = query.error as Failure | undefined;
  const fallback = earlier && earlier.owner === owner && earlier.keepAs === keepAs ? earlier : undefined;
  // What the server now refuses or no longer has must not live on in a stored copy.
  const withdrawn = failure?.status === 403 || failure?.status === 404;
  const answer = withdrawn ? undefined : (query.currentData ?? fallback?.kept);
  return {
    data: answer?.data as ResponseOf<C> | undefined,
    asOf: answer?.asOf,
    outdated: answer !== undefined && (failure !== undefined || (!query.currentData && fallback?.fromPhone === true)),
    failure,
    reload: () => void (url && query.refetch()),
  };
}
