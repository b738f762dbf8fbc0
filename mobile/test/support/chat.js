import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { emitMessage, emitMessageRead, MESSAGE_NEW_EVENT } from '../../src/api/chat';
import { createSocketClient } from '../../src/api/socketClient';
import { registerCleanup } from './cleanups';
import { fillField, pressButton } from './interactions';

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
