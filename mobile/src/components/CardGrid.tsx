import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTENT_MAX_PX, SPACE } from '../theme/tokens';
import { FLOATING_CLEARANCE_PX } from './FloatingButton';

const COLUMN_MIN_PX = 300;

interface CardGridProps<Item> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
}

/** A long list of cards, in as many columns as the width and the text size allow. */
export function CardGrid<Item extends { id: string }>({
  items,
  renderCard,
}: CardGridProps<Item>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    1,
    Math.floor(Math.min(width, CONTENT_MAX_PX) / (COLUMN_MIN_PX * Math.max(1, fontScale))),
  );
  return (
    <FlatList
      key={columns}
      data={items}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      windowSize={7}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderCard(item)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACE.lg - SPACE.md / 2, paddingBottom: FLOATING_CLEARANCE_PX },
  cell: { padding: SPACE.md / 2 },
});
