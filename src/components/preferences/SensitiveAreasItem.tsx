import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinPhrases } from '@/localization/formatters';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

import { SensitiveAreasSheet } from './SensitiveAreasSheet';
import { ListItem, type ListItemProps } from '../ui/ListItem';

/** Summarizes the "Go easy on" setting and opens its sheet. */
export function SensitiveAreasItem({ leading }: Pick<ListItemProps, 'leading'>): ReactElement {
  const { t } = useTranslation();
  const { sensitiveAreas } = useAppSelector(selectProfile);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const areaNames = sensitiveAreas.map((area) => t(`preferences.bodyAreas.${area}`));

  return (
    <>
      <ListItem
        leading={leading}
        title={t('preferences.sensitiveAreas.title')}
        detail={joinPhrases(...areaNames) || t('preferences.sensitiveAreas.none')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SensitiveAreasSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
