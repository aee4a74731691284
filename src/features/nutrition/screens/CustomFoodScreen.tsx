import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackScreen } from '@/components/navigation/StackScreen';
import type { CustomFood } from '@/domain/records/customFood';

import { CustomFoodEditor } from '../components/CustomFoodEditor';
import { useFoods } from '../hooks/useFoods';
import { useMealSlotParams } from '../hooks/useMealSlotParams';

/** Edits the custom food named by the route's `id` parameter, or creates one without it. */
export function CustomFoodScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLoading, customFoods } = useFoods();
  return isLoading ? (
    <StackScreen title={t('nutrition.customFood.title')} />
  ) : (
    <LoadedCustomFoodScreen customFoods={customFoods} />
  );
}

function LoadedCustomFoodScreen({
  customFoods,
}: {
  customFoods: readonly CustomFood[];
}): ReactElement {
  const { id, name = '' } = useLocalSearchParams<{ id?: string; name?: string }>();
  const slot = useMealSlotParams();
  // Read once, so that the editor stays mounted while it closes after a deletion.
  const [food] = useState(() => customFoods.find((customFood) => customFood.id === id));

  if (id !== undefined && !food) return <NotFoundScreen />;
  return <CustomFoodEditor food={food} initialName={name} slot={slot} />;
}
