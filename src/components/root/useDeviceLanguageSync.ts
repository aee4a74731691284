import { useEffect } from 'react';

import { syncDeviceLanguage } from '@/state/deviceLanguage';
import { useAppDispatch } from '@/state/hooks';

import { addForegroundListener } from './addForegroundListener';

export function useDeviceLanguageSync(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(syncDeviceLanguage());
    return addForegroundListener(() => void dispatch(syncDeviceLanguage()));
  }, [dispatch]);
}
