/** Follows `nextCursor` to the end of a small collection and returns all its items. */
export const fetchAllPages = async (api, path, params) => {
  const items = [];
  let cursor = null;
  do {
    const page = await api.get(path, { params: { ...params, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};
