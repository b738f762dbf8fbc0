import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, pressButton, pressElement, pressText, setUpServer } from '../support';
import { createMemberWithProgress, launchOnProgress, WEIGHT_GOAL } from '../support/progress';

const server = setUpServer();

const EARLIER_PHOTO = { pose: 'front', takenAt: '2024-03-01T12:00:00Z' };
const LATER_PHOTO = { pose: 'front', takenAt: '2024-06-13T12:00:00Z' };
const EARLIER_LABEL = 'Front photo, 1 Mar 2024';

const launchAndAddPhoto = async sourceLabel => {
  const { device } = await launchOnProgress(server, 'photos');
  device.adapters.permissions.requestCamera.mockResolvedValue(false);
  await pressButton('Add photo');
  await pressButton(sourceLabel);
  return device;
};

describe('progress photos', () => {
  it('acceptance check 7: a denied camera permission shows an explanation and a Settings link', async () => {
    const device = await launchAndAddPhoto('Take a photo');
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();

    await pressButton('Open Settings');

    expect(device.adapters.permissions.openSettings).toHaveBeenCalled();
  });

  it('keeps the photo and its pose after a failed upload and offers Retry', async () => {
    const device = await launchAndAddPhoto('Choose from library');
    await pressButton('Side');
    device.setServerReachable(false);
    await pressButton('Save');
    await screen.findByLabelText('Retry');

    device.setServerReachable(true);
    await pressButton('Retry');

    expect(await screen.findByLabelText(/^Side photo, /)).toBeOnTheScreen();
    expect(device.adapters.imagePicker.pickImage).toHaveBeenCalledTimes(1);
  });

  it('asks before discarding a picked photo', async () => {
    const device = await launchAndAddPhoto('Choose from library');
    await screen.findByLabelText('Your photo');

    await pressElement(screen.getByRole('button', { name: 'Back' }));

    expect(await device.findDialog()).toMatchObject({ title: 'Discard changes?' });
  });

  it('compares two photos, the earlier one first, with the time between them', async () => {
    await launchOnProgress(server, 'photos', { photos: [EARLIER_PHOTO, LATER_PHOTO] });

    await pressButton('Compare');
    await pressButton('Front photo, 13 Jun 2024');
    await pressButton(EARLIER_LABEL);

    expect(await screen.findByLabelText(`Before: ${EARLIER_LABEL}`)).toBeOnTheScreen();
    expect(screen.getByText('3 months, 12 days apart')).toBeOnTheScreen();
  });

  it('deletes a photo together with its cached files', async () => {
    const { device } = await launchOnProgress(server, 'photos', { photos: [EARLIER_PHOTO] });
    await pressButton(EARLIER_LABEL);
    await pressButton('Edit or delete photo');
    await screen.findByLabelText('Your photo');

    await pressButton('Delete photo');
    await device.answerDialog('Delete');

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
    await waitFor(() => expect(device.adapters.files.cache.listNames()).toEqual([]));
  });
});

describe('the coach’s view of progress', () => {
  const openClientProgress = async ({ isAssigned }) => {
    const coach = await server.createUser({ role: 'coach' });
    const { member } = await createMemberWithProgress(server, {
      coachId: isAssigned ? coach.id : null,
      goals: [WEIGHT_GOAL],
      measurements: [{ value: 85 }],
      photos: [EARLIER_PHOTO],
    });
    const device = await launchSignedInApp(server, coach);
    await device.openLink(`topset://clients/${member.id}/progress`);
  };

  it('shows a client’s goals, measurements and photos with no way to edit them', async () => {
    await openClientProgress({ isAssigned: true });

    await pressText('50%');
    expect(screen.queryByLabelText('Edit goal')).not.toBeOnTheScreen();

    await pressButton('Measurements');
    await pressText('Manual');
    expect(screen.queryByLabelText('Value')).not.toBeOnTheScreen();

    await pressButton('Photos');
    await pressButton(EARLIER_LABEL);
    expect(await screen.findByLabelText('Front photo')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit or delete photo')).not.toBeOnTheScreen();
  });

  it('shows an access error and no data for an unassigned member', async () => {
    await openClientProgress({ isAssigned: false });

    expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
    expect(screen.queryByText(WEIGHT_GOAL.title)).not.toBeOnTheScreen();
  });
});
