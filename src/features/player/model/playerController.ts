import type { TFunction } from 'i18next';

import { applyCommand, type PlayerCommand } from '@/domain/player/commands';
import type { CoachScript } from '@/domain/player/moveScript';
import {
  advanceTimeline,
  createTimeline,
  getCountdownSec,
  getPhaseElapsedSec,
  isActive,
  type Timeline,
} from '@/domain/player/timeline';
import type { PlayerRun } from '@/domain/records/playerState';
import type { Pace, Profile } from '@/domain/records/profile';
import type { Services } from '@/services/services';
import { endPractice, savePlayerSnapshot } from '@/state/playerSnapshot';
import { selectProfile, updateProfile } from '@/state/profile';
import type { AppStore } from '@/state/store';

import { createCoach } from './coach';
import { createPhaseScript } from './phaseScript';
import { findTickChime } from './tickChime';

export type PlayerController = {
  getTimeline(): Timeline;
  getScript(): CoachScript;
  subscribe(listener: () => void): () => void;
  /** Prepares the sounds and stores the first snapshot. */
  start(): void;
  /** Advances the timeline to the clock's time. */
  tick(): void;
  sendCommand(command: PlayerCommand): void;
  setPace(pace: Pace): void;
  toggleVoice(): void;
};

type PlayerDependencies = {
  store: Pick<AppStore, 'dispatch' | 'getState'>;
  services: Services;
  t: TFunction;
};

/** Holds the timeline of `run` and performs its effects: speech, chimes, snapshots and the log. */
export function createPlayerController(
  run: PlayerRun,
  { store, services, t }: PlayerDependencies,
): PlayerController {
  const { chimes, clock, usage, voice } = services;
  const getProfile = (): Profile => selectProfile(store.getState());
  const coach = createCoach(voice);
  const listeners = new Set<() => void>();
  let timeline = createTimeline(run, clock.getMonotonicMs());
  let script = createPhaseScript(timeline, getProfile(), t);

  function endRun(): void {
    const isCompleted =
      timeline.status === 'finished' && timeline.run.completedStepIndexes.length > 0;
    void store.dispatch(endPractice(timeline.run, isCompleted ? 'completed' : 'partial'));
    if (!isCompleted) return;
    usage.track('practiceCompleted');
    if (getProfile().voiceOn) voice.speak(t('player.coach.finished'));
  }

  /** For every change other than time passing within a phase. */
  function applyTransition(next: Timeline): void {
    const isNewPhase = next.phaseId !== timeline.phaseId;
    const isNewSide = next.run.phase === 'work' && next.run.mirrored !== timeline.run.mirrored;
    if (isNewPhase || isNewSide || next.status !== 'playing') voice.stop();
    if (isNewPhase) coach.restartScript();

    timeline = next;
    script = createPhaseScript(timeline, getProfile(), t);
    if (isActive(timeline)) store.dispatch(savePlayerSnapshot(timeline.run));
    else endRun();
  }

  function advanceToNow(): void {
    const previous = timeline;
    const next = advanceTimeline(previous, clock.getMonotonicMs());
    const chimeName = findTickChime(previous, next);
    if (chimeName && getProfile().chimesOn) chimes.play(chimeName);

    if (next.phaseId !== previous.phaseId || next.status !== previous.status) {
      applyTransition(next);
      return;
    }
    timeline = next;
    const isNewSecond = getCountdownSec(next) !== getCountdownSec(previous);
    if (isNewSecond) store.dispatch(savePlayerSnapshot(next.run));
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    getTimeline: () => timeline,
    getScript: () => script,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    start() {
      void chimes.prepare();
      void coach.prepareVoice(getProfile().locale);
      // The time that the first render took is not practice time.
      timeline = { ...timeline, updatedAtMs: clock.getMonotonicMs() };
      store.dispatch(savePlayerSnapshot(timeline.run));
    },

    tick() {
      advanceToNow();
      if (timeline.status === 'playing' && getProfile().voiceOn) {
        coach.speakDueLine(script.lines, getPhaseElapsedSec(timeline));
      }
      notifyListeners();
    },

    sendCommand(command) {
      advanceToNow();
      const next = applyCommand(timeline, command);
      if (next !== timeline) applyTransition(next);
      notifyListeners();
    },

    setPace(pace) {
      store.dispatch(updateProfile({ pace }));
      script = createPhaseScript(timeline, getProfile(), t);
      notifyListeners();
    },

    toggleVoice() {
      store.dispatch(updateProfile({ voiceOn: !getProfile().voiceOn }));
      voice.stop();
    },
  };
}
