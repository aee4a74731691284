import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { ListItem } from '@/components/ui/ListItem';

import { SettingIcon } from './SettingIcon';

type ModalItemProps = {
  icon: LucideIcon;
  title: string;
  detail?: string;
  renderModal: (onClose: () => void) => ReactElement;
};

/** A row that opens a sheet or a dialog. */
export function ModalItem({ icon, renderModal, ...textProps }: ModalItemProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListItem
        leading={<SettingIcon icon={icon} />}
        onPress={() => setIsOpen(true)}
        {...textProps}
      />
      {isOpen && renderModal(() => setIsOpen(false))}
    </>
  );
}
