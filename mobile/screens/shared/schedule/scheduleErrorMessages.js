export const SCHEDULE_ERROR_MESSAGES = {
  workout_done: 'You’ve already finished this workout.',
  access_denied: { field: 'planDay', message: 'This plan is no longer assigned to you.' },
};
