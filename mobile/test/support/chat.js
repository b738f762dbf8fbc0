import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { emitMessage, emitMessageRead, MESSAGE_NEW_EVENT } from '../../src/api/chat';
import { createSocketClient } from '../../src/api/socketClient';
import { launchSignedInApp } from './app';
import { registerCleanup } from './cleanups';
import { fillField, openTab, pressButton } from './interactions';

/** Connects `user`, who has one thread, as the other end of a conversation with the rendered app. */
export const connectPeer = async (server, user) => {
  const { email, password } = user;
  const { accessToken } = await server.client.post('/auth/login', { email, password });
  const api = await server.createApiClient(user);
  const [{ id: threadId }] = (await api.get('/threads')).items;
  const socket = createSocketClient(server.url, { getAccessToken: () => accessToken });
  registerCleanup(socket.close);

  const receivedMessages = [];
  socket.subscribe(MESSAGE_NEW_EVENT, message => receivedMessages.push(message));
  await new Promise(resolve => {
    socket.subscribe('connect', resolve);
    socket.connect();
  });

  return {
    receivedMessages,
    sendText: text => emitMessage(socket, { threadId, clientId: randomUUID(), text }),
    markRead: message => emitMessageRead(socket, { threadId, upTo: message.id }),
    fetchHistory: async () => (await api.get(`/threads/${threadId}/messages`)).items,
  };
};

/** Opens the empty thread of `member` in the app, with `coach` as the connected peer. */
export const launchOnMemberChat = async (server, { coach, member }) => {
  const peer = await connectPeer(server, coach);
  const device = await launchSignedInApp(server, member);
  await openTab('Chat');
  await screen.findByLabelText('Write a message');
  return { device, peer };
};

export const submitMessage = async text => {
  await fillField('Message', text);
  await pressButton('Send');
};

export const submitImage = async () => {
  await pressButton('Attach a photo');
  await pressButton('Choose from library');
  await screen.findByText('Photo attached');
  await pressButton('Send');
};

export const waitUntilRead = peer =>
  waitFor(async () => expect((await peer.fetchHistory())[0].readAt).not.toBeNull());
