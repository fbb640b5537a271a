import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useForecast } from './useForecast';

const CREDIT_URL = 'https://open-meteo.com/';

const ICONS = {
  clear: { name: 'sunny', color: colors.sun },
  partly_cloudy: { name: 'partly-sunny', color: colors.sun },
  cloudy: { name: 'cloudy', color: colors.textSecondary },
  fog: { name: 'cloud', color: colors.textSecondary },
  drizzle: { name: 'rainy-outline', color: colors.info },
  rain: { name: 'rainy', color: colors.info },
  snow: { name: 'snow', color: colors.info },
  thunderstorm: { name: 'thunderstorm', color: colors.info },
  unknown: { name: 'thermometer-outline', color: colors.textSecondary },
};

/** Text that fits a third of the card's width at every font scale. */
function DayText(textProps) {
  return <AppText maxFontSizeMultiplier={1.4} {...textProps} />;
}

function ForecastDay({ forecast, today, hasDivider }) {
  const { t } = useTranslation();
  const { formatDay, formatNumber, formatWeekday } = useFormatters();
  const { date, condition, maxC, minC, rainMm } = forecast;
  const texts = {
    day: date === today ? formatDay(date, today) : formatWeekday(date),
    condition: t(`farms.weather.conditions.${condition}`),
    max: `${Math.round(maxC)}°`,
    min: `${Math.round(minC)}°`,
    rain: `${formatNumber(rainMm, rainMm > 0 && rainMm < 1 ? 1 : 0)} mm`,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('farms.weather.daySummary', texts)}
      style={[styles.day, hasDivider && styles.dividedDay]}
    >
      <DayText variant="secondary" style={styles.centredText}>
        {texts.day}
      </DayText>
      <Icon {...ICONS[condition]} size={30} />
      <DayText variant="bodyStrong" style={styles.centredText}>
        {texts.max}{' '}
        <DayText color={colors.textSecondary} style={styles.minimum}>
          {texts.min}
        </DayText>
      </DayText>
      <DayText variant="secondary">{texts.rain}</DayText>
    </View>
  );
}

/** The three-day forecast at the centre of `farm`. It renders nothing when there is none. */
export function WeatherStrip({ farm }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showError = useErrorToast();
  const today = useToday();
  const { status, days } = useForecast(farm);

  if (status === 'unavailable') return null;
  if (status === 'loading') {
    return (
      <Card style={[styles.card, styles.loadingCard]}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="secondary">{t('farms.weather.loading')}</AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.days}>
        {days.map((day, index) => (
          <ForecastDay key={day.date} forecast={day} today={today} hasDivider={index > 0} />
        ))}
      </View>
      <Touchable
        role="link"
        onPress={() => links.openUrl(CREDIT_URL).catch(showError)}
        style={styles.credit}
      >
        <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.creditText}>
          {t('farms.weather.credit')}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The loading and loaded cards are equally high, so the fields below do not move under a finger.
  card: { minHeight: 146, gap: 0, padding: 0, paddingTop: spacing.md },
  loadingCard: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  dividedDay: { borderLeftWidth: 1, borderLeftColor: colors.cardBorder },
  centredText: { textAlign: 'center' },
  minimum: { fontWeight: '400' },
  credit: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
    paddingTop: spacing.xs,
    justifyContent: 'center',
  },
  creditText: { textAlign: 'center', textDecorationLine: 'underline' },
});
