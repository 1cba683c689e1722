import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { SECOND } from '@/domain/time';

import { serverNow } from './clock';
import { failureOf, send, type Failure } from './http';
import { cacheAnswer, type Cached, type Owner } from '../storage/cache';

export interface ReadRequest {
  /** Part of the cache key, so that one organisation's answers are never shown in another. */
  owner: Owner | null;
  url: string;
  topics: readonly string[];
  cacheKey?: string;
}

const LONGEST_HOLD = 5 * SECOND;

let hold: Promise<void> | undefined;

/** Leaves a weak signal to the alerts and statuses for a moment. Returns the way to let the reads go. */
export function holdReads(): () => void {
  let release = (): void => {};
  hold = new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_HOLD);
    release = () => {
      clearTimeout(timer);
      resolve();
    };
  });
  return release;
}

/** The answers of reads that are not part of the estate. Screens use it through `useRead`. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['topic'],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    read: build.query<Cached<unknown>, ReadRequest>({
      async queryFn({ owner, url, cacheKey }, api) {
        if (owner) await hold;
        try {
          const cached = {
            data: await send(api, { url, headers: { 'X-Org-Id': owner?.orgId }, signal: api.signal }),
            asOf: serverNow(),
          };
          if (owner && cacheKey) void cacheAnswer(owner, cacheKey, cached);
          return { data: cached };
        } catch (error) {
          return { error: failureOf(error) };
        }
      },
      providesTags: (_data, _error, { topics }) => ['topic', ...topics.map((id) => ({ type: 'topic' as const, id }))],
    }),
  }),
});

/** Reloads the open reads of these topics, or all of them. */
export function topicsChanged(topics?: readonly string[]): ReturnType<typeof reads.util.invalidateTags> {
  return reads.util.invalidateTags(topics ? topics.map((id) => ({ type: 'topic' as const, id })) : ['topic']);
}
