import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../constants/theme';
import { normaliseSearchText } from '../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

function filterOptions(options, query) {
  const searchText = normaliseSearchText(query);
  if (!searchText) return options;
  return options.filter(({ label, subtitle, group }) =>
    normaliseSearchText([label, subtitle, group].join(' ')).includes(searchText),
  );
}

/**
 * A sheet that selects one of `options`, each `{ value, label, subtitle?, group?, leading? }`.
 * Consecutive options with one `group` share a heading, and a long list is searchable.
 */
export function OptionSheet({ title, options, value, onSelect, onClose, footer }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = filterOptions(options, query);

  function renderOption({ item, index }) {
    const isSelected = item.value === value;
    return (
      <>
        {item.group && item.group !== matches[index - 1]?.group && (
          <AppText
            role="heading"
            variant="secondaryStrong"
            color={colors.textMuted}
            style={styles.group}
          >
            {item.group}
          </AppText>
        )}
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={item.label}
          subtitle={item.subtitle}
          leading={item.leading}
          trailing={isSelected ? <Icon name="checkmark-circle" size={24} /> : null}
          style={[styles.option, isSelected && styles.selectedOption]}
          onPress={() => {
            onClose();
            onSelect(item.value);
          }}
        />
      </>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <TextField
          isLabelHidden
          label={t('common.search')}
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          query ? (
            <AppText color={colors.textSecondary} style={styles.noMatches}>
              {t('common.nothingMatches')}
            </AppText>
          ) : null
        }
      />
      {footer}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.sm },
  group: { padding: spacing.sm, paddingBottom: spacing.xs },
  option: { minHeight: 56, paddingHorizontal: spacing.sm, borderRadius: radius.button },
  selectedOption: { backgroundColor: colors.tintLight },
  noMatches: { padding: spacing.xl, textAlign: 'center' },
});
