import { writeFileSync } from 'node:fs';

import { SAMPLE_RATE_HZ, synthesizeChime } from './bellSynthesis';
import { CHIME_SCORES } from './chimeScores';
import { encodeWav } from './wavEncoding';

for (const [fileName, score] of Object.entries(CHIME_SCORES)) {
  writeFileSync(`assets/sounds/${fileName}`, encodeWav(synthesizeChime(score), SAMPLE_RATE_HZ));
}
