import type { FlashListRef } from '@shopify/flash-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ScreenList } from '@/components/navigation/ScreenList';
import { Button } from '@/components/ui/Button';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { Heading } from '@/components/ui/Heading';
import { SearchField } from '@/components/ui/SearchField';
import { BUNDLED_FOODS } from '@/data/foodCatalog';
import type { Portion } from '@/domain/nutrition/food';
import type { MealSlot } from '@/domain/nutrition/mealEntryDraft';
import type { MealEntry } from '@/domain/records/mealEntry';
import { SPACING } from '@/theme/metrics';

import { FoodPickerItem } from './FoodPickerItem';
import { LogPortionSheet } from './LogPortionSheet';
import { useFoodSearch } from '../hooks/useFoodSearch';
import { useFoods } from '../hooks/useFoods';
import { useLogPortion } from '../hooks/useLogEntries';
import { type FoodListRow, listSuggestionRows } from '../model/foodSuggestions';

/** Below the default, because each keystroke renders every row within this distance again. */
const DRAW_DISTANCE = 100;

type FoodPickerProps = {
  slot: MealSlot;
  /** Read once, so that logging a food does not move the rows under the user's finger. */
  initialHistory: readonly MealEntry[];
  slotEntries: readonly MealEntry[];
  onCreateFood: (name: string) => void;
};

export function FoodPicker({
  slot,
  initialHistory,
  slotEntries,
  onCreateFood,
}: FoodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { customFoods, findFood } = useFoods();
  const logPortion = useLogPortion(slot);
  const listRef = useRef<FlashListRef<FoodListRow>>(null);
  const [history] = useState(initialHistory);
  const [query, setQuery] = useState('');
  const [selectedPortion, setSelectedPortion] = useState<Portion>();

  const foods = useMemo(() => [...customFoods, ...BUNDLED_FOODS], [customFoods]);
  const matchingFoods = useFoodSearch(foods, query);
  const searchedName = query.trim();
  const suggestionRows = useMemo(
    () => listSuggestionRows(slot, history, customFoods, findFood),
    [slot, history, customFoods, findFood],
  );
  const rows = searchedName ? matchingFoods.map((food) => ({ food, servings: 1 })) : suggestionRows;

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  function selectPortion(portion: Portion): void {
    Keyboard.dismiss();
    setSelectedPortion(portion);
  }

  function renderRow({ item }: { item: FoodListRow }): ReactElement {
    return typeof item === 'string' ? (
      <Heading variant="captionStrong" color="accent" style={styles.sectionHeading}>
        {t(`nutrition.search.sections.${item}`)}
      </Heading>
    ) : (
      <FoodPickerItem
        food={item.food}
        servings={item.servings}
        isLogged={slotEntries.some(({ foodId }) => foodId === item.food.id)}
        onSelect={selectPortion}
        onQuickAdd={logPortion}
      />
    );
  }

  const createButton = (
    <Button
      label={
        searchedName
          ? t('nutrition.search.createNamed', { name: searchedName })
          : t('nutrition.customFoods.create')
      }
      variant="secondary"
      icon={NotebookPen}
      onPress={() => onCreateFood(searchedName)}
    />
  );

  return (
    <>
      <SearchField label={t('nutrition.search.label')} value={query} onChangeText={changeQuery} />
      <ScreenList
        ref={listRef}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        renderItem={renderRow}
        keyExtractor={(row) => (typeof row === 'string' ? `section:${row}` : row.food.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={searchedName ? null : createButton}
        ListEmptyComponent={<EmptyMessage icon={SearchX} message={t('nutrition.search.noMatch')} />}
        ListFooterComponent={searchedName ? createButton : null}
        ListFooterComponentStyle={styles.footer}
      />
      {selectedPortion && (
        <LogPortionSheet
          portion={selectedPortion}
          slot={slot}
          onClose={() => setSelectedPortion(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeading: { paddingTop: SPACING.xl },
  footer: { paddingTop: SPACING.lg },
});
