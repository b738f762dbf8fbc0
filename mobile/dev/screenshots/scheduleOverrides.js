const LONG_TITLE = 'Heavy upper body with paused reps and a conditioning circuit';

export const findScheduledWorkout = async (tools, status) => {
  const { items } = await tools.callApi('member', 'GET', '/schedule');
  return items.find(workout => workout.status === status);
};

export const overrideWorkoutTitle = async tools =>
  tools.answerRequests('/schedule?', {
    items: [{ ...(await findScheduledWorkout(tools, 'planned')), title: LONG_TITLE }],
    nextCursor: null,
  });
