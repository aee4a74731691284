import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoredCollection } from '@/storage/documents';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Text } from '../ui/Text';

type CollectionListProps = { collections: readonly StoredCollection[] };

/** Names the collections that a problem affects. */
export function CollectionList({ collections }: CollectionListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.list}>
      {collections.map((collection) => (
        <Text key={collection} variant="captionStrong">
          {t(`storage.collections.${collection}`)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.inset,
  },
}));
