import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Modal, Platform } from 'react-native';

import { selectWeightEntries } from '@/state/weightEntries';

import { pressButton } from './support/buttons';
import { renderApp } from './support/renderApp';
import { TODAY } from '../stand-ins/records';

const initialWindow = Dimensions.get('window');

/** iOS reports the end of a hidden modal's closing animation. */
async function finishDismissals() {
  const hiddenModals = screen
    .UNSAFE_queryAllByType(Modal)
    .filter(({ props }) => props.visible === false);
  await act(async () => hiddenModals.forEach(({ props }) => props.onDismiss()));
}

async function typeSecondWeightOfToday() {
  const weightEntries = [{ id: 'weight', date: TODAY, weightKg: 70 }];
  const app = await renderApp('/progress?section=weight', { weightEntries });
  await pressButton('Add weight');
  fireEvent.changeText(screen.getByLabelText('Weight (kg)'), '71');
  return app;
}

test('only iOS keeps a sheet open while its dialog closes', async () => {
  await typeSecondWeightOfToday();
  await pressButton('Close');

  await pressButton(/^Discard/);

  expect(screen.queryAllByLabelText('Weight (kg)')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('discarding closes the sheet once its dialog has closed', async () => {
  await typeSecondWeightOfToday();
  await pressButton('Close');

  await pressButton(/^Discard/);
  await finishDismissals();

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('replacing saves the weight once its dialog has closed', async () => {
  const { store } = await typeSecondWeightOfToday();
  await pressButton('Save');

  await pressButton(/^Replace/);
  await finishDismissals();

  expect(selectWeightEntries(store.getState())).toMatchObject([{ weightKg: 71 }]);
});

test('a tapped reminder keeps the input of an open sheet', async () => {
  const { services, advanceTime } = await renderApp('/settings/goals');
  await pressButton(/Step/);
  fireEvent.changeText(screen.getByDisplayValue('6000'), '7500');

  await act(async () => services.reminders.emitTap());
  await advanceTime(100);

  expect(screen.getByDisplayValue('7500')).toBeOnTheScreen();
});

describe('with the keyboard open', () => {
  const keyboardEvent = { endCoordinates: { screenX: 0, screenY: 180, width: 844, height: 210 } };

  afterEach(() =>
    act(async () => {
      DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent);
      Dimensions.set({ window: initialWindow });
    }),
  );

  test.each([
    { behavior: 'keeps its footer in portrait', width: 390, height: 844, expectedCount: 1 },
    { behavior: 'hides its footer in landscape', width: 844, height: 390, expectedCount: 0 },
  ])('a sheet $behavior', async ({ width, height, expectedCount }) => {
    Dimensions.set({ window: { ...initialWindow, width, height } });
    await typeSecondWeightOfToday();

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));

    expect(screen.queryAllByRole('button', { name: 'Save' })).toHaveLength(expectedCount);
  });
});
