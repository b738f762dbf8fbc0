import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp } from './app';
import { createCoachedMember } from './coaching';
import { fillField, openTab, pressButton } from './interactions';

export const TODAY = '2027-03-10';
export const MORNING = `${TODAY}T08:00:00Z`;
export const TOMORROW = '2027-03-11';
export const OATS = { name: 'Oats', grams: 320, proteinG: 30, carbsG: 50, fatG: 10 };
export const YOGHURT = { name: 'Yoghurt', grams: 170, proteinG: 10, carbsG: 20, fatG: 5 };
export const TARGET = { kcal: 2000, proteinG: 150, carbsG: 200, fatG: 65 };

const FIELD_LABELS = {
  name: 'Food',
  grams: 'Portion',
  proteinG: 'Protein',
  carbsG: 'Carbs',
  fatG: 'Fat',
  kcal: 'Calories',
};

export const saveFood = (api, food) =>
  api.put(`/foods/${randomUUID()}`, {
    date: TODAY,
    meal: 'breakfast',
    updatedAt: `${TODAY}T07:00:00Z`,
    ...food,
  });

/** Opens the Nutrition tab of a member who has TARGET and has eaten `foods`. */
export const launchWithFoods = async (server, foods) => {
  await server.setTime(MORNING);
  const { member, coachApi, memberApi: api } = await createCoachedMember(server);
  await coachApi.post('/nutrition-targets', { ...TARGET, memberId: member.id, validFrom: TODAY });
  await Promise.all(foods.map(food => saveFood(api, food)));
  const device = await launchSignedInApp(server, member);
  await openTab('Nutrition');
  await screen.findByLabelText(/^Calories: \d/);
  return { member, api, device };
};

export const fillNutritionFields = async values => {
  for (const [field, value] of Object.entries(values)) {
    await fillField(FIELD_LABELS[field], String(value));
  }
};

export const submitFoodForm = async values => {
  await fillNutritionFields(values);
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Portion')).not.toBeOnTheScreen());
};

export const addFood = async food => {
  await pressButton('Add');
  await submitFoodForm(food);
};

export const findKcalBar = total => screen.findByLabelText(`Calories: ${total} of 2,000 kcal`);

export const expectStoredFoods = (api, expectedFoods, date = TODAY) =>
  waitFor(async () =>
    expect((await api.get(`/foods?date=${date}`)).items).toMatchObject(expectedFoods),
  );
