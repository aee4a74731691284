import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceItem } from '@/components/ui/ChoiceItem';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import type { SelectProps } from '@/components/ui/selectProps';

import { ModalItem } from './ModalItem';

/** A row that shows the selected option and opens a sheet of all options. */
export function SelectItem<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: SelectProps<Value> & { icon: LucideIcon }): ReactElement {
  const { t } = useTranslation();

  return (
    <ModalItem
      icon={icon}
      title={label}
      detail={options.find((option) => option.value === value)?.label}
      renderModal={(onClose) => (
        <Sheet
          title={label}
          footer={<Button label={t('common.done')} onPress={onClose} />}
          onClose={onClose}
        >
          <View role="radiogroup" aria-label={label}>
            <ListCard>
              {options.map((option) => (
                <ChoiceItem
                  key={option.value}
                  type="radio"
                  title={option.label}
                  checked={option.value === value}
                  onPress={() => onChange(option.value)}
                />
              ))}
            </ListCard>
          </View>
        </Sheet>
      )}
    />
  );
}
