import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces a farm's screen when another phone deletes the farm. */
export function DeletedFarmScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.tabs.farms')} onBack={navigation.goBack}>
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('farms.gone.title')}
        message={t('farms.gone.message')}
        action={{ label: t('farms.gone.action'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
