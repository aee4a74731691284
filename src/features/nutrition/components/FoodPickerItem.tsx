import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListItem } from '@/components/ui/ListItem';
import type { Portion } from '@/domain/nutrition/food';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { formatPortion, getFoodText } from '../model/foodText';

type FoodPickerItemProps = Portion & {
  /** Whether the meal already has this food. */
  isLogged: boolean;
  onSelect: (portion: Portion) => void;
  onQuickAdd: (portion: Portion) => void;
};

export function FoodPickerItem({
  food,
  servings,
  isLogged,
  onSelect,
  onQuickAdd,
}: FoodPickerItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const foodText = getFoodText(food, t);
  const { name } = foodText;

  return (
    <>
      <ListItem
        title={name}
        detail={formatPortion(foodText, food, servings, t)}
        onPress={() => onSelect({ food, servings })}
        action={
          <View>
            <IconButton
              icon={Plus}
              label={t(isLogged ? 'nutrition.search.quickAddAgain' : 'nutrition.search.quickAdd', {
                name,
              })}
              onPress={() => onQuickAdd({ food, servings })}
            />
            {isLogged && (
              <View style={styles.loggedBadge}>
                <Icon icon={Check} color="onAccent" size={16} />
              </View>
            )}
          </View>
        }
      />
      <Divider />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  loggedBadge: {
    position: 'absolute',
    top: -SPACING.xs,
    left: -SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
