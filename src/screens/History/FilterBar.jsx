import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CROPS } from '../../../functions/shared/crops';
import { Chip } from '../../components/Chip';
import { CropIcon } from '../../components/CropIcon';
import { FieldPickerSheet } from '../../components/FieldPickerSheet';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { OptionSheet } from '../../components/OptionSheet';
import { OUTCOME_STYLES, STATUS_STYLES } from '../../constants/scanStyles';
import { colors, spacing, tones } from '../../constants/theme';
import { useUserStore } from '../../hooks/useUserStore';
import { compareByName } from '../../utils/text';

const TILE_SIZE = 44;

/** Returns the options of each filter, in the order of the chips. */
function useFilterOptions() {
  const { t } = useTranslation();
  const farms = useUserStore((state) => state.farms);
  const fields = useUserStore((state) => state.fields);

  const listStyledOptions = (tileStyles, textKey) =>
    Object.entries(tileStyles).map(([value, tileStyle]) => ({
      value,
      label: t(`${textKey}.${value}`),
      leading: <IconTile size={TILE_SIZE} {...tileStyle} />,
    }));

  return {
    farmId: [...farms.values()].sort(compareByName).map((farm) => ({
      value: farm.id,
      label: farm.name,
      subtitle: farm.region,
      leading: <IconTile size={TILE_SIZE} icon="map" />,
    })),
    fieldId: [...fields.values()].map((field) => ({ value: field.id, label: field.name })),
    crop: CROPS.map((crop) => ({
      value: crop,
      label: t(`common.crops.${crop}`),
      leading: (
        <IconTile size={TILE_SIZE}>
          <CropIcon crop={crop} size={30} />
        </IconTile>
      ),
    })),
    status: listStyledOptions(STATUS_STYLES, 'common.statuses'),
    outcome: listStyledOptions(OUTCOME_STYLES, 'common.outcomes'),
  };
}

function FilterSheet({ name, options, ...sheetProps }) {
  const { t } = useTranslation();
  const title = t(`history.filters.${name}.name`);
  const allLabel = t(`history.filters.${name}.all`);
  if (name === 'fieldId') {
    return <FieldPickerSheet title={title} noFieldLabel={allLabel} {...sheetProps} />;
  }
  const leading = <IconTile size={TILE_SIZE} icon="remove" tone="neutral" />;
  const allOption = { value: null, label: allLabel, leading };
  return <OptionSheet title={title} options={[allOption, ...options]} {...sheetProps} />;
}

/** One chip for each filter that has options. A chip shows its filter's value and opens its sheet. */
export function FilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const options = useFilterOptions();
  const [openFilterName, setOpenFilterName] = useState(null);

  function renderChip(name) {
    const title = t(`history.filters.${name}.name`);
    const selectedLabel = options[name].find(({ value }) => value === filters[name])?.label;
    const iconColor = selectedLabel ? tones.success.text : colors.text;
    return (
      <Chip
        key={name}
        role="button"
        label={selectedLabel ?? title}
        aria-label={selectedLabel ? `${title}, ${selectedLabel}` : title}
        isSelected={Boolean(selectedLabel)}
        trailing={<Icon name="chevron-down" size={16} color={iconColor} />}
        onPress={() => setOpenFilterName(name)}
        style={styles.chip}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {Object.keys(options)
          .filter((name) => options[name].length > 0)
          .map(renderChip)}
      </ScrollView>
      {openFilterName && (
        <FilterSheet
          name={openFilterName}
          options={options[openFilterName]}
          value={filters[openFilterName]}
          onSelect={(value) => onChange(openFilterName, value)}
          onClose={() => setOpenFilterName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  chip: { maxWidth: 220, gap: 2, paddingLeft: spacing.md, paddingRight: spacing.sm },
});
