import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressText, setUpServer } from '../support';
import { launchOnProgress, WEIGHT_GOAL } from '../support/progress';

const server = setUpServer();

const saveValue = async text => {
  await fillField('Value', text);
  await pressButton('Save');
};

const addWeightToGoal = async (goalTitle, text) => {
  await pressText(goalTitle);
  await pressButton('Add a measurement');
  await saveValue(text);
};

const fillNewGoal = async (startText, targetText) => {
  await pressButton('Set a goal');
  await fillField('Start', startText);
  await fillField('Target', targetText);
};

describe('goals', () => {
  it('acceptance check 6: a goal from 90 to 80 kg shows 50% at 85 kg and is achieved at 79 kg', async () => {
    await launchOnProgress(server, 'goals');
    await fillNewGoal('90', '80');
    await pressButton('Save');

    await addWeightToGoal('Weight to 80 kg', '85');
    expect(await screen.findByText('50%')).toBeOnTheScreen();

    await addWeightToGoal('Weight to 80 kg', '79');
    expect(await screen.findByText('Reached today')).toBeOnTheScreen();
  });

  it('is active again once the measurement that achieved it is corrected', async () => {
    await launchOnProgress(server, 'goals', {
      goals: [WEIGHT_GOAL],
      measurements: [{ value: 58 }],
    });
    await screen.findByText('Reached today');

    await pressButton('Measurements');
    await pressText('Manual');
    await saveValue('85,5');
    await pressButton('Goals');

    expect(await screen.findByText('45%')).toBeOnTheScreen();
  });

  it('prefills the start with the latest measurement', async () => {
    await launchOnProgress(server, 'goals', { measurements: [{ value: 88.2 }] });

    await pressButton('Set a goal');
    expect(await screen.findByDisplayValue('88.2')).toBeOnTheScreen();
  });

  it('starts an exercise goal from the personal best', async () => {
    await launchOnProgress(server, 'goals', { logs: [{ sets: [[105, 5]] }] });
    await pressButton('Set a goal');

    await pressButton('Personal best');
    await pressButton(/^Exercise:/);
    await pressButton('Bench press');
    expect(await screen.findByDisplayValue('122.5')).toBeOnTheScreen();

    await fillField('Target', '130');
    await pressButton('Save');
    expect(await screen.findByText('Now 122.5 kg est. 1RM')).toBeOnTheScreen();
  });

  it('takes a time target as minutes and seconds', async () => {
    await launchOnProgress(server, 'goals');
    await pressButton('Set a goal');
    await pressButton('Personal best');
    await pressButton(/^Exercise:/);
    await fillField('Search exercises', 'Plank');
    await pressButton('Plank');

    await fillField('Start seconds', '45');
    await fillField('Target minutes', '2');
    await fillField('Target seconds', '30');
    await pressButton('Save');

    expect(await screen.findByText('Plank to 2:30')).toBeOnTheScreen();
  });

  it('rejects a direction that contradicts the start and the target', async () => {
    await launchOnProgress(server, 'goals');
    await fillNewGoal('90', '80');

    await pressButton('Up');
    await pressButton('Save');

    expect(await screen.findByText(/so this goal goes down/)).toBeOnTheScreen();
  });

  it('is overdue after its deadline until it is abandoned', async () => {
    await launchOnProgress(server, 'goals', {
      goals: [{ ...WEIGHT_GOAL, deadline: '2020-01-01' }],
    });

    await pressText('Overdue');
    await pressButton('Abandon goal');

    expect(await screen.findByText('Stopped today')).toBeOnTheScreen();
    expect(screen.queryByText('Overdue')).not.toBeOnTheScreen();
  });

  it('shows the progress towards an edited target', async () => {
    await launchOnProgress(server, 'goals', {
      goals: [WEIGHT_GOAL],
      measurements: [{ value: 85 }],
    });

    await pressText('50%');
    await pressButton('Edit goal');
    await fillField('Target', '70');
    await pressButton('Save');

    expect(await screen.findByText('25%')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { device } = await launchOnProgress(server, 'goals', { goals: [WEIGHT_GOAL] });

    await pressText(WEIGHT_GOAL.title);
    await pressButton('Delete goal');
    await device.answerDialog('Delete');

    expect(await screen.findByText('No goals yet')).toBeOnTheScreen();
  });
});

describe('measurements', () => {
  it('names the plausible range of the chosen metric', async () => {
    await launchOnProgress(server, 'measurements');
    await pressButton('Add a measurement');

    await pressButton('Body fat');
    await saveValue('85');

    expect(await screen.findByText('Enter a body fat value between 2 and 70 %.')).toBeOnTheScreen();
  });

  it('opens the chart of the metric that was saved', async () => {
    await launchOnProgress(server, 'measurements', {
      measurements: [{ metric: 'bodyFatPct', value: 21 }],
    });
    await pressButton('Add a measurement');

    await pressButton('Body fat');
    await saveValue('20');

    expect(await screen.findByLabelText(/^Body fat chart, 2 points/)).toBeOnTheScreen();
  });

  it('deletes a measurement after a confirmation', async () => {
    const { device } = await launchOnProgress(server, 'measurements', {
      measurements: [{ value: 85 }],
    });

    await pressText('Manual');
    await pressButton('Delete measurement');
    await device.answerDialog('Delete');

    expect(await screen.findByText('Nothing measured yet')).toBeOnTheScreen();
  });
});
