import { useEffect } from 'react';

import { useServices } from '@/services/useServices';
import { useAppDispatch } from '@/state/hooks';
import { rescheduleRequested } from '@/state/reminders/remindersSlice';

import { addForegroundListener } from './addForegroundListener';
import { navigateToToday } from '../navigation/navigate';
import { hasOpenModal } from '../ui/openModals';

// Navigating would discard a sheet's input, and iOS cannot present a guard's dialog beside it.
function handleReminderTap(): void {
  if (!hasOpenModal()) navigateToToday();
}

/** Opens Today when a reminder is tapped, and reschedules on each return to the foreground. */
export function useReminderEvents(): void {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();

  useEffect(() => reminders.addTapListener(handleReminderTap), [reminders]);

  useEffect(() => addForegroundListener(() => dispatch(rescheduleRequested())), [dispatch]);
}
