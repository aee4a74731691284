import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import {
  type DraftStep,
  getRemainingCapacity,
  insertSteps,
  reorderSteps,
} from '@/domain/routines/draftSteps';

import { MovePickerSheet } from './MovePickerSheet';
import { SortableList } from './SortableList';
import { StepCard } from './StepCard';
import { UnavailableMovesNotice } from './UnavailableMovesNotice';

type DraftStepsSectionProps = {
  steps: readonly DraftStep[];
  /** Takes an updater, because an Undo can run after further edits. */
  onUpdate: (updateSteps: (steps: readonly DraftStep[]) => DraftStep[]) => void;
};

export function DraftStepsSection({ steps, onUpdate }: DraftStepsSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function addMoves(moveIds: readonly string[]): void {
    // Starting from the rendered `steps` makes a double tap add the moves once.
    onUpdate(() => insertSteps(steps, steps.length, moveIds));
    setIsPickerOpen(false);
  }

  function moveStep(fromIndex: number, toIndex: number): void {
    onUpdate((current) => reorderSteps(current, fromIndex, toIndex));
  }

  return (
    <Section title={t('programs.overview.moves')}>
      <UnavailableMovesNotice moveIds={steps.map((step) => step.moveId)} />
      {steps.length === 0 ? (
        <Text color="secondaryText">{t('routines.moves.empty')}</Text>
      ) : (
        <SortableList
          items={steps}
          onReorder={moveStep}
          renderItem={({ moveId }, index, dragHandle) => (
            <StepCard
              moveId={moveId}
              index={index}
              isLast={index === steps.length - 1}
              dragHandle={dragHandle}
              onMove={(toIndex) => moveStep(index, toIndex)}
              onRemove={() => onUpdate((current) => current.toSpliced(index, 1))}
              onRestore={() => onUpdate((current) => insertSteps(current, index, [moveId]))}
            />
          )}
        />
      )}
      {getRemainingCapacity(steps) > 0 ? (
        <Button icon={Plus} label={t('routines.moves.add')} variant="tinted" onPress={openPicker} />
      ) : (
        <Text color="secondaryText">{t('routines.moves.limit')}</Text>
      )}
      {isPickerOpen && (
        <MovePickerSheet steps={steps} onAdd={addMoves} onClose={() => setIsPickerOpen(false)} />
      )}
    </Section>
  );
}
