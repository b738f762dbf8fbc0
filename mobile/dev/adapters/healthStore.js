import moment from 'moment';

import { dialogs } from './dialogs';

/** Set this localStorage key to 'unavailable' to preview a phone without a health store. */
const AVAILABILITY_KEY = 'healthStore';

const requestAccess = () =>
  dialogs.confirmAction({
    title: 'Health access',
    message: 'Allow Topset to read your weight, body fat and resting heart rate?',
    confirmLabel: 'Allow',
  });

const buildDailyRecord = daysAgo => {
  const time = moment().subtract(daysAgo, 'days').startOf('day');
  return {
    externalId: `restingHr:${time.format('YYYY-MM-DD')}`,
    metric: 'restingHr',
    value: 58 + (time.dayOfYear() % 3),
    takenAt: time.toISOString(),
  };
};

export const healthStore = {
  kind: 'healthKit',
  isAvailable: async () => localStorage.getItem(AVAILABILITY_KEY) !== 'unavailable',
  requestAccess,
  openSettings: requestAccess,
  pullMeasurements: async since =>
    Array.from({ length: moment().diff(since, 'days') }, (_, daysAgo) => buildDailyRecord(daysAgo)),
};
