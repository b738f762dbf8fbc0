import { chooseLibraryImage } from '../imageActions.js';
import { fillField, pressButton } from '../pageActions.js';
import { LONG_NAME } from '../profileOverrides.js';
import {
  buildClientLink,
  buildRequestScenes,
  buildStateScenes,
  EMPTY_PAGE,
  groupScenes,
  UNKNOWN_ID,
} from '../sceneBuilders.js';

const THREAD_LIST = /^\/threads(\?|$)/;
const HISTORY = /\/messages/;

const buildPage = items => ({ items, nextCursor: null });

/** Serves the seeded conversation as already read, so that opening it changes no unread count. */
const serveConversation =
  (login, getThreads = thread => [thread]) =>
  async tools => {
    const member = await tools.callApi('member', 'GET', '/me');
    const [thread] = (await tools.callApi(login, 'GET', `/threads?memberId=${member.id}`)).items;
    const { items } = await tools.callApi(login, 'GET', `/threads/${thread.id}/messages`);
    await tools.answerRequests(THREAD_LIST, buildPage(getThreads({ ...thread, unreadCount: 0 })));
    await tools.answerRequests(
      HISTORY,
      buildPage(items.map(item => ({ ...item, readAt: item.sentAt }))),
    );
  };

const serveClosedThread = serveConversation('member', thread => [{ ...thread, isOpen: false }]);

const submitMessage = async (page, text) => {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
};

const memberScenes = [
  { name: 'thread' },
  {
    name: 'offline',
    prepare: async (page, tools) => {
      await tools.goOffline();
      await page.getByText('Messages will send').waitFor();
      await submitMessage(page, '105 for five. New best!');
    },
  },
  { name: 'photo-viewer', prepare: page => pressButton(page, 'Open photo') },
  {
    name: 'attachment',
    prepare: async page => {
      const image = await page.screenshot();
      await pressButton(page, 'Attach a photo');
      await chooseLibraryImage(page, image);
      await fillField(
        page,
        'Message',
        'Is this the right bar for deadlifts, or should I use the other one?',
      );
    },
  },
  {
    name: 'too-long',
    prepare: page => fillField(page, 'Message', 'One more thing about my squat. '.repeat(66)),
  },
  {
    name: 'new-coach',
    setUp: async tools => {
      await serveConversation('member', thread => [
        { ...thread, isOpen: false },
        { ...thread, id: UNKNOWN_ID, lastMessage: null, peer: { id: UNKNOWN_ID, name: LONG_NAME } },
      ])(tools);
      await tools.answerRequests(HISTORY, EMPTY_PAGE);
    },
  },
  { name: 'no-coach', login: 'newMember', setUp: undefined },
  { name: 'no-coach-with-history', setUp: serveClosedThread },
  {
    name: 'earlier-thread',
    setUp: serveClosedThread,
    prepare: page => pressButton(page, /^Jonas Lind/),
  },
  ...buildRequestScenes(HISTORY),
].map(scene => ({
  login: 'member',
  link: 'topset://chat',
  setUp: serveConversation('member'),
  ...scene,
}));

const coachScenes = [
  { name: 'list' },
  { name: 'empty', setUp: tools => tools.answerRequests(THREAD_LIST, EMPTY_PAGE) },
  ...buildStateScenes(THREAD_LIST),
  { name: 'thread', link: buildClientLink('/chat'), setUp: serveConversation('coach') },
  {
    name: 'rejected-message',
    setUp: serveConversation('coach', thread => [{ ...thread, id: UNKNOWN_ID }]),
    prepare: async page => {
      await pressButton(page, /^Maya Okafor/);
      await submitMessage(page, 'How did it go?');
      await page.getByText('Edit text').waitFor();
    },
  },
  { name: 'no-access', link: `topset://clients/${UNKNOWN_ID}/chat` },
];

export default [
  ...memberScenes,
  ...groupScenes('coach', { login: 'coach', link: 'topset://chats' }, coachScenes),
];
