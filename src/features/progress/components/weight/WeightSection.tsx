import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '@/components/navigation/ScreenList';
import { Heading } from '@/components/ui/Heading';
import { useShowSnackbar } from '@/components/ui/SnackbarProvider';
import { getWeightTrend } from '@/domain/body/weightTrend';
import type { WeightEntry } from '@/domain/records/weightEntry';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { useLoadedCollection } from '@/state/useLoadedDocuments';
import { deleteWeightEntry, saveWeightEntry, selectWeightEntries } from '@/state/weightEntries';
import { SPACING } from '@/theme/metrics';

import { LatestWeightCard } from './LatestWeightCard';
import { WeightChartCard } from './WeightChartCard';
import { WeightHistoryItem } from './WeightHistoryItem';
import { WeightSheet } from './WeightSheet';
import { WeightStats } from './WeightStats';

export function WeightSection(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const loadStatus = useLoadedCollection('weightEntries');
  const entries = useAppSelector(selectWeightEntries);
  const [openSheet, setOpenSheet] = useState<{ editedEntry?: WeightEntry } | null>(null);
  const latestEntry = entries.at(-1);
  if (loadStatus === 'loading') return null;

  function deleteEntry(entry: WeightEntry): void {
    dispatch(deleteWeightEntry(entry));
    showSnackbar({
      message: t('progress.weight.deleted'),
      onUndo: () => dispatch(saveWeightEntry(entry)),
    });
  }

  const header = (
    <View style={styles.header}>
      <LatestWeightCard entry={latestEntry} onAdd={() => setOpenSheet({})} />
      {latestEntry && (
        <>
          <WeightStats weightKg={latestEntry.weightKg} trend={getWeightTrend(entries)} />
          <WeightChartCard entries={entries} />
          <Heading style={styles.historyTitle}>{t('progress.weight.history')}</Heading>
        </>
      )}
    </View>
  );

  return (
    <>
      <ScreenList
        data={entries.toReversed()}
        keyExtractor={(entry) => entry.date}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <WeightHistoryItem
            entry={item}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onEdit={() => setOpenSheet({ editedEntry: item })}
            onDelete={() => deleteEntry(item)}
          />
        )}
      />
      {openSheet && (
        <WeightSheet editedEntry={openSheet.editedEntry} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  historyTitle: { paddingVertical: SPACING.md },
});
