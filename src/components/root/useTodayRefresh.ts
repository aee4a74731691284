import { useEffect } from 'react';

import { useServices } from '@/services/useServices';
import { useAppDispatch } from '@/state/hooks';
import { refreshToday } from '@/state/today';

import { addForegroundListener } from './addForegroundListener';

const MINUTE_MS = 60_000;

/** Re-reads the date at each minute boundary and on each return to the foreground. */
export function useTodayRefresh(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleRefresh(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(runRefresh, MINUTE_MS - (clock.getEpochMs() % MINUTE_MS));
    }

    function runRefresh(): void {
      void dispatch(refreshToday());
      scheduleRefresh();
    }

    scheduleRefresh();
    const removeForegroundListener = addForegroundListener(runRefresh);

    return () => {
      clearTimeout(timeoutId);
      removeForegroundListener();
    };
  }, [clock, dispatch]);
}
