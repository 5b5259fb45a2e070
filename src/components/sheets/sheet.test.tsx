import { fireEvent, render, screen } from '@testing-library/react-native';

import { Sheet } from './sheet';

async function renderOpenSheet() {
  const onClose = jest.fn();
  render(<Sheet isOpen title="Choose a client" onClose={onClose} />);
  await screen.findByText('Choose a client');
  return onClose;
}

it("closes on Android's back button", async () => {
  const onClose = await renderOpenSheet();

  fireEvent(screen.getByText('Choose a client'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes on a press outside it', async () => {
  const onClose = await renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
