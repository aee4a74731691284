import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, View } from 'react-native';

import { ListCell } from '@/components/navigation/ListCell';
import { selectStepEntriesByDate } from '@/state/stepEntries';
import { selectWeightEntries } from '@/state/weightEntries';

import { getButton, pressButton } from './support/buttons';
import { renderApp } from './support/renderApp';
import { TODAY } from '../stand-ins/records';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
}));

test('quick-add gives haptic feedback', async () => {
  await renderApp('/progress');

  await pressButton('Add 500 steps');

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a double tap on Save adds one step entry', async () => {
  const { store } = await renderApp('/progress');
  fireEvent.press(getButton('Add steps'));
  fireEvent.changeText(screen.getByLabelText('Number of steps'), '2500');
  const saveButton = getButton('Save');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(selectStepEntriesByDate(store.getState(), TODAY)).toMatchObject([{ steps: 2500 }]);
});

test('a weight is saved on the date picked in the calendar', async () => {
  const { store } = await renderApp('/progress?section=weight');

  fireEvent.press(getButton('Add weight'));
  fireEvent.changeText(screen.getByLabelText('Weight (kg)'), '93,5');
  fireEvent.press(getButton('Date · Today'));
  fireEvent.press(screen.getByLabelText('Monday, January 4'));
  await pressButton('Save');

  expect(selectWeightEntries(store.getState())).toMatchObject([
    { date: '2027-01-04', weightKg: 93.5 },
  ]);
});

test('a screen reader is told of the day that the date switcher selects', async () => {
  await renderApp('/progress');

  await pressButton('Previous day');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Thursday, January 7',
  );
});

test('a layout event that arrives after its row was deleted is ignored', async () => {
  const weightEntries = [{ id: 'weight', date: TODAY, weightKg: 70 }];
  await renderApp('/progress?section=weight', { weightEntries });
  const { onLayout } = screen.UNSAFE_getByType(ListCell).findByType(View).props;

  await pressButton(/^Delete/);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
