import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';

import { useApi } from '@/api/AccountContext';
import type { ApiClient } from '@/api/client';
import { readData } from '@/api/readData';
import type { GetParameters, GetPath, ResponseBody } from '@/api/operations';
import { MINUTE_MS } from '@/utils/time';

const UNPERSISTED_GC_TIME_MS = 5 * MINUTE_MS;

interface ApiQueryOptions {
  /** Stores the result on the phone, so that it shows offline and at once after a cold start. */
  isPersisted?: boolean;
  /** Shows the previous result while changed parameters load, as a search does. */
  keepsPreviousData?: boolean;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

type PagedPath = {
  [Path in GetPath]: ResponseBody<'get', Path> extends Page<unknown> ? Path : never;
}[GetPath];

type PageItem<Path extends PagedPath> =
  ResponseBody<'get', Path> extends Page<infer Item> ? Item : never;

function sendGetRequest<Data>(api: ApiClient, path: GetPath, params: object): Promise<Data> {
  // The callers' signatures tie path, params and Data together, which a union of paths cannot express.
  const get = api.GET as (path: GetPath, init: { params: object }) => Promise<{ data?: Data }>;
  return readData(get(path, { params }));
}

function convertOptions({ isPersisted = false, keepsPreviousData, ...options }: ApiQueryOptions) {
  return {
    ...options,
    meta: { isPersisted },
    gcTime: isPersisted ? Infinity : UNPERSISTED_GC_TIME_MS,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

/** Describes a GET operation for useQuery, useQueries or a QueryClient. Its key is `[path, parameters]`. */
export function createQueryOptions<Path extends GetPath>(
  api: ApiClient,
  path: Path,
  parameters: GetParameters<Path>,
  options: ApiQueryOptions = {},
) {
  return {
    ...convertOptions(options),
    queryKey: [path, parameters] as const,
    queryFn: () => sendGetRequest<ResponseBody<'get', Path>>(api, path, parameters),
  };
}

export function useApiQuery<Path extends GetPath>(
  path: Path,
  parameters: GetParameters<Path>,
  options?: ApiQueryOptions,
) {
  return useQuery<ResponseBody<'get', Path>>(
    createQueryOptions(useApi(), path, parameters, options),
  );
}

const flattenPages = <Item>(data: InfiniteData<Page<Item>>) =>
  data.pages.flatMap((page) => page.items);

/** Reads a list with cursor pagination. `data` holds the items of all loaded pages. */
export function usePagedQuery<Path extends PagedPath>(
  path: Path,
  parameters: GetParameters<Path>,
  options: ApiQueryOptions = {},
) {
  const api = useApi();
  const { query } = parameters as { query?: object };
  return useInfiniteQuery({
    ...convertOptions(options),
    queryKey: [path, parameters, 'pages'],
    queryFn: ({ pageParam }) =>
      sendGetRequest<Page<PageItem<Path>>>(api, path, {
        ...parameters,
        query: { ...query, cursor: pageParam },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}
