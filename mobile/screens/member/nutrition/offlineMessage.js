export const FOOD_OFFLINE_MESSAGE = 'You’re offline. Food will sync later.';
