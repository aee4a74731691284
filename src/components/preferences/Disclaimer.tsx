import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconParagraph } from '../ui/IconParagraph';
import { ListCard } from '../ui/ListCard';

const PARAGRAPHS = [
  { key: 'wellness', icon: Leaf },
  { key: 'consult', icon: Stethoscope },
  { key: 'stop', icon: Hand },
] as const;

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();

  return (
    <ListCard>
      {PARAGRAPHS.map(({ key, icon }) => (
        <IconParagraph
          key={key}
          icon={icon}
          title={t(`preferences.disclaimer.${key}.title`)}
          body={t(`preferences.disclaimer.${key}.body`)}
        />
      ))}
    </ListCard>
  );
}
