import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Presses `element` and flushes microtasks. It does not await the handler, which may wait for a dialog. */
export const pressElement = element =>
  act(async () => {
    fireEvent.press(element);
  });

/** Presses the control whose accessibility label is `label`. */
export const pressButton = async label => pressElement(await screen.findByLabelText(label));

/** Presses the row or card that shows `text`. */
export const pressText = async text => pressElement(await screen.findByText(text));

export const openTab = name => pressButton(new RegExp(`^${name} tab`));

export const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

export const setSwitch = async (label, isOn) => {
  const control = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent(control, 'valueChange', isOn);
  });
};

export const waitUntilTextIsAbsent = text =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
