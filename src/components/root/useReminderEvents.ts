import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/useServices';
import { useAppDispatch } from '@/state/hooks';
import { rescheduleRequested } from '@/state/reminders/remindersSlice';

import { navigateToToday } from '../navigation/navigate';

/** Opens Today when a reminder is tapped, and reschedules on each return to the foreground. */
export function useReminderEvents(): void {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();

  useEffect(() => reminders.addTapListener(navigateToToday), [reminders]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') dispatch(rescheduleRequested());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
