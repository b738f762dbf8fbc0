export const WORKOUT_OFFLINE_MESSAGE = 'You’re offline. Workouts will sync later.';
