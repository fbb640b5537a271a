import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useTranslatedForm } from '../../hooks/useTranslatedForm';
import { useActions, useUserStore } from '../../hooks/useUserStore';
import { buildFieldSchema } from '../../utils/farmSchemas';
import { toBoundary } from '../../utils/geometry/boundary';
import { useBoundaryDraft } from './useBoundaryDraft';

/**
 * Holds the field's details, keeps its draft, and saves it with `outline`. When another phone
 * deletes the field or its farm meanwhile, the work is saved as a new field on a farm of choice.
 */
export function useFieldForm({ initialState, points, outline }) {
  const { target } = initialState;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnTo = useRoute().params?.returnTo;
  const { haptics } = useServices();
  const { showToast } = useOverlays();
  const { saveFarm, saveField } = useActions();
  const [runTask, isSaving] = useExclusiveTask();
  const farms = useUserStore((state) => state.farms);
  const field = useUserStore((state) => state.fields.get(target.fieldId));

  const form = useTranslatedForm({
    initialValues: initialState.values,
    validationSchema: useMemo(() => buildFieldSchema([...farms.keys()]), [farms]),
    onSubmit: (values) => runTask(() => submitField(values)),
  });

  const hasNewPoints = points !== initialState.points && points.length > 0;
  const hasChanges = initialState.isRestored || form.dirty || hasNewPoints;
  const closeDraft = useBoundaryDraft({ target, points, values: form.values, hasChanges });
  const allowLeaving = useDiscardGuard(hasChanges, {
    ...(!field && { title: t('fields.discard.title'), message: t('fields.discard.message') }),
    onDiscard: closeDraft,
  });

  async function createFirstFarm(farmName) {
    const farm = await saveFarm({ name: farmName.trim(), region: null, unit: 'ha' });
    await form.setFieldValue('farmId', farm.id, false);
    return farm.id;
  }

  async function submitField({ name, crop, plantedOn, farmId, farmName, newFieldId }) {
    const savedField = await saveField({
      id: field?.id ?? newFieldId,
      farmId: farms.size > 0 ? farmId : await createFirstFarm(farmName),
      name: name.trim(),
      crop,
      plantedOn,
      boundary: toBoundary(outline.vertices.map((vertex) => vertex.position)),
      areaM2: outline.areaM2,
    });
    await closeDraft();
    haptics.playSuccess();
    showToast({ message: t('fields.saved') });
    allowLeaving();
    if (returnTo) navigation.popTo(returnTo, { createdFieldId: savedField.id }, { merge: true });
    else navigation.goBack();
  }

  return {
    ...form,
    isSaving,
    unit: farms.get(form.values.farmId)?.unit ?? 'ha',
    canChooseFarm: !farms.has(field?.farmId ?? target.farmId),
  };
}
