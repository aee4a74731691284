import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveLibrary } from '@/components/moves/MoveLibrary';
import { MoveTile } from '@/components/moves/MoveTile';
import { NumberBadge } from '@/components/moves/NumberBadge';
import { Button } from '@/components/ui/Button';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Move } from '@/data/moves/move';
import { type DraftStep, getRemainingCapacity } from '@/domain/routines/draftSteps';
import { MAX_SHEET_WIDTH } from '@/theme/metrics';

type MovePickerSheetProps = {
  /** The steps that the routine already has. */
  steps: readonly DraftStep[];
  /** Receives the moves in the order of their selection. */
  onAdd: (moveIds: readonly string[]) => void;
  onClose: () => void;
};

export function MovePickerSheet({ steps, onAdd, onClose }: MovePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const hasSelection = selectedIds.length > 0;
  const isFull = selectedIds.length >= getRemainingCapacity(steps);

  function renderMove(move: Move): ReactElement {
    const selectionIndex = selectedIds.indexOf(move.id);
    const isSelected = selectionIndex !== -1;
    return (
      <MoveTile
        move={move}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        badge={
          isSelected ? (
            <NumberBadge value={steps.length + selectionIndex + 1} />
          ) : (
            <SelectionMark type="radio" checked={false} />
          )
        }
        onPress={() =>
          setSelectedIds(
            isSelected ? selectedIds.toSpliced(selectionIndex, 1) : [...selectedIds, move.id],
          )
        }
      >
        {steps.some((step) => step.moveId === move.id) && (
          <Text variant="caption" color="secondaryText">
            {t('routines.picker.alreadyAdded')}
          </Text>
        )}
      </MoveTile>
    );
  }

  return (
    <Sheet
      title={t('routines.moves.add')}
      scrollable={false}
      hasUnsavedChanges={hasSelection}
      footer={
        <>
          {isFull && (
            <Text role="status" variant="caption" align="center">
              {t('routines.moves.limit')}
            </Text>
          )}
          <Button
            label={
              hasSelection
                ? t('routines.picker.add', { count: selectedIds.length })
                : t('routines.moves.add')
            }
            disabled={!hasSelection}
            onPress={() => onAdd(selectedIds)}
          />
        </>
      }
      onClose={onClose}
    >
      <MoveLibrary maxWidth={MAX_SHEET_WIDTH} renderMove={renderMove} />
    </Sheet>
  );
}
