import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList } from '@/components/navigation/ScreenList';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { ListItem } from '@/components/ui/ListItem';
import { SearchField } from '@/components/ui/SearchField';
import type { CustomFood } from '@/domain/records/customFood';

import { useFoodSearch } from '../hooks/useFoodSearch';
import { useFoods } from '../hooks/useFoods';
import { formatPortion, getFoodText } from '../model/foodText';

export function CustomFoodListScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLoading, customFoods } = useFoods();
  const [query, setQuery] = useState('');
  const matchingFoods = useFoodSearch(customFoods, query);

  function renderFood({ item: food }: { item: CustomFood }): ReactElement {
    return (
      <ListItem
        title={food.name}
        detail={formatPortion(getFoodText(food, t), food, 1, t)}
        onPress={() =>
          router.navigate({ pathname: '/nutrition/custom-food', params: { id: food.id } })
        }
      />
    );
  }

  return (
    <StackScreen
      title={t('nutrition.customFoods.title')}
      scrollable={false}
      footer={
        <Button
          label={t('nutrition.customFoods.create')}
          icon={Plus}
          onPress={() => router.navigate('/nutrition/custom-food')}
        />
      }
    >
      {!isLoading && customFoods.length === 0 && (
        <EmptyMessage icon={NotebookPen} message={t('nutrition.customFoods.empty')} />
      )}
      {customFoods.length > 0 && (
        <>
          <SearchField label={t('nutrition.search.label')} value={query} onChangeText={setQuery} />
          <ScreenList
            data={matchingFoods}
            renderItem={renderFood}
            keyExtractor={(food) => food.id}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyMessage icon={SearchX} message={t('nutrition.search.noMatch')} />
            }
          />
        </>
      )}
    </StackScreen>
  );
}
