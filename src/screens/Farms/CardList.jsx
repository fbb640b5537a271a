import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CONTENT_PADDING } from '../../components/Screen';
import { spacing } from '../../constants/theme';

/** A virtualised list of cards below `header`. The remaining props go to `FlatList`. */
export function CardList({ header, ...listProps }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={styles.content}
      // On Android a clipped header would detach the map, which then loses its surface.
      removeClippedSubviews={false}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_PADDING, gap: spacing.md },
  header: { gap: spacing.md },
});
