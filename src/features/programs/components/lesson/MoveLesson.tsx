import { type ReactElement, useState } from 'react';

import type { Move } from '@/data/moves/move';

import { LessonOptionButtons } from './LessonOptionButtons';
import { MoveDemonstration } from './MoveDemonstration';
import { MoveInstructions } from './MoveInstructions';
import type { LessonOptions } from '../../model/lessonOptions';

type MoveLessonProps = { move: Move; initialOptions: LessonOptions };

export function MoveLesson({ move, initialOptions }: MoveLessonProps): ReactElement {
  const [options, setOptions] = useState(initialOptions);
  return (
    <>
      <MoveDemonstration move={move} options={options} />
      <LessonOptionButtons pattern={move.timing.pattern} options={options} onChange={setOptions} />
      <MoveInstructions move={move} version={options.version} side={options.side} />
    </>
  );
}
