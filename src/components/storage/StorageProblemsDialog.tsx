import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import {
  dismissStorageProblems,
  retryStorage,
  selectNeedsRetry,
  selectStorageProblems,
} from '@/state/storageProblems';

import { CollectionList } from './CollectionList';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorMessage } from '../ui/ErrorMessage';
import { Text } from '../ui/Text';
import { useAsyncAction } from '../ui/useAsyncAction';

type StorageProblemsDialogProps = { title: string; onClose: () => void };

export function StorageProblemsDialog({
  title,
  onClose,
}: StorageProblemsDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problems = useAppSelector(selectStorageProblems);
  const needsRetry = useAppSelector(selectNeedsRetry);
  const [hasRetried, setHasRetried] = useState(false);

  const [retryOperations] = useAsyncAction(async () => {
    setHasRetried(false);
    await dispatch(retryStorage());
    setHasRetried(true);
  });

  return (
    <Dialog
      title={title}
      message={t('storage.stillUsable')}
      actions={
        <>
          {needsRetry && hasRetried && <ErrorMessage message={t('storage.retryFailed')} />}
          {needsRetry && <Button label={t('common.tryAgain')} onPress={retryOperations} />}
          <Button
            label={t('storage.dismiss')}
            variant="secondary"
            onPress={() => dispatch(dismissStorageProblems())}
          />
        </>
      }
      onClose={onClose}
    >
      {problems.map(({ kind, collections }) => (
        <Fragment key={kind}>
          <Text color="secondaryText">{t(`storage.problems.${kind}.message`)}</Text>
          <CollectionList collections={collections} />
        </Fragment>
      ))}
    </Dialog>
  );
}
