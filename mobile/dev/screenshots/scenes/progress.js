import { chooseLibraryImage, denyCamera } from '../imageActions.js';
import { fillField, pressButton, scrollToTop, selectSegment } from '../pageActions.js';
import { buildClientLink, buildStateScenes, groupScenes } from '../sceneBuilders.js';

const LONG_TITLE = 'Fit into the suit again before my sister’s wedding in Lisbon';

const pressText = (page, text) => page.getByText(text, { exact: true }).first().click();
const getFrontPhotos = page => page.getByRole('button', { name: /^Front photo/ });

const selectFirstPhoto = async page => {
  await pressButton(page, 'Compare');
  await getFrontPhotos(page).first().click();
};

const buildSectionScenes = (section, scenes) =>
  groupScenes(section, { login: 'member', link: `topset://progress/${section}` }, [
    { name: 'list' },
    { name: 'empty', login: 'newMember' },
    ...buildStateScenes(`/${section}`),
    { name: 'coach', login: 'coach', link: buildClientLink(`/progress?section=${section}`) },
    ...scenes,
  ]);

export default [
  ...buildSectionScenes('goals', [
    { name: 'finished', prepare: page => scrollToTop(page.getByText('Row 5 km')) },
    { name: 'actions', prepare: page => pressText(page, 'Get to 70 kg') },
    {
      name: 'long-name',
      setUp: async tools => {
        const page = await tools.callApi('member', 'GET', '/goals');
        const items = page.items.slice(2).map(goal => ({ ...goal, title: LONG_TITLE }));
        await tools.answerRequests('/goals', { ...page, items });
      },
    },
    { name: 'form', prepare: page => pressButton(page, 'Add goal') },
    {
      name: 'form-time',
      prepare: async page => {
        await pressButton(page, 'Add goal');
        await selectSegment(page, 'Personal best');
        await pressButton(page, /^Exercise:/);
        await pressButton(page, 'Plank');
        await fillField(page, 'Target minutes', '3');
      },
    },
    {
      name: 'form-errors',
      prepare: async page => {
        await pressButton(page, 'Add goal');
        await selectSegment(page, 'Personal best');
        await pressButton(page, 'Save');
      },
    },
    {
      name: 'edit',
      prepare: async page => {
        await pressText(page, 'Bench 125 kg');
        await pressButton(page, 'Edit goal');
      },
    },
  ]),
  ...buildSectionScenes('measurements', [
    { name: 'all-time', prepare: page => selectSegment(page, 'All') },
    { name: 'edit', prepare: page => pressText(page, 'Withings') },
    {
      name: 'form-errors',
      prepare: async page => {
        await pressButton(page, 'Add measurement');
        await fillField(page, 'Value', '725');
        await pressButton(page, 'Save');
      },
    },
  ]),
  ...buildSectionScenes('photos', [
    { name: 'viewer', prepare: page => getFrontPhotos(page).first().click() },
    { name: 'selection', prepare: selectFirstPhoto },
    {
      name: 'comparison',
      prepare: async page => {
        await selectFirstPhoto(page);
        await getFrontPhotos(page).last().click();
      },
    },
    {
      name: 'camera-denied',
      prepare: async page => {
        await pressButton(page, 'Add photo');
        await denyCamera(page);
      },
    },
    {
      name: 'upload-failed',
      prepare: async (page, tools) => {
        await getFrontPhotos(page).first().click();
        await tools.waitForIdle();
        const image = await page.getByLabel('Front photo', { exact: true }).screenshot();
        await pressButton(page, 'Close photo');
        await pressButton(page, 'Add photo');
        await chooseLibraryImage(page, image);
        await tools.goOffline();
        await pressButton(page, 'Save');
        await page.getByText('Retry').waitFor();
      },
    },
  ]),
];
