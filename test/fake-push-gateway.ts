/** `launchPush` is the notification whose tap started the app. */
export function createFakePushGateway({
  permission = 'granted',
  promptAnswer = 'granted',
  token = 'test-device',
  launchPush = null,
} = {}) {
  let receiveHandler;
  let openHandler;

  return {
    permission: async () => permission,
    register: jest.fn(async () => {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission === 'granted' ? token : null;
    }),
    openSettings: jest.fn(async () => {
      permission = 'granted';
    }),
    onReceive(handler) {
      receiveHandler = handler;
      return () => (receiveHandler = undefined);
    },
    onOpen(handler) {
      openHandler = handler;
      if (launchPush) handler(launchPush);
      return () => (openHandler = undefined);
    },
    simulateReceive: (push) => receiveHandler(push),
    simulateTap: (push) => openHandler(push),
  };
}
