import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCondition } from '../../../functions/shared/catalog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConditionRow } from '../../components/ConditionRow';
import { ConditionSection } from '../../components/ConditionSection';
import { ConditionTags } from '../../components/ConditionTags';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { NotifiableNotice } from '../../components/NotifiableNotice';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { TreatmentBanner } from '../../components/TreatmentBanner';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { listConditionLines } from '../../utils/conditionText';

function SourcesCard({ sources }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showError = useErrorToast();
  return (
    <Card title={t('guide.sections.sources')}>
      {sources.map(({ title, url }) => (
        <Touchable
          key={url}
          role="link"
          aria-label={title}
          onPress={() => links.openUrl(url).catch(showError)}
          style={styles.source}
        >
          <AppText variant="secondary" color={colors.primary} style={styles.sourceTitle}>
            {title}
          </AppText>
          <Icon name="open-outline" size={18} color={colors.primary} />
        </Touchable>
      ))}
      <AppText variant="secondary">{t('guide.authorship')}</AppText>
    </Card>
  );
}

/** The guide page of one catalog condition. */
export function ConditionScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { crop, conditionKey } = route.params;
  const condition = getCondition(crop, conditionKey, i18n.language);

  return (
    <Screen
      title={condition.name}
      subtitle={t(`common.crops.${crop}`)}
      onBack={() => navigation.goBack()}
      action={
        <View style={styles.headerAction}>
          <ReadAloudButton getLines={() => [condition.name, ...listConditionLines(condition, t)]} />
        </View>
      }
      footer={<TreatmentBanner />}
    >
      <AppText variant="headline">{condition.summary}</AppText>
      <ConditionTags condition={condition} />
      {!condition.isDetected && <Notice icon="eye-off" text={t('guide.undetectedNotice')} />}
      <ConditionSection condition={condition} name="signs" />
      <NotifiableNotice condition={condition} />
      {condition.lookAlikes.length > 0 && (
        <Card title={t('guide.sections.lookAlikes')}>
          {condition.lookAlikes.map(({ key, difference }) => (
            <ConditionRow
              key={key}
              condition={getCondition(crop, key, i18n.language)}
              subtitle={difference}
            />
          ))}
        </Card>
      )}
      <ConditionSection condition={condition} name="doNow" />
      <ConditionSection condition={condition} name="prevent" />
      <ConditionSection condition={condition} name="getHelp" />
      <Card title={t('guide.sections.cause')}>
        <AppText>{condition.causeDetail}</AppText>
      </Card>
      <Card title={t('guide.sections.regions')}>
        <AppText>{condition.regions}</AppText>
      </Card>
      <SourcesCard sources={condition.sources} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAction: { marginHorizontal: spacing.md },
  source: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  sourceTitle: { flex: 1, fontWeight: '500' },
});
