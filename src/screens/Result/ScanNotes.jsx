import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { NoteCard } from '../../components/NoteCard';
import { spacing } from '../../constants/theme';
import { useUserStore } from '../../hooks/useUserStore';

/** The notes that are linked to the scan `scanId`, newest first. */
export function ScanNotes({ scanId }) {
  const { t } = useTranslation();
  const notes = useUserStore((state) => state.notes);
  const scanNotes = useMemo(
    () =>
      [...notes.values()]
        .filter((note) => note.scanId === scanId)
        .sort((first, second) => second.createdAt - first.createdAt),
    [notes, scanId],
  );
  if (scanNotes.length === 0) return null;

  return (
    <>
      <AppText role="heading" variant="section" style={styles.heading}>
        {t('result.notes')}
      </AppText>
      {scanNotes.map((note) => (
        <NoteCard key={note.id} noteId={note.id} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs } });
