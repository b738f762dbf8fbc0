/** Sorts measurements or photos. Records with equal `takenAt` keep their order. */
export const sortNewestFirst = records =>
  [...records].sort((left, right) => Date.parse(right.takenAt) - Date.parse(left.takenAt));
