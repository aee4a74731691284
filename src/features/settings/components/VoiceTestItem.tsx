import Ear from 'lucide-react-native/icons/ear';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/services/useServices';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';

import { SettingIcon } from './SettingIcon';

const HELP_KEY =
  Platform.OS === 'ios' ? 'settings.sound.noVoice.iosHelp' : 'settings.sound.noVoice.androidHelp';

export function VoiceTestItem(): ReactElement {
  const { t } = useTranslation();
  const { voice } = useServices();
  const { locale } = useAppSelector(selectProfile);
  const [result, setResult] = useState<'spoken' | 'noVoice' | null>(null);
  const clearResult = (): void => setResult(null);

  const [testVoice, isPending] = useAsyncAction(async () => {
    const hasVoice = await voice.prepare(locale);
    if (hasVoice) voice.speak(t('settings.sound.sample'));
    setResult(hasVoice ? 'spoken' : 'noVoice');
  });
  const volumeHint = result === 'spoken' ? t('settings.sound.volumeHint') : undefined;

  return (
    <>
      <ListItem
        leading={<SettingIcon icon={Ear} />}
        title={t('settings.sound.testVoice')}
        detail={isPending ? t('common.pending') : volumeHint}
        trailing={<Icon icon={Play} color="accent" />}
        onPress={testVoice}
      />
      {result === 'noVoice' && (
        <Dialog
          title={t('settings.sound.noVoice.title')}
          message={t('settings.sound.noVoice.message')}
          actions={<Button label={t('common.close')} onPress={clearResult} />}
          onClose={clearResult}
        >
          <Text color="secondaryText">{t(HELP_KEY)}</Text>
        </Dialog>
      )}
    </>
  );
}
