import {
  ANNOUNCEMENT_READ_WRITE,
  sendAnnouncementReadWrite,
} from './announcements/announcementReadWrite';
import { sendWorkoutLogWrite, WORKOUT_LOG_WRITE } from './workouts/workoutLogWrite';

/**
 * Maps each queue entry type to `(payload, session) => Promise`, which sends the write and applies
 * the response to the query cache before it resolves.
 */
export const WRITE_HANDLERS = {
  [ANNOUNCEMENT_READ_WRITE]: sendAnnouncementReadWrite,
  [WORKOUT_LOG_WRITE]: sendWorkoutLogWrite,
};
