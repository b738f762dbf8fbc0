export const PROGRESS_SECTIONS = [
  { value: 'goals', label: 'Goals' },
  { value: 'measurements', label: 'Measurements' },
  { value: 'photos', label: 'Photos' },
];
