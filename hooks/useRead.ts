import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import type { Call, ResponseOf } from '@/domain/call';
import { selectOwner } from '@/store/selectors';
import { urlOf, type CallInput, type Failure } from '@/store/server/http';
import { reads } from '@/store/server/reads';
import { readCache, type Cached, type Owner } from '@/store/storage/cache';

import { useAppSelector } from './useStore';

export interface ReadOptions {
  /** Keeps the answer on the phone for offline use: under its URL, or under a name when the URL holds the time. */
  cache?: true | string;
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
  const cacheKey = (url && (options.cache === true ? url : options.cache)) ?? undefined;
  const query = reads.useReadQuery(url ? { owner, url, cacheKey, topics: call.topics ?? [] } : skipToken, {
    pollingInterval: options.everyMs,
  });

  const [earlier, setEarlier] = useState<{
    owner: Owner;
    cacheKey: string;
    cached: Cached<unknown>;
    fromPhone: boolean;
  }>();
  if (owner && cacheKey && query.currentData && query.currentData !== earlier?.cached) {
    setEarlier({ owner, cacheKey, cached: query.currentData, fromPhone: false });
  }
  useEffect(() => {
    if (!owner || !cacheKey) return;
    let wanted = true;
    void readCache(owner, cacheKey).then(
      (cached) => wanted && cached && setEarlier({ owner, cacheKey, cached, fromPhone: true }),
    );
    return () => {
      wanted = false;
    };
  }, [owner, cacheKey]);

  const failure = query.error as Failure | undefined;
  const fallback = earlier && earlier.owner === owner && earlier.cacheKey === cacheKey ? earlier : undefined;
  // What the server now refuses or no longer has must not live on in a stored copy.
  const withdrawn = failure?.status === 403 || failure?.status === 404;
  const answer = withdrawn ? undefined : (query.currentData ?? fallback?.cached);
  return {
    data: answer?.data as ResponseOf<C> | undefined,
    asOf: answer?.asOf,
    outdated: answer !== undefined && (failure !== undefined || (!query.currentData && fallback?.fromPhone === true)),
    failure,
    reload: () => void (url && query.refetch()),
  };
}
