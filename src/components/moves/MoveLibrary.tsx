import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMoves } from '@/data/moves/catalog';
import { type Move, MOVE_POSITIONS, type MovePosition } from '@/data/moves/move';
import { useLanguage } from '@/localization/useLanguage';
import { SPACING } from '@/theme/metrics';

import { MoveGrid } from './MoveGrid';
import { TILE_MARGIN } from './MoveTile';
import { searchMoves } from './searchMoves';
import { useMoveColumnCount } from './useMoveColumnCount';
import { ScreenList } from '../navigation/ScreenList';
import { Button } from '../ui/Button';
import { EmptyMessage } from '../ui/EmptyMessage';
import { SearchField } from '../ui/SearchField';
import { SegmentedButtons } from '../ui/SegmentedButtons';

const POSITION_FILTERS = ['all', ...MOVE_POSITIONS] as const;

type MoveLibraryProps = {
  /** Scrolls with the list, above the search field. */
  header?: ReactNode;
  /** The maximum width of the container, when it is not a screen. */
  maxWidth?: number;
  /** Returns a `MoveTile`. */
  renderMove: (move: Move) => ReactElement;
};

/** FlashList's own `numColumns` keeps stale row heights when `data` changes, so tiles overlap. */
function splitIntoRows(moves: readonly Move[], columnCount: number): Move[][] {
  return Array.from({ length: Math.ceil(moves.length / columnCount) }, (_, rowIndex) =>
    moves.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** A virtualized grid of all moves, with a search field and a position filter. */
export function MoveLibrary({ header, maxWidth, renderMove }: MoveLibraryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const columnCount = useMoveColumnCount(maxWidth);
  const [query, setQuery] = useState('');
  const [position, setPosition] = useState<MovePosition | 'all'>('all');

  const filteredMoves = listMoves().filter(
    (move) => position === 'all' || move.position === position,
  );
  const moves = searchMoves(filteredMoves, query, t, language);

  function clearFilters(): void {
    setQuery('');
    setPosition('all');
  }

  return (
    <View style={styles.grid}>
      <ScreenList
        data={splitIntoRows(moves, columnCount)}
        keyExtractor={(row) => row.map((move) => move.id).join()}
        renderItem={({ item: row }) => (
          <MoveGrid columnCount={columnCount} items={row} renderItem={renderMove} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SearchField
              label={t('programs.library.search')}
              value={query}
              onChangeText={setQuery}
            />
            <SegmentedButtons
              label={t('programs.library.position')}
              options={POSITION_FILTERS.map((value) => ({
                value,
                label: t(value === 'all' ? 'programs.library.all' : `catalog.positions.${value}`),
              }))}
              value={position}
              onChange={setPosition}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyMessage icon={SearchX} message={t('programs.library.noMatches')}>
            <Button label={t('programs.library.showAll')} variant="tinted" onPress={clearFilters} />
          </EmptyMessage>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -TILE_MARGIN },
  header: {
    gap: SPACING.md,
    paddingHorizontal: TILE_MARGIN,
    paddingTop: 2,
    paddingBottom: SPACING.sm,
  },
});
