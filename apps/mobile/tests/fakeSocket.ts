import { act } from '@testing-library/react-native';

export function createFakeSocket() {
  const socket = {
    sentMessages: [],
    send: (text) => socket.sentMessages.push(JSON.parse(text)),
    close: jest.fn(),
    receive: (message) => socket.onmessage({ data: JSON.stringify(message) }),
  };
  return socket;
}

/** Delivers a server message on the app's current socket. */
export async function receiveMessage(services, message) {
  await act(async () => services.openWebSocket.mock.results.at(-1).value.receive(message));
}
