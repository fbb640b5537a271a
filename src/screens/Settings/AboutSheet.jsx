import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { PHOTO_CREDITS, SERVICE_CREDITS } from './credits';

export function AboutSheet({ onClose }) {
  const { t } = useTranslation();
  const { appVersion, links } = useServices();
  const showError = useErrorToast();

  function openUrl(url) {
    links.openUrl(url).catch((error) => {
      onClose();
      showError(error);
    });
  }

  return (
    <Sheet title={t('settings.about.title')} onClose={onClose}>
      <ListRow
        leading={<Logo size={44} />}
        title={t('common.appName')}
        subtitle={t('settings.about.version', { version: appVersion })}
      />
      <Notice tone="warning" icon="warning" text={t('settings.about.guidance')} />
      <View style={styles.section}>
        <AppText role="heading" variant="section">
          {t('settings.about.services')}
        </AppText>
        {SERVICE_CREDITS.map(({ name, textKey, icon, url }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            subtitle={t(`settings.about.${textKey}`)}
            leading={<IconTile size={44} icon={icon} />}
            trailing={<Icon name="open-outline" color={colors.textSecondary} />}
            onPress={() => openUrl(url)}
          />
        ))}
      </View>
      <View style={styles.section}>
        <AppText role="heading" variant="section">
          {t('settings.about.photos')}
        </AppText>
        <AppText color={colors.textSecondary}>{t('settings.about.photosMessage')}</AppText>
      </View>
      {PHOTO_CREDITS.map(([name, ...details]) => (
        <View key={name} accessible>
          <AppText variant="secondaryStrong">{name}</AppText>
          {details.length > 0 && <AppText variant="secondary">{details.join(' · ')}</AppText>}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, marginTop: spacing.xs } });
