import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';

import { navigateBack } from './navigate';
import { DiscardDialog } from '../ui/DiscardDialog';

type UnsavedChangesGuardProps = {
  hasUnsavedChanges: boolean;
  /** Set it after a save or a delete: the guard lifts and navigates back. */
  isFinished: boolean;
};

/** Asks for confirmation before any navigation removes a form screen with unsaved changes. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isFinished,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
