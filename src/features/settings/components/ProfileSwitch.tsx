import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { SwitchItem } from '@/components/ui/SwitchItem';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';

import { SettingIcon } from './SettingIcon';

type ProfileSwitchProps = {
  field: 'largeText' | 'reduceMotion' | 'voiceOn' | 'chimesOn' | 'mirrorDefault';
  icon: LucideIcon;
  title: string;
  detail?: string;
};

export function ProfileSwitch({ field, icon, ...textProps }: ProfileSwitchProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => selectProfile(state)[field]);

  return (
    <SwitchItem
      leading={<SettingIcon icon={icon} />}
      value={isOn}
      onChange={(value) => dispatch(updateProfile({ [field]: value }))}
      {...textProps}
    />
  );
}
