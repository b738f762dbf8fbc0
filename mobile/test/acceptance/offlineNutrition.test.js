import { screen, waitFor } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressText,
  renderApp,
  setUpServer,
  waitUntilTextIsAbsent,
} from '../support';
import {
  addFood,
  expectStoredFoods,
  findKcalBar,
  launchWithFoods,
  OATS,
  submitFoodForm,
  TODAY,
  TOMORROW,
  YOGHURT,
} from '../support/nutrition';

const server = setUpServer();

const chooseFormDate = async (device, date) => {
  await pressButton(/^Date:/);
  await device.pickDate(date);
};

const waitUntilRecentFoodsAreCached = ({ adapters }) =>
  waitFor(async () =>
    expect(await adapters.storage.getAllKeys()).toContainEqual(expect.stringContaining('"recent"')),
  );

const launchWithRejectedEntry = async () => {
  const context = await launchWithFoods(server, []);
  await pressButton('Add');
  await chooseFormDate(context.device, '2300-01-01');
  await submitFoodForm(OATS);
  await screen.findByText('Oats wasn’t saved');
  return context;
};

describe('food without a connection', () => {
  it('keeps the totals correct through an add, an edit and a deletion, then syncs', async () => {
    const { api, device } = await launchWithFoods(server, [YOGHURT]);
    await device.goOffline();

    await addFood(OATS);
    expect(await findKcalBar(575)).toBeOnTheScreen();
    await pressText('Oats');
    await submitFoodForm({ fatG: 20 });
    expect(await findKcalBar(665)).toBeOnTheScreen();
    await pressText('Yoghurt');
    await pressButton('Delete food');
    expect(await findKcalBar(500)).toBeOnTheScreen();
    expect(screen.getByText('Not synced')).toBeOnTheScreen();
    await device.goOnline();

    await expectStoredFoods(api, [{ name: 'Oats', kcal: 500 }]);
    await waitUntilTextIsAbsent('Not synced');
    expect(await findKcalBar(500)).toBeOnTheScreen();
  });

  it('marks the totals of a day that was never fetched as incomplete until it loads', async () => {
    const { device } = await launchWithFoods(server, [{ ...YOGHURT, date: TOMORROW }]);
    await device.goOffline();
    await server.setTime(`${TOMORROW}T07:00:00Z`);
    await renderApp(device);
    await openTab('Nutrition');

    await addFood(OATS);

    expect(await findKcalBar('410+')).toBeOnTheScreen();
    expect(screen.queryByText(/ left$/)).not.toBeOnTheScreen();
    await device.goOnline();
    expect(await findKcalBar(575)).toBeOnTheScreen();
  });

  it('adds a recent food to the chosen meal with one tap', async () => {
    const { api, device } = await launchWithFoods(server, [{ ...OATS, date: '2027-03-01' }]);
    await waitUntilRecentFoodsAreCached(device);
    await device.goOffline();
    await renderApp(device);
    await pressButton('Add food');
    await pressButton('Dinner');

    await pressButton('Add Oats, 320 g · 410 kcal');

    expect(await findKcalBar(410)).toBeOnTheScreen();
    await device.goOnline();
    await expectStoredFoods(api, [{ ...OATS, meal: 'dinner' }]);
    await expectStoredFoods(api, [OATS], '2027-03-01');
  });

  it('moves the kcal of an entry whose date changes', async () => {
    const { device } = await launchWithFoods(server, [OATS, YOGHURT]);
    await device.goOffline();

    await pressText('Oats');
    await chooseFormDate(device, TOMORROW);
    await pressButton('Save');

    expect(await findKcalBar(165)).toBeOnTheScreen();
    await pressButton('Next day');
    expect(await findKcalBar('410+')).toBeOnTheScreen();
  });

  it('keeps no distant day in the cache once another day loads', async () => {
    const { device } = await launchWithFoods(server, [{ ...OATS, date: '2027-01-01' }]);
    await device.openLink('topset://nutrition?date=2027-01-01');
    await screen.findByText('Oats');
    await pressButton('Next day');
    await screen.findByText('No food logged');
    await device.goOffline();

    await pressButton('Previous day');

    expect(await screen.findByText(/^This day hasn’t loaded/)).toBeOnTheScreen();
  });
});

describe('a rejected food entry', () => {
  it('is saved after an edit', async () => {
    const { api, device } = await launchWithRejectedEntry();

    await pressButton('Edit');
    await chooseFormDate(device, TODAY);
    await pressButton('Save');

    await expectStoredFoods(api, [OATS]);
  });

  it('can be discarded', async () => {
    const { device } = await launchWithRejectedEntry();

    await pressButton('Discard');
    await device.answerDialog('Discard');

    await waitUntilTextIsAbsent('Oats wasn’t saved');
  });
});
