import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMeasureFormatters } from '@/components/formatters/useMeasureFormatters';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListItem } from '@/components/ui/ListItem';
import type { WeightEntry } from '@/domain/records/weightEntry';
import { useFormatters } from '@/localization/useFormatters';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

type WeightHistoryItemProps = {
  entry: WeightEntry;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onDelete: () => void;
};

/** A row of the virtualized history. Together the rows draw one card. */
export function WeightHistoryItem({
  entry,
  isFirst,
  isLast,
  onEdit,
  onDelete,
}: WeightHistoryItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatWeight } = useMeasureFormatters();
  const styles = useStyles();
  const weight = formatWeight(entry.weightKg);
  const date = formatDate(entry.date, 'medium');

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <ListItem
        title={weight}
        detail={date}
        aria-label={t('progress.weight.editEntry', { weight, date })}
        trailing={<Icon icon={Pencil} color="secondaryText" />}
        action={
          <IconButton
            icon={Trash}
            label={t('progress.weight.deleteEntry', { weight, date })}
            variant="plain"
            onPress={onDelete}
          />
        }
        onPress={onEdit}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  lastRow: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
}));
