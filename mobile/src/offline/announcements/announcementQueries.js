export const ANNOUNCEMENT_LIST_KEY = ['announcements'];

/** Applies `changes` to one item of a paged query, keeping its position. */
export const updatePagedItem = (queryClient, queryKey, changes) =>
  queryClient.setQueryData(
    queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.map(item => (item.id === changes.id ? { ...item, ...changes } : item)),
        })),
      },
  );
