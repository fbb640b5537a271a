import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { useUserStore } from '../../hooks/useUserStore';
import { DueDateField } from './DueDateField';
import { LinkedScanField } from './LinkedScanField';
import { LocationField } from './LocationField';
import { NoteFieldSelect } from './NoteFieldSelect';
import { NoteTextField } from './NoteTextField';
import { useNoteForm } from './useNoteForm';

export function NoteFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { form, submit, deleteNote, isStored, isBusy, isDeletedElsewhere } = useNoteForm(params);
  const { values, submitCount, isSubmitting, isValid, setFieldValue, setValues } = form;
  const scanCrop = useUserStore((state) => state.scans.get(values.scanId)?.crop);
  const scrollRef = useRef(null);

  const isRefused = submitCount > 0 && !isSubmitting && !isValid;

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
      <NoteTextField {...form.getTextProps('text')} />
      <NoteFieldSelect
        value={values.fieldId}
        crop={scanCrop}
        error={form.getError('fieldId')}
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
