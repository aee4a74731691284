import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import Sun from 'lucide-react-native/icons/sun';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Utensils from 'lucide-react-native/icons/utensils';

import type { TranslationKey } from '@/domain/localization/translationKey';

export type Tab = { routeName: string; labelKey: TranslationKey; icon: LucideIcon };

export const TABS: readonly Tab[] = [
  { routeName: 'index', labelKey: 'common.tabs.today', icon: Sun },
  { routeName: 'programs', labelKey: 'common.tabs.programs', icon: Layers },
  { routeName: 'nutrition', labelKey: 'common.tabs.nutrition', icon: Utensils },
  { routeName: 'progress', labelKey: 'common.tabs.progress', icon: TrendingUp },
];
