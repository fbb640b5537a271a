import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StatementCard } from '../../components/StatementCard';
import { colors } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';

/** Says why the camera is unavailable. `children` are the buttons that may fix it. */
export function CameraProblemCard({ title, message, children }) {
  return (
    <StatementCard tile={{ icon: 'camera', tone: 'warning' }} title={title}>
      <AppText color={colors.textMuted}>{message}</AppText>
      {children}
    </StatementCard>
  );
}

/** Explains a denied camera `permission`, and offers Settings and, where possible, a new prompt. */
export function CameraPermissionCard({ permission, onRequest }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showError = useErrorToast();
  return (
    <CameraProblemCard title={t('scan.permission.title')} message={t('scan.permission.message')}>
      {permission.canAskAgain && <Button label={t('scan.permission.allow')} onPress={onRequest} />}
      <Button
        variant={permission.canAskAgain ? 'secondary' : 'primary'}
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={() => links.openSettings().catch(showError)}
      />
    </CameraProblemCard>
  );
}
