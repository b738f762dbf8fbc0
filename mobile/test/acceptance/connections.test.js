import { screen, waitFor } from '@testing-library/react-native';

import {
  launchSignedInApp,
  pressButton,
  setSwitch,
  setUpServer,
  waitUntilTextIsAbsent,
} from '../support';
import { HOUR_MS } from '../support/durations';
import { createMemberWithProgress } from '../support/progress';

const server = setUpServer();

const buildRecord = (externalId, value, metric = 'weightKg') => ({
  externalId,
  metric,
  value,
  takenAt: new Date(server.getTime() - HOUR_MS).toISOString(),
});

const setFitbitState = state => server.client.put('/_test/wearables/fitbit', state);

const launchOnConnections = async records => {
  const { member, api } = await createMemberWithProgress(server, records);
  const device = await launchSignedInApp(server, member);
  await device.openLink('topset://connections');
  return { api, device, member, healthStore: device.adapters.healthStore };
};

/** Acts as the browser: sends the provider's redirect to the server and follows the link to the app. */
const answerConsentPage = async (device, code = 'code') => {
  const { openUrl } = device.adapters.links;
  await waitFor(() => expect(openUrl).toHaveBeenCalled());
  const [, state] = openUrl.mock.lastCall[0].split('state=');
  openUrl.mockClear();
  const page = await server.client.get('/devices/fitbit/callback', { params: { state, code } });
  await device.openLink(page.match(/href="(topset:[^"]+)"/)[1].replaceAll('&amp;', '&'));
};

const launchWithFitbit = async (records = []) => {
  await setFitbitState({ records });
  const context = await launchOnConnections();
  await setSwitch('Fitbit', true);
  await answerConsentPage(context.device);
  await screen.findByText('Connected');
  return context;
};

const connectHealthStore = async () => {
  await setSwitch('Apple Health', true);
  await screen.findByText('Connected');
};

describe('Fitbit', () => {
  it('acceptance check 10: imports two weight logs, and none on the next sync', async () => {
    const { api, device } = await launchWithFitbit([
      buildRecord('a', 81.2),
      buildRecord('b', 80.7),
    ]);
    expect(screen.getByText('2 values imported')).toBeOnTheScreen();

    await pressButton('Sync now: Fitbit');

    expect(await screen.findByText('No new values')).toBeOnTheScreen();
    expect((await api.get('/measurements')).items).toHaveLength(2);
    await device.openLink('topset://progress/measurements');
    expect(await screen.findAllByText(/81\.2/)).not.toHaveLength(0);
  });

  it('syncs when the app returns to the foreground', async () => {
    const { device } = await launchWithFitbit();
    await device.enterBackground();
    await setFitbitState({ records: [buildRecord('a', 81.2)] });

    await device.enterForeground();

    expect(await screen.findByText('1 value imported')).toBeOnTheScreen();
  });

  it('stays connected after a provider outage', async () => {
    await launchWithFitbit();
    await setFitbitState({ errorCode: 'provider_unavailable' });

    await pressButton('Sync now: Fitbit');

    expect(await screen.findByText(/Fitbit isn’t answering/)).toBeOnTheScreen();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('offers to reconnect an expired link from Measurements', async () => {
    const { device } = await launchWithFitbit();
    await device.openLink('topset://progress/measurements');
    await setFitbitState({ errorCode: 'link_expired' });
    await device.enterForeground();
    await screen.findByText(/Fitbit stopped syncing/);
    await setFitbitState({ records: [buildRecord('a', 81.2)] });

    await pressButton('Reconnect');
    await pressButton('Reconnect Fitbit');
    await answerConsentPage(device);

    expect(await screen.findByText('1 value imported')).toBeOnTheScreen();
  });

  it('leaves the toggle off after a denied consent', async () => {
    const { device } = await launchOnConnections();
    await setSwitch('Fitbit', true);

    await answerConsentPage(device, '');

    await screen.findByText(/Access wasn’t allowed/);
    expect(screen.getByLabelText('Fitbit')).toHaveProp('value', false);
  });

  it('keeps imported measurements after a disconnect', async () => {
    const { api, device } = await launchWithFitbit([buildRecord('a', 81.2)]);

    await setSwitch('Fitbit', false);
    await device.answerDialog('Disconnect');

    await waitUntilTextIsAbsent('Sync now');
    expect((await api.get('/measurements')).items).toHaveLength(1);
  });
});

describe('health store', () => {
  it('adds imported body fat to the same series as manual entries', async () => {
    const { api, healthStore } = await launchOnConnections({
      measurements: [{ metric: 'bodyFatPct', value: 21 }],
    });
    healthStore.pullMeasurements.mockResolvedValue([buildRecord('a', 20, 'bodyFatPct')]);

    await connectHealthStore();

    const { points } = await api.get('/measurement-series/bodyFatPct');
    expect(points.map(point => point.value)).toEqual([20, 21]);
  });

  it.each([
    ['requestAccess', /Either access wasn’t allowed/],
    ['isAvailable', /isn’t available on this device/],
  ])('leaves the toggle off when %s is false', async (methodName, expectedMessage) => {
    const { healthStore } = await launchOnConnections();
    healthStore[methodName].mockResolvedValue(false);

    await setSwitch('Apple Health', true);

    await screen.findByText(expectedMessage);
    expect(screen.getByLabelText('Apple Health')).toHaveProp('value', false);
  });

  it('turns the toggle off after the permission is revoked', async () => {
    const { healthStore } = await launchOnConnections();
    await connectHealthStore();
    healthStore.pullMeasurements.mockRejectedValue({ code: 'health_access_revoked' });

    await pressButton('Sync now: Apple Health');

    await screen.findByText(/no longer has access/);
    expect(screen.getByLabelText('Apple Health')).toHaveProp('value', false);
  });

  it('is off on a second phone until access is granted there', async () => {
    const { member } = await launchOnConnections();
    await connectHealthStore();

    const secondDevice = await launchSignedInApp(server, member);
    await secondDevice.openLink('topset://connections');

    expect(await screen.findByLabelText('Apple Health')).toHaveProp('value', false);
    expect(secondDevice.adapters.healthStore.pullMeasurements).not.toHaveBeenCalled();
  });
});
