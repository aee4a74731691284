import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Move } from '@/data/moves/move';
import { SPACING } from '@/theme/metrics';

import { LessonOptionButtons } from './LessonOptionButtons';
import { MoveDemonstration } from './MoveDemonstration';
import { MoveInstructions } from './MoveInstructions';
import type { LessonOptions } from './lessonOptions';

type MoveLessonProps = { move: Move; initialOptions: LessonOptions };

export function MoveLesson({ move, initialOptions }: MoveLessonProps): ReactElement {
  const [options, setOptions] = useState(initialOptions);
  return (
    <>
      <MoveDemonstration move={move} options={options} />
      <View style={styles.options}>
        <LessonOptionButtons
          pattern={move.timing.pattern}
          options={options}
          onChange={setOptions}
        />
      </View>
      <MoveInstructions move={move} version={options.version} side={options.side} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
