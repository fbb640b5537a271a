import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useLocationRequest } from './useLocationRequest';

// Five decimals of a degree are about one metre.
const COORDINATE_FRACTION_DIGITS = 5;

function LocationCard({ value, trailing, ...cardProps }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card} {...cardProps}>
      <IconTile icon="navigate" />
      <View style={styles.texts}>
        <AppText variant="secondary">{t('notes.location.label')}</AppText>
        <AppText variant="bodyStrong" accessibilityLiveRegion="polite">
          {value}
        </AppText>
      </View>
      {trailing}
    </Card>
  );
}

/** Takes the note's position, `{ lat, lng }` or `null`, from the phone's GPS. */
export function LocationField({ value, onChange }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { formatNumber } = useFormatters();
  const { status, requestLocation } = useLocationRequest(({ lat, lng }) => onChange({ lat, lng }));

  if (value) {
    const formatDegrees = (degrees) => `${formatNumber(degrees, COORDINATE_FRACTION_DIGITS)}°`;
    return (
      <LocationCard
        value={`${formatDegrees(value.lat)} · ${formatDegrees(value.lng)}`}
        trailing={
          <IconButton
            icon="close"
            label={t('notes.location.remove')}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        }
      />
    );
  }

  if (status === 'asking' || status === 'locating') {
    return (
      <LocationCard
        value={t('notes.location.locating')}
        trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
    );
  }

  return (
    <>
      <LocationCard
        aria-label={t('notes.location.add')}
        value={t('notes.location.add')}
        trailing={<Icon name="add" size={22} color={colors.textSecondary} />}
        onPress={requestLocation}
      />
      {status !== 'idle' && (
        <Notice role="alert" tone="warning" icon="warning" text={t(`notes.location.${status}`)} />
      )}
      {status === 'denied' && (
        <Button variant="secondary" label={t('common.openSettings')} onPress={links.openSettings} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  removeButton: { marginHorizontal: -spacing.md },
});
