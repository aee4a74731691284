import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { Tab } from './tabs';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

// iOS has no trait for `tab`, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type TabButtonProps = Pick<TouchableProps, 'onPress' | 'onLayout'> & {
  tab: Tab;
  isSelected: boolean;
  maxLabelScale: number;
};

export function TabButton({
  tab,
  isSelected,
  maxLabelScale,
  ...touchableProps
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? 'onFloating' : 'onFloatingSecondary';
  return (
    <Touchable role={TAB_ROLE} aria-selected={isSelected} style={styles.tab} {...touchableProps}>
      <Icon icon={tab.icon} color={color} />
      <Text variant="tabLabel" color={color} maxScale={maxLabelScale}>
        {t(tab.labelKey)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The width follows the label, so that a long label gets more of the bar than a short one.
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
