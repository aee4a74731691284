import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoices } from '@/components/preferences/LanguageChoices';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { THEME_PREFERENCES } from '@/domain/records/profile';
import { LANGUAGE_NAMES } from '@/localization/languageNames';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';

import { ModalItem } from './ModalItem';
import { ProfileSwitch } from './ProfileSwitch';
import { SelectItem } from './SelectItem';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);

  return (
    <Section title={t('settings.display.title')}>
      <ListCard>
        <ModalItem
          icon={Languages}
          title={t('preferences.language')}
          detail={LANGUAGE_NAMES[profile.locale]}
          renderModal={(onClose) => (
            <Sheet
              title={t('preferences.language')}
              footer={<Button label={t('common.done')} onPress={onClose} />}
              onClose={onClose}
            >
              <LanguageChoices />
            </Sheet>
          )}
        />
        <ProfileSwitch
          field="largeText"
          icon={ALargeSmall}
          title={t('settings.display.largeText')}
        />
        <SelectItem
          icon={SunMoon}
          label={t('settings.display.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.display.themes.${value}`),
          }))}
          value={profile.theme}
          onChange={(theme) => dispatch(updateProfile({ theme }))}
        />
        <ProfileSwitch
          field="reduceMotion"
          icon={CirclePause}
          title={t('settings.display.reduceMotion')}
          detail={t('settings.display.reduceMotionDetail')}
        />
      </ListCard>
    </Section>
  );
}
