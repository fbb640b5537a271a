import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useUserStore } from '../../hooks/useUserStore';
import { COLLECTION_ICONS } from './collectionIcons';

const INLINE_ITEM_COUNT = 3;

const RECORD_ROUTES = {
  farms: (farmId) => ['FarmForm', { farmId }],
  fields: (fieldId) => ['FieldEditor', { fieldId }],
  scans: (scanId) => ['Result', { scanId }],
  notes: (noteId) => ['NoteForm', { noteId }],
};

function FailedItemRow({ item: { entity, entityId, failureReason }, onOpen }) {
  const { t } = useTranslation();
  const { formatDayAndTime, getScanTitle } = useFormatters();
  const today = useToday();
  const record = useUserStore((state) => state[entity].get(entityId));

  function getTitle() {
    if (!record) return t(`settings.sync.deleted.${entity}`);
    return entity === 'scans' ? getScanTitle(record) : (record.name ?? record.text);
  }

  const time = record?.capturedAt && formatDayAndTime(record.capturedAt, today);
  const reason = t([`common.failures.${failureReason}`, 'common.failures.unknown']);

  return (
    <ListRow
      title={getTitle()}
      titleLineCount={2}
      subtitle={time ? `${time} · ${reason}` : reason}
      leading={<IconTile size={40} icon={COLLECTION_ICONS[entity]} tone="danger" />}
      onPress={record && (() => onOpen(RECORD_ROUTES[entity](entityId)))}
    />
  );
}

/** The first failed `items` with their reasons, and a sheet with all of them. */
export function FailedItems({ items }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openRecord(route) {
    setIsSheetOpen(false);
    navigation.navigate(...route);
  }

  const renderItem = (item) => (
    <FailedItemRow key={item.entityId} item={item} onOpen={openRecord} />
  );

  return (
    <View style={styles.section}>
      {items.slice(0, INLINE_ITEM_COUNT).map(renderItem)}
      {items.length > INLINE_ITEM_COUNT && (
        <Button
          variant="link"
          label={t('settings.sync.showAll', { count: items.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet
          isScrollable={false}
          title={t('settings.sync.failedTitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <FlatList
            data={items}
            keyExtractor={(item) => item.entityId}
            renderItem={({ item }) => renderItem(item)}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  list: { gap: spacing.xs },
});
