import type { z } from 'zod';

import type { Call } from '@/domain/call';
import { MAX_PAGE_SIZE, type Page, type pageQuery } from '@/domain/fields';

import { useRead, type Read } from './useRead';
import { useWithQueued, type MaybePending } from './useWithQueued';

export type ListCall<Item> = Call & { query: typeof pageQuery; response: z.ZodType<Page<Item>> };

/** A resource that fits in one page, kept for offline use, with the writes that wait to be sent. */
export function useSavedList<Item extends { id: string }>(call: ListCall<Item>): Read<MaybePending<Item>[]> {
  const read = useRead<ListCall<unknown>>(call, { query: { limit: MAX_PAGE_SIZE } }, { cache: true }) as Read<
    Page<Item>
  >;
  const items = useWithQueued(call.path, read.data?.items, read.asOf);
  return { ...read, data: read.data || items.length > 0 ? items : undefined };
}
