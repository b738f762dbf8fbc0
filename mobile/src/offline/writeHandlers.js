import {
  ANNOUNCEMENT_READ_WRITE,
  sendAnnouncementReadWrite,
} from './announcements/announcementReadWrite';
import {
  MESSAGE_READ_WRITE,
  MESSAGE_WRITE,
  sendMessageReadWrite,
  sendMessageWrite,
} from './chat/chatWrites';
import { FOOD_ENTRY_WRITE, sendFoodEntryWrite } from './nutrition/foodEntryWrite';
import { sendWorkoutLogWrite, WORKOUT_LOG_WRITE } from './workouts/workoutLogWrite';

/**
 * Maps each queue entry type to `(payload, session) => Promise`, which sends the write and applies
 * the response to the query cache before it resolves.
 */
export const WRITE_HANDLERS = {
  [ANNOUNCEMENT_READ_WRITE]: sendAnnouncementReadWrite,
  [MESSAGE_READ_WRITE]: sendMessageReadWrite,
  [MESSAGE_WRITE]: sendMessageWrite,
  [FOOD_ENTRY_WRITE]: sendFoodEntryWrite,
  [WORKOUT_LOG_WRITE]: sendWorkoutLogWrite,
};
