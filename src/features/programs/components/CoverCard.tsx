import type { ReactElement } from 'react';

import { MoveThumbnail } from '@/components/moves/MoveThumbnail';
import { IllustratedCard, type IllustratedCardProps } from '@/components/ui/IllustratedCard';
import type { MoveId } from '@/data/moves/moveIds';
import { useTheme } from '@/theme/useTheme';

const COVER_WIDTH = 108;
const COVER_HEIGHT = 132;

type CoverCardProps = Omit<IllustratedCardProps, 'illustration'> & { coverMoveId: MoveId };

/** The illustrated card of a program or a session. */
export function CoverCard({ coverMoveId, ...cardProps }: CoverCardProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <IllustratedCard
      illustration={
        <MoveThumbnail
          moveId={coverMoveId}
          width={isCompact ? '100%' : COVER_WIDTH}
          height={COVER_HEIGHT}
        />
      }
      {...cardProps}
    />
  );
}
