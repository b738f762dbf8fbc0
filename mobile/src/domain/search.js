const foldText = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[-'\u2019]/g, '')
    .toLowerCase();

/** Keeps the items whose text contains every word of `searchText`, ignoring case, accents and hyphens. */
export const filterBySearch = (items, searchText, getText) => {
  const words = foldText(searchText).split(/\s+/);
  return items.filter(item => {
    const text = foldText(getText(item));
    return words.every(word => text.includes(word));
  });
};
