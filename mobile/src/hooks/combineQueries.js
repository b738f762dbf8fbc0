/**
 * Presents several queries as one for `QueryBoundary`. `data` is the caller's derived value, which
 * must be undefined until it can be computed.
 */
export const combineQueries = (queries, data) => ({
  data,
  error: queries.find(query => query.error)?.error ?? null,
  refetch: () => Promise.all(queries.map(query => query.refetch())),
});
