// One value per query, because Android limits a single stored value to about 2 MB.
const NAME_PREFIX = 'cache/';

/** Options for a query whose data lasts only while it is on screen. */
export const UNCACHED_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

const keepFirstPage = data =>
  data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

export const removePersistedQueries = userStorage => userStorage.removeValuesByPrefix(NAME_PREFIX);

/** Discards a cache that cannot be read, which would otherwise fail every launch and sign-in. */
const readPersistedQueries = async userStorage => {
  try {
    return await userStorage.readValuesByPrefix(NAME_PREFIX);
  } catch {
    await removePersistedQueries(userStorage);
    return [];
  }
};

/** Loads the stored queries as stale data: shown at once and refetched on first use. */
export const restoreQueries = async (queryClient, userStorage) => {
  for (const { queryKey, data } of await readPersistedQueries(userStorage)) {
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }
};

/**
 * Mirrors the cache to storage until the returned function is called. A paged query stores its
 * first page; a query with `meta: {isPersisted: false}` stores nothing.
 */
export const persistQueries = (queryClient, userStorage) => {
  const queryCache = queryClient.getQueryCache();
  const storedData = new WeakMap(queryCache.getAll().map(query => [query, query.state.data]));

  return queryCache.subscribe(({ type, query }) => {
    const data = type === 'removed' ? undefined : query.state.data;
    const isDataEvent = type === 'updated' || type === 'removed';
    if (!isDataEvent || query.meta?.isPersisted === false || data === storedData.get(query)) {
      return;
    }
    storedData.set(query, data);
    const name = NAME_PREFIX + query.queryHash;
    if (data === undefined) {
      userStorage.removeValue(name);
    } else {
      userStorage.writeValue(name, { queryKey: query.queryKey, data: keepFirstPage(data) });
    }
  });
};
