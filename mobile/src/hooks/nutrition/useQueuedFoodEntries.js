import { FOOD_ENTRY_WRITE } from '../../offline/nutrition/foodEntryWrite';
import { useQueuedRecords } from '../useQueuedRecords';

export const useQueuedFoodEntries = () => useQueuedRecords(FOOD_ENTRY_WRITE);
