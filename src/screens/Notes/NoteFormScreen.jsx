import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../functions/shared/limits';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useUserStore } from '../../hooks/useUserStore';
import { DueDateField } from './DueDateField';
import { LinkedScanField } from './LinkedScanField';
import { LocationField } from './LocationField';
import { NoteFieldSelect } from './NoteFieldSelect';
import { getNoteLength } from './noteSchema';
import { useNoteForm } from './useNoteForm';

export function NoteFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { formatNumber } = useFormatters();
  const { formik, submit, deleteNote, isStored, isBusy, isDeletedElsewhere } = useNoteForm(params);
  const { values, errors, submitCount, isSubmitting, isValid, setFieldValue, setValues } = formik;
  const scanCrop = useUserStore((state) => state.scans.get(values.scanId)?.crop);
  const scrollRef = useRef(null);

  const length = getNoteLength(values.text);
  const isTooLong = length > MAX_NOTE_LENGTH;
  const isSubmitted = submitCount > 0;
  const isRefused = isSubmitted && !isSubmitting && !isValid;

  // The two inputs that can be invalid come first.
  useEffect(() => {
    if (isRefused) scrollRef.current.scrollTo({ y: 0 });
  }, [isRefused, submitCount]);

  function linkScan(scanId) {
    const scanFieldId = store.getState().scans.get(scanId)?.fieldId ?? null;
    setValues({ ...values, scanId, fieldId: values.fieldId ?? scanFieldId });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      title={t(params.noteId ? 'notes.form.editTitle' : 'notes.form.newTitle')}
      onBack={navigation.goBack}
      action={
        isStored && (
          <IconButton icon="trash-outline" label={t('notes.delete.action')} onPress={deleteNote} />
        )
      }
      footer={<Button label={t('notes.form.save')} isBusy={isBusy} onPress={submit} />}
    >
      {isDeletedElsewhere && (
        <Notice role="alert" tone="warning" text={t('notes.form.deletedElsewhere')} />
      )}
      <View>
        {/* `maxLength` would cut pasted text without a word, so the schema enforces the limit. */}
        <TextField
          multiline
          label={t('notes.form.text')}
          placeholder={t('notes.form.textPlaceholder')}
          value={values.text}
          onChangeText={(text) => setFieldValue('text', text)}
          error={(isSubmitted || isTooLong) && errors.text && t(errors.text)}
        />
        <AppText
          variant={isTooLong ? 'secondaryStrong' : 'secondary'}
          color={isTooLong ? colors.danger : undefined}
          style={styles.counter}
        >
          {`${formatNumber(length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
        </AppText>
      </View>
      <NoteFieldSelect
        value={values.fieldId}
        crop={scanCrop}
        error={isSubmitted && errors.fieldId && t(errors.fieldId)}
        onChange={(fieldId) => setFieldValue('fieldId', fieldId)}
      />
      <DueDateField value={values.dueOn} onChange={(dueOn) => setFieldValue('dueOn', dueOn)} />
      <LinkedScanField fieldId={values.fieldId} value={values.scanId} onChange={linkScan} />
      <LocationField
        value={values.position}
        onChange={(position) => setFieldValue('position', position)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { marginTop: spacing.xs, marginBottom: -spacing.xs, textAlign: 'right' },
});
