import { FOOD_ENTRY_WRITE } from '../../offline/nutrition/foodEntryWrite';
import { getQueuedRecords } from '../../offline/queuedRecords';
import { useQueuedWrites } from '../useQueuedWrites';

/** The saved and deleted entries that have not reached the server. Always empty for a coach. */
export const useQueuedFoodEntries = () => getQueuedRecords(useQueuedWrites(FOOD_ENTRY_WRITE));
