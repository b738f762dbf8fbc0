import { chooseLibraryImage, denyCamera } from '../imageActions.js';
import { fillField, pressButton, scrollToTop } from '../pageActions.js';
import { LONG_NAME, overrideMemberProfile } from '../profileOverrides.js';
import { OFFLINE_SCENE } from '../sceneBuilders.js';

const FULL_IMAGE_PATTERN = /size=full/;

const openViewer = page => pressButton(page, 'View photo');
const openForm = page => pressButton(page, 'Edit personal details');
const openSourceSheet = page => pressButton(page, 'Change photo');

const scenes = [
  { name: 'member' },
  { name: 'membership', prepare: page => scrollToTop(page.getByText('Start date')) },
  { name: 'new-member', login: 'newMember' },
  { name: 'coach', login: 'coach' },
  { name: 'staff', login: 'staff' },
  OFFLINE_SCENE,
  { name: 'long-name', setUp: overrideMemberProfile({ name: LONG_NAME }) },
  { name: 'form', prepare: openForm },
  {
    name: 'form-errors',
    prepare: async page => {
      await openForm(page);
      await fillField(page, 'Name', '');
      await fillField(page, 'Phone', 'call me');
      await pressButton(page, 'Save');
    },
  },
  { name: 'photo-source', prepare: openSourceSheet },
  {
    name: 'camera-denied',
    prepare: async page => {
      await openSourceSheet(page);
      await denyCamera(page);
    },
  },
  {
    name: 'upload-offline',
    prepare: async (page, tools) => {
      await tools.goOffline();
      await openSourceSheet(page);
      await chooseLibraryImage(page, await page.screenshot());
      await page.getByText('Couldn’t upload your photo').waitFor();
    },
  },
  { name: 'viewer', prepare: openViewer },
  {
    name: 'viewer-loading',
    setUp: tools => tools.stallRequests(FULL_IMAGE_PATTERN),
    prepare: openViewer,
  },
  {
    name: 'viewer-error',
    setUp: tools => tools.failRequests(FULL_IMAGE_PATTERN),
    prepare: openViewer,
  },
];

export default scenes.map(scene => ({ login: 'member', link: 'topset://account', ...scene }));
