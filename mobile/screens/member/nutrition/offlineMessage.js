export const FOOD_OFFLINE_MESSAGE = 'You’re offline. Food syncs when you’re back.';
