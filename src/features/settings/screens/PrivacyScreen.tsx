import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';
import { IconParagraph } from '@/components/ui/IconParagraph';
import { ListCard } from '@/components/ui/ListCard';

const PARAGRAPHS = [
  { key: 'device', icon: Smartphone },
  { key: 'network', icon: WifiOff },
  { key: 'systemBackup', icon: CloudUpload },
  { key: 'exports', icon: FileText },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('settings.privacy.title')}>
      <ListCard>
        {PARAGRAPHS.map(({ key, icon }) => (
          <IconParagraph
            key={key}
            icon={icon}
            title={t(`settings.privacy.${key}.title`)}
            body={t(`settings.privacy.${key}.body`)}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}
