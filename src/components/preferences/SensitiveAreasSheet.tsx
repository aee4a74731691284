import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BODY_AREAS, type BodyArea } from '@/domain/records/profile';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';

import { Button } from '../ui/Button';
import { ChoiceItem } from '../ui/ChoiceItem';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const CARE_TOPICS = ['soreKnees', 'osteoporosis', 'hipReplacement', 'unsteadiness'] as const;

/** The "Go easy on" setting. Each change is saved immediately. */
export function SensitiveAreasSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sensitiveAreas } = useAppSelector(selectProfile);

  function toggleArea(toggledArea: BodyArea): void {
    const nextAreas = sensitiveAreas.includes(toggledArea)
      ? sensitiveAreas.filter((area) => area !== toggledArea)
      : BODY_AREAS.filter((area) => area === toggledArea || sensitiveAreas.includes(area));
    dispatch(updateProfile({ sensitiveAreas: nextAreas }));
  }

  return (
    <Sheet
      title={t('preferences.sensitiveAreas.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('preferences.sensitiveAreas.description')}</Text>
      <ListCard>
        {BODY_AREAS.map((area) => (
          <ChoiceItem
            key={area}
            type="checkbox"
            title={t(`preferences.bodyAreas.${area}`)}
            checked={sensitiveAreas.includes(area)}
            onPress={() => toggleArea(area)}
          />
        ))}
      </ListCard>
      <Section title={t('preferences.care.title')}>
        {CARE_TOPICS.map((topic) => (
          <View key={topic} accessible>
            <Text variant="bodyStrong">{t(`preferences.care.${topic}.title`)}</Text>
            <Text color="secondaryText">{t(`preferences.care.${topic}.advice`)}</Text>
          </View>
        ))}
      </Section>
    </Sheet>
  );
}
