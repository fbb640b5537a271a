import { object, string } from 'yup';
import { MAX_NOTE_LENGTH } from '../../../functions/shared/limits';

/**
 * Returns the length of `text` as it is saved, in UTF-16 code units. An emoji counts as two or
 * more, so the count is never below that of the security rules.
 */
export function getNoteLength(text) {
  return text.trim().length;
}

/** Returns the note form's schema, for the store's `fields`. Each error message is a text key. */
export function createNoteSchema(fields) {
  return object({
    text: string()
      .trim()
      .required('notes.errors.textRequired')
      .max(MAX_NOTE_LENGTH, 'notes.errors.textTooLong'),
    fieldId: string()
      .nullable()
      .test('is-live-field', 'notes.errors.fieldRequired', (fieldId) => fields.has(fieldId)),
  });
}
