export const PROGRESS_SECTIONS = [
  { value: 'goals', label: 'Goals' },
  { value: 'measurements', label: 'Measurements' },
  { value: 'photos', label: 'Photos' },
];

/** The section that `route` names. A link can name none, or an unknown one. */
export const getProgressSection = route =>
  (PROGRESS_SECTIONS.find(({ value }) => value === route.params?.section) ?? PROGRESS_SECTIONS[0])
    .value;
