import { isActive } from '@/domain/player/timeline';
import type { PracticeSource } from '@/domain/records/practiceLog';
import { createPlayerController } from '@/features/player/model/playerController';
import { resolvePlayerEntry } from '@/features/player/model/playerEntry';
import { selectPlayerSnapshot } from '@/state/playerSnapshot';
import { selectPracticeLogsByMonth } from '@/state/practiceLogs';
import { type RoutineInput, saveRoutine } from '@/state/routines';

import { launchStore, type TestStore } from '../../stand-ins/launchStore';
import { loadTranslator } from '../../stand-ins/localeFiles';

export const t = loadTranslator('en');

/** Opens the player as its screen does. The store's test clock drives it. */
export async function openPlayer(store: TestStore, params: Record<string, unknown>) {
  const { services } = store;
  const entry = resolvePlayerEntry(params, store.getState(), services);
  if (!('run' in entry)) throw new Error(`params resolved to an entry of kind "${entry.kind}".`);
  const player = createPlayerController(entry.run, { store, services, t });
  player.start();
  await store.waitForWrites();

  function advanceTime(durationSec: number, tickMs = 100) {
    for (let elapsedMs = 0; elapsedMs < Math.round(durationSec * 1000); elapsedMs += tickMs) {
      services.clock.advanceTime(tickMs);
      player.tick();
    }
  }

  function playToEnd(tickMs = 1000) {
    while (isActive(player.getTimeline())) advanceTime(tickMs / 1000, tickMs);
  }

  return { ...player, advanceTime, playToEnd, getRun: () => player.getTimeline().run };
}

export function resumePlayer(store: TestStore) {
  return openPlayer(store, { resumeSavedAt: selectPlayerSnapshot(store.getState())?.savedAt });
}

/** By default, three moves of 45 seconds with rests of 15. */
export function storeRoutine(store: TestStore, fields: Partial<RoutineInput> = {}): PracticeSource {
  const moveIds = ['seated-open-close', 'seated-cloud-hands', 'seated-settle'];
  const routine = store.dispatch(
    saveRoutine({
      id: store.services.device.createId(),
      name: 'Evening',
      moveIds,
      workSec: 45,
      restSec: 15,
      ...fields,
    }),
  );
  return { sourceType: 'routine', sourceId: routine.id };
}

/** Starts the first move of a routine at monotonic time 0. */
export async function startRoutine(fields: Partial<RoutineInput> = {}, existingStore?: TestStore) {
  const store = existingStore ?? (await launchStore());
  const player = await openPlayer(store, storeRoutine(store, fields));
  player.sendCommand('endRest');
  player.tick();
  return { store, player, ...store.services };
}

export function listLogs(store: TestStore) {
  return selectPracticeLogsByMonth(store.getState(), '2027-01');
}

/** Makes each utterance last `getSpeechSec(text)`, unless it is interrupted, and records it. */
export function recordSpeech(
  { clock, voice }: TestStore['services'],
  getSpeechSec: (text: string) => number = () => 0,
) {
  const utterances: { text: string; startSec: number; endSec: number; isInterrupted: boolean }[] =
    [];
  const getNowSec = () => clock.getMonotonicMs() / 1000;
  const findActive = () =>
    utterances
      .slice(-1)
      .find(({ endSec, isInterrupted }) => !isInterrupted && endSec > getNowSec());

  voice.isSpeaking = () => findActive() !== undefined;
  voice.stop = () => {
    const active = findActive();
    if (active) active.isInterrupted = true;
  };
  voice.speak = (text) => {
    voice.stop();
    const startSec = getNowSec();
    utterances.push({
      text,
      startSec,
      endSec: startSec + getSpeechSec(text),
      isInterrupted: false,
    });
  };
  return utterances;
}
