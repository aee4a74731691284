import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  AccessibilityInfo,
  AppState,
  type AppStateEvent,
  type AppStateStatus,
  DeviceEventEmitter,
  Platform,
} from 'react-native';

import { selectPracticeLogsByDate } from '@/state/practiceLogs';

import { pressButton } from './support/buttons';
import { renderApp } from './support/renderApp';
import { createTestServices } from '../stand-ins/createTestServices';
import { buildSnapshot, TODAY } from '../stand-ins/records';

const mockKeepAwakeTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockKeepAwakeTags.delete(tag),
}));

const appStateListeners = new Map<(status: AppStateStatus) => void, AppStateEvent>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    appStateListeners.set(listener, eventName);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function emitAppState(eventName: AppStateEvent, status: AppStateStatus) {
  return act(async () => {
    for (const [listener, listenerEventName] of appStateListeners) {
      if (listenerEventName === eventName) listener(status);
    }
  });
}

function pressSystemBack() {
  return act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else router.back();
  });
}

/** Relaunches an hour after a kill, with two of five moves completed, and accepts the prompt. */
async function resumeSession(fields: Parameters<typeof buildSnapshot>[0] = {}) {
  const services = createTestServices();
  services.clock.advanceTime(60 * 60 * 1000);
  const app = await renderApp('/', { playerState: buildSnapshot(fields) }, services);
  await pressButton('Resume');
  return { ...app, listLogs: () => selectPracticeLogsByDate(app.store.getState(), TODAY) };
}

test('stays paused after a return from the background, until Play keeps the screen on again', async () => {
  const { advanceTime } = await resumeSession();

  await emitAppState('change', 'background');
  await emitAppState('change', 'active');
  await advanceTime(1500);
  expect(screen.getByLabelText('20 seconds left')).toBeOnTheScreen();

  await pressButton('Play');
  expect(mockKeepAwakeTags.size).toBe(1);
});

test('ends a run that stayed in the background for over two hours', async () => {
  const { services, listLogs } = await resumeSession();
  await emitAppState('change', 'background');

  services.clock.advanceTime(121 * 60 * 1000);
  await emitAppState('change', 'active');

  expect(listLogs()).toMatchObject([{ status: 'partial', completedMoves: 2 }]);
  expect(screen.queryByRole('timer')).toBeNull();
});

test('withdraws a resume prompt that stayed unanswered for over two hours', async () => {
  const { services, store } = await renderApp('/', { playerState: buildSnapshot() });
  await emitAppState('change', 'background');

  services.clock.advanceTime(121 * 60 * 1000);
  await emitAppState('change', 'active');

  expect(screen.queryByText('Resume your session?')).toBeNull();
  expect(selectPracticeLogsByDate(store.getState(), TODAY)).toMatchObject([{ status: 'partial' }]);
});

test('pauses for a call', async () => {
  await resumeSession();

  await emitAppState(Platform.OS === 'android' ? 'blur' : 'change', 'inactive');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test.each([
  ['Exit', () => pressButton('Exit')],
  ['Back', pressSystemBack],
])('%s asks, logs once without the time away and releases the screen', async (_, requestExit) => {
  const { advanceTime, listLogs } = await resumeSession();

  await requestExit();
  await advanceTime(1000);
  await pressButton('Leave session');
  await advanceTime(200);

  expect(listLogs()).toMatchObject([
    { status: 'partial', completedMoves: 2, totalMoves: 5, durationSec: 145 },
  ]);
  expect(mockKeepAwakeTags.size).toBe(0);
  expect(screen.queryByRole('timer')).toBeNull();
});

test('finishing releases the screen', async () => {
  const { advanceTime } = await resumeSession({ stepIndex: 4, remainingSec: 0.2 });
  expect(mockKeepAwakeTags.size).toBe(1);

  await advanceTime(300);

  expect(screen.getByText('Saved automatically')).toBeOnTheScreen();
  expect(mockKeepAwakeTags.size).toBe(0);
});

test('keeps the note when the end screen is left with Back', async () => {
  const { advanceTime, listLogs } = await resumeSession({ stepIndex: 4, remainingSec: 0.1 });
  await advanceTime(200);

  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Knees felt good ');
  await pressSystemBack();

  expect(listLogs()).toMatchObject([{ status: 'completed', note: 'Knees felt good' }]);
});

test('does not offer to resume the run being played', async () => {
  const { advanceTime } = await resumeSession({ remainingSec: 19.1 });

  await advanceTime(200);

  expect(screen.queryByText('Resume your session?', { includeHiddenElements: true })).toBeNull();
});

test('tells a screen reader of a new move, and not of each second', async () => {
  const { advanceTime } = await resumeSession({ phase: 'rest', remainingSec: 0.1 });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await advanceTime(1200);

  expect(announce).toHaveBeenCalledTimes(1);
});

test('tracks the start of a new session', async () => {
  const { services } = await renderApp('/player?sourceType=session&sourceId=seated-1');

  expect(services.usage.events).toEqual(['practiceStarted']);
});
