import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays';
import { useSession } from '../../hooks/useSession';
import { countFieldContents, listFarmFields } from '../../store/selectors/farmSummaries';

/** Returns the functions that delete a farm or a field, once the user has seen what goes with it. */
export function useDeletion() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { requestConfirmation, showToast } = useOverlays();

  function describeContents(fields) {
    const { scanCount, noteCount } = countFieldContents(store.getState(), fields);
    return {
      fields: t('farms.fieldCount', { count: fields.length }),
      scans: t('farms.scanCount', { count: scanCount }),
      notes: t('farms.noteCount', { count: noteCount }),
    };
  }

  /** Resolves to whether the farm was deleted. */
  async function confirmAndDeleteFarm(farm) {
    const fields = listFarmFields(store.getState().fields, farm.id);
    const isConfirmed = await requestConfirmation({
      title: t('farms.deleteFarm.title', { name: farm.name }),
      message:
        fields.length > 0
          ? t('farms.deleteFarm.message', describeContents(fields))
          : t('farms.deleteFarm.emptyMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return false;
    await store.actions.deleteFarm(farm.id);
    showToast({ message: t('farms.deleteFarm.done') });
    return true;
  }

  /** Calls `onChangeCrop` when the user chooses that instead. */
  async function confirmAndDeleteField(field, { onChangeCrop }) {
    const { scans, notes } = describeContents([field]);
    const answer = await requestConfirmation({
      title: t('farms.deleteField.title', { name: field.name }),
      message: t('farms.deleteField.message', { scans, notes }),
      confirmLabel: t('common.delete'),
      alternativeLabel: t('farms.deleteField.alternative'),
    });
    if (answer === 'alternative') onChangeCrop();
    if (answer !== true) return;
    await store.actions.deleteField(field.id);
    showToast({ message: t('farms.deleteField.done') });
  }

  return { confirmAndDeleteFarm, confirmAndDeleteField };
}
