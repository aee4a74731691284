import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TabScreen } from '@/components/navigation/TabScreen';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { useTheme } from '@/theme/useTheme';

import { MovesPanel } from '../components/MovesPanel';
import { ProgramsPanel } from '../components/ProgramsPanel';
import { RoutinesPanel } from '../components/RoutinesPanel';

const SECTIONS = ['programs', 'moves', 'routines'] as const;
const PANEL_BY_SECTION = { programs: ProgramsPanel, moves: MovesPanel, routines: RoutinesPanel };

/** The window height, divided by the text scale, below which the section buttons scroll away. */
const MIN_PINNED_HEIGHT = 560;

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const isPinned = useWindowDimensions().height / textScale >= MIN_PINNED_HEIGHT;
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((candidate) => candidate === params.section) ?? 'programs';
  const Panel = PANEL_BY_SECTION[section];

  const sectionButtons = (
    <SegmentedButtons
      label={t('programs.sections.label')}
      options={SECTIONS.map((value) => ({ value, label: t(`programs.sections.${value}`) }))}
      value={section}
      onChange={(value) => router.setParams({ section: value })}
    />
  );

  return (
    <TabScreen title={t('common.tabs.programs')} scrollable={false}>
      {isPinned && sectionButtons}
      <Panel header={!isPinned && sectionButtons} />
    </TabScreen>
  );
}
