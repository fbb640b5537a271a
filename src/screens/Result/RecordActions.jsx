import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldPickerSheet } from '../../components/FieldPickerSheet';
import { spacing } from '../../constants/theme';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFieldCreation } from '../../hooks/useFieldCreation';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { addDays } from '../../utils/dates';
import { getFollowUpDays } from './scanReport';

/** "Add scouting note" and "Save to field", which also moves a saved scan. */
export function RecordActions({ scan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { store } = useSession();
  const { showToast } = useOverlays();
  const today = useToday();
  const [runTask] = useExclusiveTask();
  const [isPickingField, setIsPickingField] = useState(false);

  function saveToField(fieldId) {
    runTask(async () => {
      if (fieldId !== scan.fieldId) await store.actions.assignScanField(scan.id, fieldId);
      haptics.playSuccess();
      const field = store.getState().fields.get(fieldId).name;
      showToast({ message: t('result.savedToField', { field }) });
    });
  }
  const addField = useFieldCreation({ crop: scan.crop, onCreated: saveToField });

  function addNote() {
    const dueOn = addDays(today, getFollowUpDays(scan));
    navigation.navigate('NoteForm', { scanId: scan.id, fieldId: scan.fieldId, dueOn });
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('result.addNote')}
        onPress={addNote}
        style={styles.action}
      />
      <Button
        label={t('result.saveToField')}
        onPress={() => setIsPickingField(true)}
        style={styles.action}
      />
      {isPickingField && (
        <FieldPickerSheet
          preferredCrop={scan.crop}
          value={scan.fieldId}
          onSelect={saveToField}
          onAddField={addField}
          onClose={() => setIsPickingField(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.sm },
});
