import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { CONTENT_PADDING } from './Screen';

// FlashList would otherwise hold the visible rows still, which hides a new first row above them.
const SCROLL_ANCHORING = { disabled: true };

const isHeading = (item) => typeof item === 'string';
const getItemKey = (item) => (isHeading(item) ? item : item.id);
const getItemType = (item) => (isHeading(item) ? 'heading' : 'record');

/** A tab's virtualised list. Each of `items` is a record, or a string that starts a section. */
export function RecordList({ items, formatHeading, renderRecord }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function renderItem({ item }) {
    if (!isHeading(item)) return <View style={styles.record}>{renderRecord(item)}</View>;
    return (
      <AppText
        role="heading"
        variant="secondaryStrong"
        color={colors.textMuted}
        style={styles.heading}
      >
        {formatHeading(item)}
      </AppText>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={CONTENT_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  record: { paddingBottom: spacing.md },
});
