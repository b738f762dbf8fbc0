export const replaceItem = (items, index, newItem) =>
  items.map((item, itemIndex) => (itemIndex === index ? newItem : item));

export const removeItem = (items, index) => items.filter((_, itemIndex) => itemIndex !== index);

export const moveItem = (items, fromIndex, toIndex) => {
  const result = removeItem(items, fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
};

export const sortByName = items =>
  [...items].sort((left, right) => left.name.localeCompare(right.name));
