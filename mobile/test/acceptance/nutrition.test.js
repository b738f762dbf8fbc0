import { screen } from '@testing-library/react-native';

import { launchSignedInApp, openTab, pressButton, pressText, setUpServer } from '../support';
import { createCoachedMember } from '../support/coaching';
import {
  addFood,
  expectStoredFoods,
  fillNutritionFields,
  findKcalBar,
  launchWithFoods,
  MORNING,
  OATS,
  saveFood,
  submitFoodForm,
  TARGET,
  TOMORROW,
  YOGHURT,
} from '../support/nutrition';

const server = setUpServer();

beforeEach(() => server.setTime(MORNING));

const openClientNutrition = async (coach, member) => {
  const device = await launchSignedInApp(server, coach);
  await device.openLink(`topset://clients/${member.id}/nutrition`);
};

describe('nutrition', () => {
  it('acceptance check 5: a food with blank kcal shows 410 against the coach’s 2,000', async () => {
    const { coach, member, memberApi: api } = await createCoachedMember(server);
    await openClientNutrition(coach, member);
    await pressButton('Set targets');
    await fillNutritionFields({ ...TARGET, kcal: '2,000' });
    expect(screen.getByText('Macros add up to 1,985 kcal')).toBeOnTheScreen();
    await pressButton('Save targets');
    await findKcalBar(0);

    await launchSignedInApp(server, member);
    await openTab('Nutrition');
    await addFood(OATS);

    expect(await screen.findByLabelText('410 kcal')).toBeOnTheScreen();
    expect(await findKcalBar(410)).toHaveAccessibilityValue({ now: 21 });
    await expectStoredFoods(api, [{ ...OATS, kcal: 410 }]);
  });

  it('shows 575 and, after a deletion, 165 on Home and Nutrition', async () => {
    await launchWithFoods(server, [OATS, YOGHURT]);
    expect(await findKcalBar(575)).toBeOnTheScreen();
    await openTab('Home');
    expect(await findKcalBar(575)).toBeOnTheScreen();

    await openTab('Nutrition');
    await pressButton('Delete Oats');

    expect(await findKcalBar(165)).toBeOnTheScreen();
    await openTab('Home');
    expect(await findKcalBar(165)).toBeOnTheScreen();
  });

  it('restores an entry with Undo after its deletion reached the server', async () => {
    const { api } = await launchWithFoods(server, [OATS]);
    await pressButton('Delete Oats');
    await expectStoredFoods(api, []);

    await pressButton('Undo');

    expect(await findKcalBar(410)).toBeOnTheScreen();
    await expectStoredFoods(api, [OATS]);
  });

  it('updates automatic kcal while a macro is edited', async () => {
    const { api } = await launchWithFoods(server, [OATS]);
    await pressText('Oats');

    await fillNutritionFields({ proteinG: '32,5' });

    expect(screen.getByPlaceholderText('420')).toBeOnTheScreen();
    await pressButton('Save');
    await expectStoredFoods(api, [{ kcal: 420, isKcalAutomatic: true }]);
  });

  it('keeps a typed 0 kcal through a macro edit', async () => {
    const { api } = await launchWithFoods(server, [{ ...OATS, kcal: 0 }]);
    await pressText('Oats');

    await submitFoodForm({ fatG: 20 });

    await expectStoredFoods(api, [{ fatG: 20, kcal: 0 }]);
  });

  it('shows the excess of totals above the target', async () => {
    await launchWithFoods(server, [{ ...OATS, fatG: 80, kcal: 2150 }]);

    expect(screen.getByText('150 over')).toBeOnTheScreen();
    expect(screen.getByText('15 g over')).toBeOnTheScreen();
  });

  it('shows only totals on a picked day before the first target', async () => {
    const { device } = await launchWithFoods(server, [{ ...OATS, date: '2027-03-01' }]);

    await pressButton(/^Choose a day/);
    await device.pickDate('2027-03-01');

    expect(await screen.findByText('No target from your coach yet')).toBeOnTheScreen();
    expect(screen.getByText('30')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Calories:/)).not.toBeOnTheScreen();
  });

  it('starts a new day on Home after midnight', async () => {
    const { device } = await launchWithFoods(server, [OATS]);
    await openTab('Home');

    await server.setTime(`${TOMORROW}T00:00:01Z`);
    await device.enterForeground();

    expect(await findKcalBar(0)).toBeOnTheScreen();
  });

  it('shows a client’s food to the coach without a way to change it', async () => {
    const { coach, member, memberApi: api } = await createCoachedMember(server);
    await saveFood(api, OATS);

    await openClientNutrition(coach, member);

    expect(await screen.findByText('Oats')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Delete Oats|Add food)/)).not.toBeOnTheScreen();
  });

  it('shows the access error to a coach who is not assigned', async () => {
    const { member } = await createCoachedMember(server);

    await openClientNutrition(await server.createUser({ role: 'coach' }), member);

    expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Set targets')).not.toBeOnTheScreen();
  });
});
