import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import countSound from '@/assets/sounds/count.wav';
import phaseEndSound from '@/assets/sounds/phase-end.wav';
import sessionEndSound from '@/assets/sounds/session-end.wav';

import { configureAudioMode } from '../audioMode';
import type { ChimeName, Chimes } from './chimes';

type ChimePlayers = Record<ChimeName, AudioPlayer>;

// Otherwise iOS deactivates the audio session after each chime, which cuts off speech.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

async function createPlayers(): Promise<ChimePlayers> {
  await configureAudioMode();
  return {
    count: createAudioPlayer(countSound, PLAYER_OPTIONS),
    phaseEnd: createAudioPlayer(phaseEndSound, PLAYER_OPTIONS),
    sessionEnd: createAudioPlayer(sessionEndSound, PLAYER_OPTIONS),
  };
}

export function createExpoChimes(): Chimes {
  let players: Promise<ChimePlayers> | undefined;

  function loadPlayers(): Promise<ChimePlayers> {
    players ??= createPlayers();
    return players;
  }

  async function playFromStart(chimeName: ChimeName): Promise<void> {
    const player = (await loadPlayers())[chimeName];
    await player.seekTo(0);
    player.play();
  }

  return {
    async prepare() {
      await loadPlayers().catch(() => undefined);
    },
    play(chimeName) {
      playFromStart(chimeName).catch(() => undefined);
    },
  };
}
