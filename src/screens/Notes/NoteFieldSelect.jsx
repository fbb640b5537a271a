import { useTranslation } from 'react-i18next';
import { FieldPickerSheet } from '../../components/FieldPickerSheet';
import { FormField } from '../../components/FormField';
import { SelectCard } from '../../components/SelectCard';
import { useFieldCreation } from '../../hooks/useFieldCreation';
import { usePickerState } from '../../hooks/usePickerState';
import { useUserStore } from '../../hooks/useUserStore';
import { selectFieldLabel } from '../../store/selectors/fieldChoices';

/** Chooses or creates the note's field, with fields of `crop` first. */
export function NoteFieldSelect({ value, crop, error, onChange }) {
  const { t } = useTranslation();
  const fieldLabel = useUserStore((state) => selectFieldLabel(state, value));
  const addField = useFieldCreation({ crop, onCreated: onChange });
  const { isPickerOpen, openPicker, closePicker } = usePickerState();

  return (
    <FormField error={error}>
      <SelectCard
        icon="location"
        label={t('notes.form.field')}
        value={fieldLabel ?? t('common.chooseField')}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <FieldPickerSheet
          value={value}
          preferredCrop={crop}
          onSelect={onChange}
          onAddField={addField}
          onClose={closePicker}
        />
      )}
    </FormField>
  );
}
