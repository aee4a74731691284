import { describe, expect, test } from 'vitest';

import { getMove } from '@/data/moves/catalog';
import { getCaption } from '@/domain/player/captions';

import { openPlayer, recordSpeech, startRoutine, storeRoutine, t } from './playerHarness';
import { launchStore } from '../../stand-ins/launchStore';

const COUNT_WORDS = ['Three', 'Two', 'One'];
const FIRST_MOVE_CUES = getMove('seated-open-close').cueKeys.map((key) => t(key));

describe('speech', () => {
  test('opens with when to stop, how to set up the equipment and the first position', async () => {
    const store = await launchStore();
    const player = await openPlayer(store, storeRoutine(store));

    player.advanceTime(14.9);

    expect(store.services.voice.spokenTexts).toEqual([
      'Stop if anything hurts.',
      'Use a firm chair with no wheels, against a wall.',
      t('movesSeated.seatedOpenClose.setup'),
      ...COUNT_WORDS,
    ]);
  });

  test('holds the safety instructions until a slow speech engine has started', async () => {
    const store = await launchStore();
    const { voice } = store.services;
    let finishPreparing = () => {};
    voice.prepare = () => new Promise((resolve) => (finishPreparing = () => resolve(true)));
    const player = await openPlayer(store, storeRoutine(store));
    const utterances = recordSpeech(store.services);
    player.advanceTime(2.9);

    finishPreparing();
    await store.waitForWrites();
    player.advanceTime(0.1);

    expect(utterances).toMatchObject([{ text: 'Stop if anything hurts.', startSec: 3 }]);
  });

  test('names a move, cues two repetitions, marks halfway and counts down', async () => {
    const { player, voice } = await startRoutine();

    player.advanceTime(45);

    expect(voice.spokenTexts).toEqual([
      'Open and Close',
      ...FIRST_MOVE_CUES,
      ...FIRST_MOVE_CUES,
      'Halfway.',
      ...COUNT_WORDS,
    ]);
  });

  test('keeps cueing to the end of a move that faces the wall', async () => {
    const { store, player } = await startRoutine({ moveIds: ['wall-push-up'], workSec: 60 });
    player.advanceTime(45);
    const utterances = recordSpeech(store.services);

    player.playToEnd(100);

    expect(utterances.map(({ text }) => text)).toContain(t('movesWall.wallPushUp.cues.bend'));
  });

  test('says the next move and its position once in a rest, even a lengthened one', async () => {
    const { store, player } = await startRoutine();
    player.advanceTime(45);
    const utterances = recordSpeech(store.services);

    player.advanceTime(10);
    player.sendCommand('extendRest');
    player.advanceTime(19.9);

    expect(utterances.map(({ text }) => text)).toEqual([
      'Rest. Next: Seated Cloud Hands.',
      t('movesSeated.seatedCloudHands.setup'),
      ...COUNT_WORDS,
    ]);
  });

  test('lets a 16-second name finish, drops halfway and counts on time', async () => {
    const store = await launchStore();
    const utterances = recordSpeech(store.services, (text) =>
      text === 'Open and Close' ? 16 : 0.5,
    );
    const { player } = await startRoutine({ workSec: 30 }, store);

    player.advanceTime(30);

    expect(utterances).toMatchObject([
      { text: 'Open and Close', startSec: 0, isInterrupted: false },
      { text: 'Three', startSec: 27 },
      { text: 'Two', startSec: 28 },
      { text: 'One', startSec: 29 },
    ]);
  });

  test('speaks each count once when every tick is 40 ms late', async () => {
    const { player, voice } = await startRoutine();

    player.playToEnd(140);

    const phaseCount = 5;
    expect(voice.spokenTexts.filter((text) => COUNT_WORDS.includes(text))).toEqual(
      Array.from({ length: phaseCount }, () => COUNT_WORDS).flat(),
    );
  });

  test('does not repeat a line after a pause', async () => {
    const { player, voice } = await startRoutine();

    player.sendCommand('pause');
    player.sendCommand('play');
    player.advanceTime(0.5);

    expect(voice.spokenTexts).toEqual(['Open and Close']);
  });

  test.each(['pause', 'skip', 'previous', 'exit'] as const)('stops on %s', async (command) => {
    const store = await launchStore();
    recordSpeech(store.services, () => 2);
    const { player, voice } = await startRoutine({}, store);

    player.sendCommand(command);

    expect(voice.isSpeaking()).toBe(false);
  });

  test('stops at once and stays silent when the voice is turned off', async () => {
    const store = await launchStore();
    const utterances = recordSpeech(store.services, () => 2);
    const { player } = await startRoutine({}, store);

    player.toggleVoice();
    player.playToEnd(100);

    expect(utterances).toMatchObject([{ text: 'Open and Close', isInterrupted: true }]);
  });
});

describe('chimes', () => {
  const ONE_MOVE = { moveIds: ['seated-open-close'] };

  test('play at 3-2-1 and at the end of a phase', async () => {
    const { player, chimes } = await startRoutine();

    player.advanceTime(45);

    expect(chimes.playedChimes).toEqual(['count', 'count', 'count', 'phaseEnd']);
  });

  test('are prepared, which sets the audio mode, before the first word', async () => {
    const store = await launchStore();

    await openPlayer(store, storeRoutine(store));

    expect(store.services.chimes.isPrepared).toBe(true);
    expect(store.services.voice.spokenTexts).toEqual([]);
  });

  test('stay silent when they are turned off', async () => {
    const store = await launchStore({ profile: { chimesOn: false } });
    const { player, chimes } = await startRoutine(ONE_MOVE, store);

    player.playToEnd();

    expect(chimes.playedChimes).toEqual([]);
  });

  test.each([
    ['there is no voice', () => Promise.resolve(false)],
    ['the voice never becomes ready', () => new Promise<boolean>(() => {})],
  ])('keep time with the captions when %s', async (_, prepareVoice) => {
    const store = await launchStore();
    store.services.voice.prepare = prepareVoice;
    const { player, chimes, clock } = await startRoutine(ONE_MOVE, store);
    const firstCaption = getCaption(player.getScript(), 0);

    player.playToEnd();

    expect(firstCaption).toBe(FIRST_MOVE_CUES[0]);
    expect(chimes.playedChimes).toEqual(['count', 'count', 'count', 'sessionEnd']);
    expect(clock.getMonotonicMs()).toBe(45_000);
  });
});
