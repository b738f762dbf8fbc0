import { MINUTE_MS } from './durations';
import { findExerciseId } from './workouts';

/** Creates a coach with one client, Maya Okafor, and an API client for each. */
export const createCoachedMember = async server => {
  const coach = await server.createUser({ role: 'coach', name: 'Jonas Lind' });
  const member = await server.createUser({ name: 'Maya Okafor', coachId: coach.id });
  return {
    coach,
    member,
    coachApi: await server.createApiClient(coach),
    memberApi: await server.createApiClient(member),
  };
};

/** Creates "Winter strength", whose one day is "Push day" with 3 × 5 at 100 kg. */
export const createPlan = async (coachApi, exerciseName = 'Bench press') => {
  const item = {
    exerciseId: await findExerciseId(coachApi, exerciseName),
    sets: 3,
    reps: 5,
    load: 100,
  };
  return coachApi.post('/plans', {
    name: 'Winter strength',
    days: [{ title: 'Push day', items: [item] }],
  });
};

export const assignNewPlan = async ({ coachApi, member }, exerciseName) => {
  const plan = await createPlan(coachApi, exerciseName);
  await coachApi.post('/plan-assignments', { planId: plan.id, memberId: member.id });
  return plan;
};

export const scheduleWorkout = (server, memberApi, { delayMinutes = 20, ...fields } = {}) =>
  memberApi.post('/schedule', {
    title: 'Push day',
    startsAt: new Date(server.getTime() + delayMinutes * MINUTE_MS).toISOString(),
    reminderMinutes: 15,
    ...fields,
  });
