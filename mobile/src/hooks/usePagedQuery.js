import { useInfiniteQuery } from '@tanstack/react-query';

import { buildPagedQueryOptions, flattenPages } from '../offline/pagedQueries';

/** An infinite query whose `data` is the items of all loaded pages. See `buildPagedQueryOptions`. */
export const usePagedQuery = options =>
  useInfiniteQuery({ ...buildPagedQueryOptions(options), select: flattenPages });
