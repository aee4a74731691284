import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from './Caption';
import { useCurrentStep } from '../hooks/usePlayer';

export function RestCaption(): ReactElement {
  const { t } = useTranslation();
  const { move, version } = useCurrentStep();
  return <Caption text={t(move.versions[version].setupKey)} />;
}
