import { describe, expect, test } from 'vitest';

import { MOVES } from '@/data/moves/catalog';
import { PROGRAMS } from '@/data/sessions/programs';
import { getSession } from '@/data/sessions/sessions';
import type { Language } from '@/domain/localization/language';
import { MOVE_VERSIONS } from '@/domain/movement/moveTiming';
import { createTimeline, startPhase } from '@/domain/player/timeline';
import type { PlayerRun } from '@/domain/records/playerState';
import { type Pace, PACES } from '@/domain/records/profile';
import { REST_SEC_OPTIONS, WORK_SEC_OPTIONS } from '@/domain/records/routine';
import { createCoach } from '@/features/player/model/coach';
import { createPhaseScript, listSafetyInstructions } from '@/features/player/model/phaseScript';

import { recordSpeech, translatedLanguages } from './playerHarness';
import { createTestServices } from '../../stand-ins/createTestServices';
import { loadTranslator } from '../../stand-ins/localeFiles';
import { buildSnapshot } from '../../stand-ins/records';

const TICK_MS = 100;

/** The simulated voice, independent of the app's estimate. English is about 160 words a minute. */
const CHARACTERS_PER_SEC: Record<Language, number> = {
  en: 14,
  es: 14.5,
  fr: 15.5,
  de: 14.5,
  it: 14.5,
  pt: 14,
  ru: 13.5,
  ja: 6,
  ko: 7.5,
  zh: 4.6,
};

const variants = MOVES.flatMap((move) => MOVE_VERSIONS.map((version) => ({ move, version })));

describe.each(translatedLanguages)('at a realistic speaking rate in %s', (locale) => {
  const t = loadTranslator(locale);

  /** Plays one phase and returns the texts that were spoken to their end. */
  async function listHeardTexts(
    fields: Pick<PlayerRun, 'steps' | 'stepIndex' | 'phase'>,
    pace: Pace = 'normal',
  ) {
    const run = buildSnapshot({ ...fields, restSec: Math.min(...REST_SEC_OPTIONS) });
    const timeline = startPhase(createTimeline(run, 0), run.stepIndex, run.phase);
    const { lines } = createPhaseScript(timeline, { locale, pace }, t);
    const services = createTestServices();
    const utterances = recordSpeech(services, (text) => text.length / CHARACTERS_PER_SEC[locale]);
    const coach = createCoach(services.voice);
    await coach.prepareVoice(locale);

    for (let elapsedMs = 0; elapsedMs < timeline.phaseDurationSec * 1000; elapsedMs += TICK_MS) {
      coach.speakDueLine(lines, elapsedMs / 1000);
      services.clock.advanceTime(TICK_MS);
    }
    services.voice.stop();
    return utterances.filter(({ isInterrupted }) => !isInterrupted).map(({ text }) => text);
  }

  test('every cue of every move is heard, in both versions, at both paces and every length', async () => {
    const unheardCues = [];
    for (const { move, version } of variants) {
      for (const sec of new Set([move.defaultSec, ...WORK_SEC_OPTIONS])) {
        for (const pace of PACES) {
          const steps = [{ moveId: move.id, sec, version }];
          const heardTexts = await listHeardTexts({ steps, stepIndex: 0, phase: 'work' }, pace);
          unheardCues.push(
            ...move.versions[version].cues
              .filter(
                ({ left, right }) =>
                  !heardTexts.includes(t(left)) && !heardTexts.includes(t(right)),
              )
              .map(({ left }) => `${left} (${version}, ${sec} s, ${pace})`),
          );
        }
      }
    }

    expect(unheardCues).toEqual([]);
  });

  test('the position of every move is heard in the shortest rest', async () => {
    const unheardKeys = new Set();
    for (const { move, version } of variants) {
      const step = { moveId: move.id, sec: move.defaultSec, version };
      const heardTexts = await listHeardTexts({ steps: [step, step], stepIndex: 1, phase: 'rest' });
      const { setupKey } = move.versions[version];
      if (!heardTexts.includes(t(setupKey))) unheardKeys.add(setupKey);
    }

    expect([...unheardKeys]).toEqual([]);
  });

  test('the safety instructions of every session are heard in its lead-in', async () => {
    for (const sessionId of PROGRAMS.flatMap((program) => program.sessionIds)) {
      for (const version of MOVE_VERSIONS) {
        const steps = getSession(sessionId).steps.map((step) => ({ ...step, version }));

        const heardTexts = await listHeardTexts({ steps, stepIndex: 0, phase: 'rest' });

        expect(heardTexts, sessionId).toEqual(
          expect.arrayContaining(listSafetyInstructions(steps, t)),
        );
      }
    }
  });
});
