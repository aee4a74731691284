import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isSnapshotExpired, type PlayerState } from '@/domain/records/playerState';
import { useServices } from '@/services/useServices';
import { useAppDispatch } from '@/state/hooks';
import { endPractice } from '@/state/playerSnapshot';

import { usePracticeName } from './usePracticeName';
import { addForegroundListener } from '../root/addForegroundListener';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

type ResumeDialogProps = { snapshot: PlayerState; onResume: () => void; onDeclined?: () => void };

/** Declining or expiry ends the run, which logs its completed moves. */
export function ResumeDialog({ snapshot, onResume, onDeclined }: ResumeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const getPracticeName = usePracticeName();
  const position = { number: snapshot.stepIndex + 1, total: snapshot.steps.length };

  function declineResume(): void {
    void dispatch(endPractice(snapshot, 'partial'));
    onDeclined?.();
  }

  const declineIfExpired = useEffectEvent(() => {
    if (isSnapshotExpired(snapshot, clock.getEpochMs())) declineResume();
  });
  useEffect(() => addForegroundListener(() => declineIfExpired()), []);

  return (
    <Dialog
      title={t('player.resume.title')}
      message={`${getPracticeName(snapshot)}\n${t('player.moveNumber', position)}`}
      actions={
        <>
          <Button label={t('player.resume.confirm')} onPress={onResume} />
          <Button label={t('player.resume.decline')} variant="secondary" onPress={declineResume} />
        </>
      }
      // It requires an answer: a stray tap outside the dialog must not end the run.
      onClose={() => undefined}
    />
  );
}
