import type { ReactElement } from 'react';

import type { Move } from '@/data/moves/move';
import type { MoveVersion, Side } from '@/domain/movement/moveTiming';
import type { TeacherView } from '@/domain/records/profile';
import { createStillScene } from '@/figure/scene';

import { ShapeLayer } from './ShapeLayer';
import { TeacherContainer } from './TeacherContainer';

type TeacherStillProps = {
  move: Move;
  version?: MoveVersion;
  view?: TeacherView;
  side?: Side;
  mirrored?: boolean;
};

/** One key pose of a move. Fills its parent, which must have a size. */
export function TeacherStill({
  move,
  version = 'standard',
  view = 'facing',
  side = 'left',
  mirrored = false,
}: TeacherStillProps): ReactElement {
  const { choreography } = move.versions[version];
  const poseSide = move.timing.pattern === 'symmetric' ? 'left' : side;
  const { stage, shapes } = createStillScene(choreography, move.stillPoseIndex, poseSide, view);

  return (
    <TeacherContainer mirrored={mirrored} testID="teacher-still">
      <ShapeLayer stage={stage} shapes={shapes} />
    </TeacherContainer>
  );
}
