import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/state/hooks';
import { selectStorageProblems } from '@/state/storageProblems';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { StorageProblemsDialog } from './StorageProblemsDialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';

/** The banner does not scroll, so its height must leave room for the screen's content. */
const MAX_TEXT_SCALE = 1.2;

/** A banner that names the most urgent storage problem and opens the details of all of them. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [problem] = useAppSelector(selectStorageProblems);

  return problem ? <ProblemBanner title={t(`storage.problems.${problem.kind}.title`)} /> : null;
}

function ProblemBanner({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  useAnnouncement(title);

  return (
    <>
      <Touchable onPress={() => setIsDialogOpen(true)} style={styles.banner}>
        <Icon icon={TriangleAlert} color="destructive" />
        <Text variant="captionStrong" maxScale={MAX_TEXT_SCALE} style={styles.title}>
          {title}
        </Text>
        <Icon icon={ChevronRight} color="secondaryText" />
      </Touchable>
      {isDialogOpen && (
        <StorageProblemsDialog title={title} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.destructive,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
}));
