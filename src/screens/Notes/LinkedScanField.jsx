import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { OptionSheet } from '../../components/OptionSheet';
import { ScanPhoto } from '../../components/ScanPhoto';
import { SelectCard } from '../../components/SelectCard';
import { radius, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePickerState } from '../../hooks/usePickerState';
import { useToday } from '../../hooks/useToday';
import { useUserStore } from '../../hooks/useUserStore';
import { listLinkableScans } from '../../store/selectors/notes';

// Every option is formatted for the search when the sheet opens.
const MAX_OPTION_COUNT = 200;

function Thumbnail({ scan }) {
  return <ScanPhoto isThumbnail photo={scan.photos[0]} crop={scan.crop} style={styles.photo} />;
}

function ScanPickerSheet({ fieldId, value, ...sheetProps }) {
  const { t } = useTranslation();
  const { formatDayAndTime, getScanTitle } = useFormatters();
  const today = useToday();
  const scans = useUserStore((state) => state.scans);
  const linkableScans = listLinkableScans(scans, { fieldId, scanId: value });

  const options = [
    {
      value: null,
      label: t('notes.scan.none'),
      leading: <IconTile icon="remove" tone="neutral" />,
    },
    ...linkableScans.slice(0, MAX_OPTION_COUNT).map((scan) => ({
      value: scan.id,
      label: getScanTitle(scan),
      subtitle: `${t(`common.crops.${scan.crop}`)} · ${formatDayAndTime(scan.capturedAt, today)}`,
      leading: <Thumbnail scan={scan} />,
    })),
  ];
  const hint =
    (linkableScans.length === 0 && t('notes.scan.noChoices')) ||
    (linkableScans.length > MAX_OPTION_COUNT && t('notes.scan.olderHint'));

  return (
    <OptionSheet
      title={t('notes.scan.title')}
      options={options}
      value={value}
      footer={hint && <AppText variant="secondary">{hint}</AppText>}
      {...sheetProps}
    />
  );
}

/** Links the note in `fieldId` to the scan whose id is `value`, or to none. */
export function LinkedScanField({ fieldId, value, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getScanTitle } = useFormatters();
  const scan = useUserStore((state) => state.scans.get(value));
  const { isPickerOpen, openPicker, closePicker } = usePickerState();

  return (
    <View>
      <SelectCard
        icon="scan"
        leading={scan && <Thumbnail scan={scan} />}
        label={t('notes.scan.label')}
        value={scan ? getScanTitle(scan) : t('notes.scan.none')}
        onPress={openPicker}
      />
      {scan && (
        <Button
          variant="link"
          icon="eye-outline"
          label={t('notes.scan.view')}
          onPress={() => navigation.navigate('Result', { scanId: scan.id })}
          style={styles.viewButton}
        />
      )}
      {isPickerOpen && (
        <ScanPickerSheet
          fieldId={fieldId}
          value={scan?.id ?? null}
          onSelect={onChange}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: 48, height: 48, borderRadius: radius.button },
  viewButton: { marginBottom: -spacing.sm },
});
