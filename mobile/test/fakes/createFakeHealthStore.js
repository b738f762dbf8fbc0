export const createFakeHealthStore = () => ({
  kind: 'healthKit',
  isAvailable: jest.fn(async () => true),
  requestAccess: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
  pullMeasurements: jest.fn(async () => []),
});
