import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { ConfidenceTag } from '../../components/ConfidenceTag';
import { colors } from '../../constants/theme';
import { ExpandableCard } from './ExpandableCard';
import { getFindingCondition } from './scanReport';

/** A less likely `finding`. It expands to its signs, and how it differs from `topCondition`. */
export function FindingCard({ scan, finding, topCondition }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { conditionKey } = finding;
  const condition = getFindingCondition(scan, finding, i18n.language);
  const difference = topCondition?.lookAlikes.find(({ key }) => key === conditionKey)?.difference;

  return (
    <ExpandableCard
      caption={t(topCondition ? 'result.couldAlsoBe' : 'result.couldBe')}
      title={condition.name}
      tag={<ConfidenceTag band={finding.band} />}
    >
      <BulletList icon="eye-outline" lines={condition.signs} />
      {difference && (
        <AppText color={colors.textMuted}>{t('result.howToTell', { difference })}</AppText>
      )}
      {condition.isInCatalog && (
        <Button
          variant="link"
          icon="book-outline"
          label={t('result.readMore')}
          onPress={() => navigation.navigate('Condition', { crop: scan.crop, conditionKey })}
          style={styles.link}
        />
      )}
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
