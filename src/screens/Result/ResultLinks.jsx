import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCondition, listConditions } from '../../../functions/shared/catalog';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ConditionListCard } from './ConditionListCard';
import { ShareSheet } from './ShareSheet';

/** What every result links to: the problems that the camera misses, the guide, and sharing. */
export function ResultLinks({ scan }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const { crop, part } = scan;
  const conditionKey = scan.outcome === 'diseased' ? scan.findings[0].conditionKey : null;

  // A problem is missed when no engine of the crop knows it, or when that of this part does not.
  const missedPartKeys = listConditions(crop, i18n.language, part)
    .filter((condition) => !condition.isDetected)
    .map((condition) => condition.key);
  const missedConditions = listConditions(crop, i18n.language).filter(
    (condition) => !condition.isDetected || missedPartKeys.includes(condition.key),
  );

  return (
    <>
      <ConditionListCard title={t('guide.undetected')} conditions={missedConditions} />
      <Card>
        {getCondition(crop, conditionKey, i18n.language) && (
          <ListRow
            leading={<IconTile size={44} icon="information-circle-outline" />}
            title={t('result.about')}
            subtitle={t('result.aboutHint')}
            onPress={() => navigation.navigate('Condition', { crop, conditionKey })}
          />
        )}
        <ListRow
          leading={<IconTile size={44} icon="book-outline" />}
          title={t(`guide.titles.${crop}`)}
          subtitle={t('result.guideHint')}
          onPress={() => navigation.navigate('Guide', { crop, part })}
        />
        <ListRow
          leading={<IconTile size={44} icon="share-social-outline" />}
          title={t('result.share.title')}
          subtitle={t('result.share.hint')}
          onPress={() => setIsSharing(true)}
        />
      </Card>
      {isSharing && <ShareSheet scan={scan} onClose={() => setIsSharing(false)} />}
    </>
  );
}
