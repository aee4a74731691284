import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, type ConfirmButtonProps } from '@/components/ui/ConfirmButton';

type SeasonActionButtonProps = Pick<ConfirmButtonProps, 'variant' | 'onConfirm'> & {
  action: 'change' | 'restart' | 'leave';
};

/** A button for an action that ends the active enrollment, and so asks for confirmation. */
export function SeasonActionButton({
  action,
  ...buttonProps
}: SeasonActionButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t(`seasons.${action}.action`)}
      dialogText={{
        title: t(`seasons.${action}.title`),
        message: t(`seasons.${action}.message`),
        confirmLabel: t(`seasons.${action}.confirm`),
      }}
      {...buttonProps}
    />
  );
}
