import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

type SeasonActionButtonProps = Pick<ComponentProps<typeof Button>, 'variant'> & {
  action: 'change' | 'restart' | 'leave';
  onConfirm: () => void;
};

/** A button for an action that ends the active enrollment, and so asks for confirmation. */
export function SeasonActionButton({
  action,
  variant,
  onConfirm,
}: SeasonActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t(`seasons.${action}.action`)}
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`seasons.${action}.title`)}
          message={t(`seasons.${action}.message`)}
          confirmLabel={t(`seasons.${action}.confirm`)}
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
