import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerState } from '@/domain/records/playerState';
import { joinPhrases } from '@/localization/formatters';
import { useAppDispatch } from '@/state/hooks';
import { endPractice } from '@/state/playerSnapshot';

import { usePracticeName } from './usePracticeName';
import { ConfirmDialog } from '../ui/ConfirmDialog';

type ResumeDialogProps = { snapshot: PlayerState; onResume: () => void; onDeclined?: () => void };

/** Declining ends the run, which logs its completed moves. */
export function ResumeDialog({ snapshot, onResume, onDeclined }: ResumeDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getPracticeName = usePracticeName();

  function declineResume(): void {
    void dispatch(endPractice(snapshot, 'partial'));
    onDeclined?.();
  }

  return (
    <ConfirmDialog
      title={t('player.resume.title')}
      message={joinPhrases(
        getPracticeName(snapshot),
        t('player.moveNumber', { number: snapshot.stepIndex + 1, total: snapshot.steps.length }),
      )}
      confirmLabel={t('player.resume.confirm')}
      cancelLabel={t('player.resume.decline')}
      onConfirm={onResume}
      onCancel={declineResume}
    />
  );
}
