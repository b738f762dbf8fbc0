/** Options for an `{items, nextCursor}` endpoint. `fetchPage(cursor)` gets null for the first page. */
export const buildPagedQueryOptions = ({ fetchPage, ...options }) => ({
  queryFn: ({ pageParam }) => fetchPage(pageParam),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
  ...options,
});

/** Returns the items of all pages. An item that moved between pages while they loaded appears once. */
export const flattenPages = data => [
  ...new Map(data.pages.flatMap(page => page.items).map(item => [item.id, item])).values(),
];

/** Returns paged `data` with `record` saved to its first page or, if `isDeleted`, removed. */
export const mergeIntoPages = (data, record) => ({
  ...data,
  pages: data.pages.map((page, pageIndex) => {
    const items = page.items.filter(item => item.id !== record.id);
    return { ...page, items: pageIndex === 0 && !record.isDeleted ? [record, ...items] : items };
  }),
});

export const EMPTY_PAGES = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };
