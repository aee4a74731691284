import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import type { SelectOption } from '@/components/ui/selectProps';
import { REST_SEC_OPTIONS, WORK_SEC_OPTIONS } from '@/domain/records/routine';
import type { RoutineDraft } from '@/domain/routines/routineDraft';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

type TimersSectionProps = { draft: RoutineDraft; onChange: (draft: RoutineDraft) => void };

export function TimersSection({ draft, onChange }: TimersSectionProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();

  function createOption<Seconds extends number>(seconds: Seconds): SelectOption<Seconds> {
    return { value: seconds, label: t('programs.seconds', { seconds }) };
  }

  return (
    <Section title={t('routines.timing')}>
      <View style={[styles.fields, !isCompact && styles.row]}>
        <View style={!isCompact && styles.cell}>
          <PickerField
            label={t('routines.workSec')}
            options={WORK_SEC_OPTIONS.map(createOption)}
            value={draft.workSec}
            onChange={(workSec) => onChange({ ...draft, workSec })}
          />
        </View>
        <View style={!isCompact && styles.cell}>
          <PickerField
            label={t('routines.restSec')}
            options={REST_SEC_OPTIONS.map(createOption)}
            value={draft.restSec}
            onChange={(restSec) => onChange({ ...draft, restSec })}
          />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  cell: { flex: 1 },
});
