import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { colors, spacing } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { LANGUAGES } from '../../i18n';
import { switchLanguage } from '../../i18n/language';
import { AboutSheet } from './AboutSheet';
import { AccountCard } from './AccountCard';
import { DeletionProgress } from './DeletionProgress';
import { ExportSheet } from './ExportSheet';
import { SyncCard } from './SyncCard';
import { useAccountActions } from './useAccountActions';

function SettingsRow({ icon, tone, ...rowProps }) {
  return (
    <ListRow
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      leading={<IconTile size={40} icon={icon} tone={tone} />}
      {...rowProps}
    />
  );
}

function LanguageCard() {
  const { t, i18n } = useTranslation();
  const { storage } = useServices();
  const showError = useErrorToast();
  return (
    <Card title={t('settings.language')}>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={i18n.language}
        onChange={(language) => switchLanguage({ storage, i18n, language }).catch(showError)}
      />
    </Card>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const [openSheetName, setOpenSheetName] = useState(null);
  const openExport = () => setOpenSheetName('export');
  const closeSheet = () => setOpenSheetName(null);
  const { signOut, deleteAccount, isDeleting } = useAccountActions({ onExport: openExport });

  return (
    <Screen title={t('common.tabs.settings')}>
      <AccountCard />
      <SyncCard />
      <LanguageCard />
      <Card style={styles.rows}>
        <SettingsRow
          icon="share-outline"
          title={t('settings.export.title')}
          subtitle={t('settings.export.subtitle')}
          onPress={openExport}
        />
        <View style={styles.divider} />
        <SettingsRow
          icon="information-circle-outline"
          title={t('settings.about.title')}
          subtitle={t('settings.about.version', { version: appVersion })}
          onPress={() => setOpenSheetName('about')}
        />
      </Card>
      <Card style={styles.rows}>
        <SettingsRow
          icon="log-out-outline"
          tone="neutral"
          title={t('settings.signOut.action')}
          onPress={signOut}
        />
        <View style={styles.divider} />
        <SettingsRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteAccount.action')}
          titleColor={colors.danger}
          subtitle={t('settings.deleteAccount.subtitle')}
          onPress={deleteAccount}
        />
      </Card>
      {openSheetName === 'export' && <ExportSheet onClose={closeSheet} />}
      {openSheetName === 'about' && <AboutSheet onClose={closeSheet} />}
      {isDeleting && <DeletionProgress />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.sm + 2 },
  divider: { height: 1, backgroundColor: colors.divider },
});
