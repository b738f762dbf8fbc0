import { uploadPhoto } from '../../src/api/photos';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { PICKED_IMAGE_URI } from '../fakes/createFakeImagePicker';
import { launchSignedInApp } from './app';
import { createLog } from './workouts';

export const WEIGHT_GOAL = {
  title: 'Get to 80 kg',
  metric: 'weightKg',
  startValue: 90,
  targetValue: 80,
  direction: 'down',
};

/** Creates a member with the given records through the API. */
export const createMemberWithProgress = async (
  server,
  { coachId, goals = [], measurements = [], photos = [], logs = [] } = {},
) => {
  const member = await server.createUser({ coachId });
  const api = await server.createApiClient(member);
  const file = await createFakeFiles().createUploadPart(PICKED_IMAGE_URI);
  await Promise.all([
    ...goals.map(goal => api.post('/goals', goal)),
    ...measurements.map(fields => api.post('/measurements', { metric: 'weightKg', ...fields })),
    ...photos.map(details => uploadPhoto(api, file, details)),
    ...logs.map(log => createLog(server, api, log)),
  ]);
  return { member, api };
};

/** Signs in a new member who has `records`, and opens `section` of the Progress tab. */
export const launchOnProgress = async (server, section, records) => {
  const { member, api } = await createMemberWithProgress(server, records);
  const device = await launchSignedInApp(server, member);
  await device.openLink(`topset://progress/${section}`);
  return { api, device };
};
