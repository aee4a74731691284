import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { findMove } from '@/data/moves/catalog';

type UnavailableMovesNoticeProps = { moveIds: readonly string[] };

/** A restored routine can name moves that are not in the catalog. They are kept but not played. */
export function UnavailableMovesNotice({
  moveIds,
}: UnavailableMovesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const count = moveIds.filter((moveId) => !findMove(moveId)).length;
  if (count === 0) return null;
  return <Text color="secondaryText">{t('routines.unavailable.notice', { count })}</Text>;
}
