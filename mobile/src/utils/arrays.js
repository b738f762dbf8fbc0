export const insertItem = (items, index, item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

export const replaceItem = (items, index, newItem) =>
  items.map((item, itemIndex) => (itemIndex === index ? newItem : item));

export const removeItem = (items, index) => items.filter((_, itemIndex) => itemIndex !== index);

export const moveItem = (items, fromIndex, toIndex) =>
  insertItem(removeItem(items, fromIndex), toIndex, items[fromIndex]);

export const sortByName = items =>
  [...items].sort((left, right) => left.name.localeCompare(right.name));
