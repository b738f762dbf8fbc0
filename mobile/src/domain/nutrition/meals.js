export const MEALS = [
  { value: 'breakfast', label: 'Breakfast' },
  { value: 'lunch', label: 'Lunch' },
  { value: 'dinner', label: 'Dinner' },
  { value: 'snack', label: 'Snacks' },
];

const MEAL_TIMES = [
  { meal: 'breakfast', startHour: 4, endHour: 11 },
  { meal: 'lunch', startHour: 11, endHour: 15 },
  { meal: 'dinner', startHour: 17, endHour: 22 },
];

export const getDefaultMeal = hour =>
  MEAL_TIMES.find(({ startHour, endHour }) => hour >= startHour && hour < endHour)?.meal ?? 'snack';
