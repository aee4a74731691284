import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { type SelectedDate, useSelectedDate } from './useSelectedDate';

/**
 * The date that a tab logs to. A tab stays mounted, so the date returns to today when another tab
 * is selected. A screen opened above the tab keeps it.
 */
export function useTabDate(): SelectedDate {
  const navigation = useNavigation();
  const selectedDate = useSelectedDate();
  const { selectDate } = selectedDate;

  useEffect(
    () =>
      navigation.addListener('blur', ({ target }) => {
        const state = navigation.getState();
        if (state?.routes[state.index]?.key !== target) selectDate(undefined);
      }),
    [navigation, selectDate],
  );

  return selectedDate;
}
