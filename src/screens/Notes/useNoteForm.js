import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useTranslatedForm } from '../../hooks/useTranslatedForm';
import { useUserStore } from '../../hooks/useUserStore';
import { createNoteSchema } from './noteSchema';

function getInitialValues({ notes, scans, fields }, { noteId, fieldId, scanId, dueOn }) {
  const note = notes.get(noteId);
  if (note) {
    const position = note.lat === null ? null : { lat: note.lat, lng: note.lng };
    return {
      text: note.text,
      fieldId: note.fieldId,
      scanId: note.scanId,
      dueOn: note.dueOn,
      position,
    };
  }
  const onlyFieldId = fields.size === 1 && !scanId ? [...fields.keys()][0] : null;
  return {
    text: '',
    fieldId: fieldId ?? scans.get(scanId)?.fieldId ?? onlyFieldId,
    scanId: scanId ?? null,
    dueOn: dueOn ?? null,
    position: null,
  };
}

/** The state and the actions of the note form. `params` are those of its route. */
export function useNoteForm(params) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { createId, haptics } = useServices();
  const { requestConfirmation, showToast } = useOverlays();
  const showError = useErrorToast();
  const fields = useUserStore((state) => state.fields);
  const isStored = useUserStore((state) => state.notes.has(params.noteId));
  const [initialValues] = useState(() => getInitialValues(store.getState(), params));
  // One id for the form's lifetime makes a repeated save idempotent.
  const [newNoteId] = useState(() => createId());
  const [isClosing, setIsClosing] = useState(false);

  const form = useTranslatedForm({
    initialValues,
    validationSchema: createNoteSchema(fields),
    onSubmit: saveNote,
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  /** Closes the form once `write()` succeeds. After a failure the form keeps its input. */
  async function writeAndClose(write, toast) {
    setIsClosing(true);
    try {
      await write();
    } catch (error) {
      setIsClosing(false);
      showError(error);
      return;
    }
    haptics.playSuccess();
    showToast(toast);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  function saveNote({ text, position, ...values }) {
    const id = isStored ? params.noteId : newNoteId;
    const note = { id, text: text.trim(), ...position, ...values };
    return writeAndClose(() => store.actions.saveNote(note), { message: t('notes.form.saved') });
  }

  async function deleteNote() {
    const isConfirmed = await requestConfirmation({
      title: t('notes.delete.title'),
      message: t('notes.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const toast = { message: t('notes.delete.done'), icon: 'trash' };
    await writeAndClose(() => store.actions.deleteNote(params.noteId), toast);
  }

  function submit() {
    // The keyboard may cover an error.
    Keyboard.dismiss();
    form.submitForm();
  }

  return {
    form,
    submit,
    deleteNote,
    isStored,
    isBusy: isClosing || form.isSubmitting,
    isDeletedElsewhere: Boolean(params.noteId) && !isStored && !isClosing,
  };
}
