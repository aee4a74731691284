import { describe, expect, test } from 'vitest';

import { listMoves } from '@/data/moves/catalog';
import { PROGRAMS } from '@/data/sessions/programs';
import { getSession } from '@/data/sessions/sessions';
import { type Language, LANGUAGES } from '@/domain/localization/language';
import { MOVE_VERSIONS } from '@/domain/movement/moveTiming';
import type { ScriptCue } from '@/domain/player/moveScript';
import { createTimeline, startPhase } from '@/domain/player/timeline';
import type { PlayerRun } from '@/domain/records/playerState';
import { type Pace, PACES } from '@/domain/records/profile';
import { REST_SEC_OPTIONS, WORK_SEC_OPTIONS } from '@/domain/records/routine';
import { createCoach } from '@/features/player/model/coach';
import { createPhaseScript, listSafetyInstructions } from '@/features/player/model/phaseScript';

import { recordSpeech } from './playerHarness';
import { createTestServices } from '../../stand-ins/createTestServices';
import { loadTranslator } from '../../stand-ins/localeFiles';
import { buildSnapshot } from '../../stand-ins/records';

const TICK_MS = 100;
const CUE_TOLERANCE_SEC = 1.5;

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

const variants = listMoves().flatMap((move) => MOVE_VERSIONS.map((version) => ({ move, version })));

function describeCue({ side, text }: ScriptCue) {
  return `${side}: ${text}`;
}

/** A cue is heard on a side if it is spoken while the teacher performs it on that side. */
function listUnheardCues(
  cues: readonly ScriptCue[],
  utterances: readonly { text: string; startSec: number }[],
) {
  const heardCues = cues.filter((cue) =>
    utterances.some(
      ({ text, startSec }) =>
        text === cue.text &&
        startSec >= cue.startSec - CUE_TOLERANCE_SEC &&
        startSec <= cue.endSec + CUE_TOLERANCE_SEC,
    ),
  );
  const heardDescriptions = new Set(heardCues.map(describeCue));
  return [...new Set(cues.map(describeCue))].filter((cue) => !heardDescriptions.has(cue));
}

describe.each(LANGUAGES)('at a realistic speaking rate in %s', (locale) => {
  const t = loadTranslator(locale);

  /** Plays one phase and returns its cues and the utterances that were spoken to their end. */
  async function playPhase(
    fields: Pick<PlayerRun, 'steps' | 'stepIndex' | 'phase'>,
    pace: Pace = 'normal',
  ) {
    const run = buildSnapshot({ ...fields, restSec: Math.min(...REST_SEC_OPTIONS) });
    const timeline = startPhase(createTimeline(run, 0), run.stepIndex, run.phase);
    const { lines, cues } = createPhaseScript(timeline, { locale, pace }, t);
    const services = createTestServices();
    const utterances = recordSpeech(services, (text) => text.length / CHARACTERS_PER_SEC[locale]);
    const coach = createCoach(services.voice);
    await coach.prepareVoice(locale);

    for (let elapsedMs = 0; elapsedMs < timeline.phaseDurationSec * 1000; elapsedMs += TICK_MS) {
      coach.speakDueLine(lines, elapsedMs / 1000);
      services.clock.advanceTime(TICK_MS);
    }
    services.voice.stop();
    const heardUtterances = utterances.filter(({ isInterrupted }) => !isInterrupted);
    return { cues, heardUtterances, heardTexts: heardUtterances.map(({ text }) => text) };
  }

  test('every cue is heard on each side, in both versions, at both paces and every length', async () => {
    const unheardCues = [];
    for (const { move, version } of variants) {
      for (const sec of new Set([move.defaultSec, ...WORK_SEC_OPTIONS])) {
        for (const pace of PACES) {
          const steps = [{ moveId: move.id, sec, version }];
          const { cues, heardUtterances } = await playPhase(
            { steps, stepIndex: 0, phase: 'work' },
            pace,
          );
          unheardCues.push(
            ...listUnheardCues(cues, heardUtterances).map(
              (cue) => `${move.id} (${version}, ${sec} s, ${pace}) ${cue}`,
            ),
          );
        }
      }
    }

    expect(unheardCues).toEqual([]);
  });

  test('the whole count is heard at the end of every move of a session', async () => {
    const countWords = [t('player.coach.three'), t('player.coach.two'), t('player.coach.one')];
    for (const { move, version } of variants) {
      for (const pace of PACES) {
        const steps = [{ moveId: move.id, sec: move.defaultSec, version }];

        const { heardTexts } = await playPhase({ steps, stepIndex: 0, phase: 'work' }, pace);

        expect(heardTexts.slice(-3), move.id).toEqual(countWords);
      }
    }
  });

  test('the position of every move is heard in the shortest rest', async () => {
    const unheardKeys = new Set();
    for (const { move, version } of variants) {
      const step = { moveId: move.id, sec: move.defaultSec, version };
      const { heardTexts } = await playPhase({ steps: [step, step], stepIndex: 1, phase: 'rest' });
      const { setupKey } = move.versions[version];
      if (!heardTexts.includes(t(setupKey))) unheardKeys.add(setupKey);
    }

    expect([...unheardKeys]).toEqual([]);
  });

  test('the safety instructions of every session are heard in its lead-in', async () => {
    for (const sessionId of PROGRAMS.flatMap((program) => program.sessionIds)) {
      for (const version of MOVE_VERSIONS) {
        const steps = getSession(sessionId).steps.map((step) => ({ ...step, version }));

        const { heardTexts } = await playPhase({ steps, stepIndex: 0, phase: 'rest' });

        expect(heardTexts, sessionId).toEqual(
          expect.arrayContaining(listSafetyInstructions(steps, t)),
        );
      }
    }
  });
});
