export const createFakePermissions = () => ({
  requestCamera: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
});
