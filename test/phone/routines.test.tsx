import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectRoutines } from '@/state/routines';

import { renderApp } from './support/renderApp';
import { buildRoutine } from '../stand-ins/records';

test('a double tap on Save creates one routine', async () => {
  const { store } = await renderApp('/routines/new?sessionId=flow-1');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(selectRoutines(store.getState())).toHaveLength(1);
});

test('a routine of only unknown moves cannot be started', async () => {
  await renderApp('/routines/routine', { routines: [buildRoutine({ moveIds: ['unknown-move'] })] });

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test.each([
  '/programs/unknown',
  '/sessions/unknown',
  '/moves/unknown',
  '/routines/unknown',
  '/routines/unknown/edit',
])('%s offers a way back', async (path) => {
  await renderApp(path);

  expect(screen.getByRole('button', { name: 'Back to Today' })).toBeOnTheScreen();
});
