import { pressButton, selectSegment } from '../pageActions.js';
import { LONG_NAME } from '../profileOverrides.js';
import { buildRequestScenes, buildStateScenes, EMPTY_PAGE, groupScenes } from '../sceneBuilders.js';

const UNKNOWN_PASS_CODE = 'a'.repeat(32);
const LONG_NAME_ACCOUNT = {
  id: 'long-name',
  role: 'member',
  name: LONG_NAME,
  email: 'alexandra.konstantina.papadopoulou-whitfield@example.com',
  avatarUrl: null,
  isActive: false,
  invitation: null,
  coach: null,
  membership: { planName: 'Off-peak', startDate: '2025-03-01', endDate: null, status: 'cancelled' },
};

const enterSearch = (page, text) => page.getByRole('searchbox').fill(text);

const openAccount = (name, buttonLabel) => async page => {
  await enterSearch(page, name);
  await page.getByText('Aiko Tanaka').waitFor({ state: 'detached' });
  await page.getByText(name, { exact: true }).click();
  if (buttonLabel) {
    await pressButton(page, buttonLabel);
  }
};

const scanPass = async (page, passCode) => {
  await enterSearch(page, passCode);
  await page.keyboard.press('Enter');
  await page.getByText('Ready for the next scan.').waitFor();
};

const scenes = [
  { name: 'list' },
  { name: 'ending-soon', prepare: page => selectSegment(page, 'Ending soon') },
  { name: 'team', prepare: page => selectSegment(page, 'Team: coaches and staff') },
  {
    name: 'no-match',
    prepare: async page => {
      await enterSearch(page, 'xavier');
      await page.getByText('No matches').waitFor();
    },
  },
  {
    name: 'pass-valid',
    prepare: async (page, tools) => {
      const { membership } = await tools.callApi('member', 'GET', '/me');
      await scanPass(page, membership.passCode);
    },
  },
  {
    name: 'pass-rejected',
    setUp: tools =>
      tools.answerRequests('/passes/verify', {
        isValid: false,
        reason: 'deactivated',
        member: LONG_NAME_ACCOUNT,
      }),
    prepare: page => scanPass(page, UNKNOWN_PASS_CODE),
  },
  { name: 'pass-unknown', prepare: page => scanPass(page, UNKNOWN_PASS_CODE) },
  { name: 'detail', prepare: openAccount('Maya Okafor') },
  { name: 'detail-invited', prepare: openAccount('Bea Conti') },
  { name: 'detail-mail-failed', prepare: openAccount('Dario Marsh') },
  {
    name: 'detail-deactivated',
    setUp: async tools => {
      await tools.answerRequests('/users', { items: [LONG_NAME_ACCOUNT], nextCursor: null });
      await tools.answerRequests(`/users/${LONG_NAME_ACCOUNT.id}`, LONG_NAME_ACCOUNT);
    },
    prepare: page => page.getByText(LONG_NAME_ACCOUNT.name).click(),
  },
  { name: 'coach-picker', prepare: openAccount('Maya Okafor', 'Change coach') },
  { name: 'membership-form', prepare: openAccount('Rafael Costa', 'Edit membership') },
  { name: 'email-form', prepare: openAccount('Bea Conti', 'Change email') },
  { name: 'invite', prepare: page => pressButton(page, 'Invite') },
  {
    name: 'invite-errors',
    prepare: async page => {
      await pressButton(page, 'Invite');
      await pressButton(page, 'Send invitation');
    },
  },
  {
    name: 'empty',
    setUp: tools => tools.answerRequests('/users', EMPTY_PAGE),
  },
  ...buildStateScenes('/users'),
  ...groupScenes('detail', { prepare: openAccount('Maya Okafor') }, buildRequestScenes('/users/')),
  ...groupScenes(
    'pass',
    { prepare: page => enterSearch(page, UNKNOWN_PASS_CODE) },
    buildRequestScenes('/passes'),
  ),
];

export default scenes.map(scene => ({ login: 'staff', ...scene }));
