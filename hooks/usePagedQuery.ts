import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Data extends Page> {
  /** The generated client's key for the operation, without a cursor. */
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Data>;
  enabled?: boolean;
  /** Shows the previous key's items while a changed key loads, as a search does. */
  keepsPreviousData?: boolean;
  skipsPersistence?: boolean;
}

interface PagedQuery<Data extends Page> {
  /** `query.data` is the first page with the items of every loaded page. */
  query: UseInfiniteQueryResult<Data>;
  loadNextPage: () => void;
}

function mergePages<Data extends Page>({ pages }: { pages: Data[] }): Data {
  return pages.reduce((mergedPage, page) => ({
    ...mergedPage,
    items: [...mergedPage.items, ...page.items],
  }));
}

/** Loads a list that the API pages with `cursor` and `nextCursor`. */
export function usePagedQuery<Data extends Page>(
  options: PagedQueryOptions<Data>,
): PagedQuery<Data> {
  const query = useInfiniteQuery({
    queryKey: [...options.queryKey, 'pages'],
    queryFn: ({ pageParam, signal }) => options.fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage: Data) => lastPage.nextCursor,
    select: mergePages<Data>,
    enabled: options.enabled,
    meta: { skipsPersistence: options.skipsPersistence },
    placeholderData: options.keepsPreviousData ? (previousData) => previousData : undefined,
  });

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { query, loadNextPage };
}
