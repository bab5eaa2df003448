import {type InfiniteData, useInfiniteQuery} from '@tanstack/react-query';
import type {Page} from '../../domain/replies';
import type {TopicKey} from '../services/cache/topics';

const allItems = <Item>({pages}: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(page => page.items);

/** A long list, fetched a page at a time. Its `data` is the items so far. */
export const usePages = <Item>(
  queryKey: TopicKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
  options?: {enabled?: boolean; refetchInterval?: number},
) =>
  useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next,
    select: allItems,
  });
