import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReplaceDataDialog } from '@/components/backup/ReplaceDataDialog';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { resetAllData } from '@/state/backup/replaceData';
import { useAppDispatch } from '@/state/hooks';

import { LinkItem } from './LinkItem';
import { ModalItem } from './ModalItem';
import { useLastExportText } from '../hooks/useLastExportText';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lastExportText = useLastExportText();

  return (
    <Section title={t('settings.data.title')}>
      <ListCard>
        <LinkItem
          href="/settings/backup"
          icon={ArchiveRestore}
          title={t('backup.title')}
          detail={lastExportText}
        />
        <LinkItem href="/settings/privacy" icon={ShieldCheck} title={t('settings.privacy.title')} />
        <ModalItem
          icon={RotateCcw}
          title={t('backup.reset.action')}
          renderModal={(onClose) => (
            <ReplaceDataDialog
              operation="reset"
              onConfirm={() => dispatch(resetAllData())}
              onClose={onClose}
            />
          )}
        />
      </ListCard>
    </Section>
  );
}
