import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { launchSignedInApp } from './app';
import { DAY_MS, HOUR_MS } from './durations';
import { fillField, openTab, pressButton } from './interactions';

export const findExerciseId = async (api, name) =>
  (await api.get('/exercises')).items.find(exercise => exercise.name === name).id;

/** Saves a log through the API. `sets` are `[weightKg, reps]` pairs. */
export const createLog = async (
  server,
  api,
  { sets, exerciseName = 'Bench press', daysAgo = 7, title = 'Earlier workout' },
) => {
  const exerciseId = await findExerciseId(api, exerciseName);
  const startTime = server.getTime() - daysAgo * DAY_MS;
  const endedAt = new Date(startTime + HOUR_MS).toISOString();
  return api.put(`/logs/${randomUUID()}`, {
    title,
    startedAt: new Date(startTime).toISOString(),
    endedAt,
    updatedAt: endedAt,
    sets: sets.map(([weightKg, reps], setIndex) => ({
      id: randomUUID(),
      exerciseId,
      setIndex,
      weightKg,
      reps,
    })),
  });
};

export const openTrainSection = async sectionLabel => {
  await openTab('Train');
  await pressButton(sectionLabel);
};

/** Signs in a new member who has `logs`, and waits on Train → Bests until their history is cached. */
export const launchWithLogs = async (server, logs = []) => {
  const member = await server.createUser();
  const api = await server.createApiClient(member);
  for (const log of logs) {
    await createLog(server, api, log);
  }
  const device = await launchSignedInApp(server, member);
  await openTrainSection('Bests');
  await screen.findByLabelText(logs.length > 0 ? 'Search exercises' : 'Start a workout');
  return { member, api, device };
};

export const addExercise = async name => {
  await pressButton('Add exercise');
  await fillField('Search exercises', name);
  await pressButton(name);
};

export const startWorkout = async (exerciseName = 'Bench press') => {
  await pressButton('Start an empty workout');
  await addExercise(exerciseName);
};

export const completeBenchSet = async (setNumber, weightText, repsText) => {
  await fillField(`Bench press set ${setNumber} weight`, weightText);
  await fillField(`Bench press set ${setNumber} reps`, repsText);
  await pressButton(`Complete Bench press set ${setNumber}`);
};

/** Logs a workout of one bench press set and waits for its summary. */
export const logBenchWorkout = async (weightText, repsText) => {
  await startWorkout();
  await completeBenchSet(1, weightText, repsText);
  await pressButton('Finish');
  await screen.findByText('Workout complete');
};
