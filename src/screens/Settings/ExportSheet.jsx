import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useUserStore } from '../../hooks/useUserStore';
import { exportTable } from '../../utils/exportTables';
import { Failure } from '../../utils/failures';
import { COLLECTION_ICONS } from './collectionIcons';

// Building a large table blocks the JavaScript thread, so the spinner is drawn first.
const waitForNextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** Offers each table as a CSV file. It stays open, since the share sheet takes one file at a time. */
export function ExportSheet({ onClose }) {
  const { t } = useTranslation();
  const { sharing, crashReporter } = useServices();
  const today = useToday();
  const state = useUserStore((currentState) => currentState);
  const [busyCollection, setBusyCollection] = useState(null);
  const [failureKind, setFailureKind] = useState(null);

  async function shareTable(collection) {
    setBusyCollection(collection);
    setFailureKind(null);
    await waitForNextFrame();
    try {
      const text = exportTable(state, collection);
      await sharing.shareCsv({ name: `leafscout-${collection}-${today}.csv`, text });
    } catch (error) {
      const isExpected = error instanceof Failure;
      if (!isExpected) crashReporter.captureError(error);
      setFailureKind(isExpected ? error.kind : 'unknown');
    }
    setBusyCollection(null);
  }

  function renderTable([collection, icon]) {
    const rowCount = state[collection].size;
    return (
      <ListRow
        key={collection}
        title={t(`settings.export.tables.${collection}`)}
        subtitle={t('settings.export.rowCount', { count: rowCount })}
        leading={<IconTile icon={icon} />}
        trailing={
          collection === busyCollection ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="share-outline" size={24} color={colors.primary} />
          )
        }
        aria-busy={collection === busyCollection}
        disabled={rowCount === 0 || busyCollection !== null}
        onPress={() => shareTable(collection)}
      />
    );
  }

  return (
    <Sheet title={t('settings.export.title')} onClose={onClose}>
      {failureKind ? (
        <Notice
          role="alert"
          tone="danger"
          icon="alert-circle"
          text={t(`common.failures.${failureKind}`)}
        />
      ) : (
        <AppText color={colors.textSecondary}>{t('settings.export.message')}</AppText>
      )}
      {Object.entries(COLLECTION_ICONS).map(renderTable)}
    </Sheet>
  );
}
