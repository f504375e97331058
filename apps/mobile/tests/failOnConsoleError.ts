import { format } from 'node:util';

/** Navigation, lists and toasts update from their own timers, which a test cannot wrap in `act`. */
const actWarningPattern = /act\(\.\.\.\)/;

let messages;

beforeEach(() => {
  messages = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => messages.push(format(...values)));
});

afterEach(() => expect(messages.filter((message) => !actWarningPattern.test(message))).toEqual([]));
