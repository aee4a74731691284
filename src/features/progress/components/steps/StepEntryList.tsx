import Footprints from 'lucide-react-native/icons/footprints';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeFormatters } from '@/components/formatters/useTimeFormatters';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import type { StepEntry } from '@/domain/records/stepEntry';
import type { LocalDate } from '@/domain/time/localDate';
import { convertToLocalDateTime } from '@/domain/time/timeZone';
import { useFormatters } from '@/localization/useFormatters';
import { useServices } from '@/services/useServices';

type StepEntryListProps = {
  entries: readonly StepEntry[];
  /** Undefined for today. */
  pastDate: LocalDate | undefined;
  onDelete: (entry: StepEntry) => void;
};

export function StepEntryList({ entries, pastDate, onDelete }: StepEntryListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatTime } = useTimeFormatters();
  const timeZone = useServices().clock.getTimeZone();
  const title = pastDate
    ? t('progress.steps.dateEntries', { date: formatDate(pastDate, 'short') })
    : t('progress.steps.todayEntries');

  function describeCreationTime(entry: StepEntry): string {
    const { date, time } = convertToLocalDateTime(Date.parse(entry.createdAt), timeZone);
    return date === entry.date
      ? t('progress.steps.addedAt', { time: formatTime(time) })
      : t('progress.steps.addedOn', { date: formatDate(date, 'short') });
  }

  return (
    <Section title={title}>
      <ListCard>
        {entries.length === 0 && (
          <EmptyMessage icon={Footprints} message={t('progress.steps.empty')} />
        )}
        {entries.toReversed().map((entry) => (
          <ListItem
            key={entry.id}
            title={t('measures.stepCount', { count: entry.steps })}
            detail={describeCreationTime(entry)}
            action={
              <IconButton
                icon={Trash}
                label={t('progress.steps.delete', { count: entry.steps })}
                variant="plain"
                onPress={() => onDelete(entry)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
