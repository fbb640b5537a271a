import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../constants/theme';
import { useErrorToast } from '../hooks/useErrorToast';
import { useIsCompact } from '../hooks/useIsCompact';
import { useOverlays } from '../hooks/useOverlays';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';
import { useActions, useUserStore } from '../hooks/useUserStore';
import { selectFieldLabel } from '../store/selectors/fieldChoices';
import { isOverdue } from '../utils/dates';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { NoteDueTag } from './NoteDueTag';
import { ScanPhoto } from './ScanPhoto';
import { Touchable } from './Touchable';

// The checkbox changes before the card moves, so that a double tap cannot hit the next note.
const MOVE_DELAY_MS = 350;

/** Returns `toggleStatus(note)`, which offers an undo, and the `{ id, status }` about to be saved. */
function useStatusToggle() {
  const { t } = useTranslation();
  const { setNoteStatus } = useActions();
  const { haptics } = useServices();
  const { showToast } = useOverlays();
  const showError = useErrorToast();
  const [pendingChange, setPendingChange] = useState(null);

  async function toggleStatus({ id, status }) {
    if (id === pendingChange?.id) return;
    const isCompleting = status === 'open';
    const change = { id, status: isCompleting ? 'done' : 'open' };
    setPendingChange(change);
    if (isCompleting) haptics.playSuccess();
    await new Promise((resolve) => setTimeout(resolve, MOVE_DELAY_MS));
    try {
      await setNoteStatus(id, change.status);
      showToast({
        message: t(isCompleting ? 'notes.card.markedDone' : 'notes.card.reopened'),
        action: {
          label: t('common.undo'),
          onPress: () => setNoteStatus(id, status).catch(showError),
        },
      });
    } catch (error) {
      showError(error);
    }
    setPendingChange(null);
  }

  return { toggleStatus, pendingChange };
}

/** The note `noteId`. Its checkbox marks it done or reopens it, and the rest opens its form. */
export const NoteCard = memo(function NoteCard({ noteId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isCompact = useIsCompact();
  const { toggleStatus, pendingChange } = useStatusToggle();
  const note = useUserStore((state) => state.notes.get(noteId));
  const scan = useUserStore((state) => state.scans.get(note?.scanId));
  const fieldLabel = useUserStore((state) => selectFieldLabel(state, note?.fieldId));
  if (!note) return null;

  const isDone = note.status === 'done';
  const isNoteOverdue = isOverdue(note, today);
  const isChecked = (pendingChange?.id === noteId ? pendingChange : note).status === 'done';

  return (
    <Card style={[styles.card, isNoteOverdue && styles.overdueCard]}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('notes.card.checkbox', { text: note.text })}
        onPress={() => toggleStatus(note)}
        style={styles.checkbox}
      >
        {isChecked ? (
          <Icon name="checkmark-circle" size={28} />
        ) : (
          <Icon
            name="ellipse-outline"
            size={28}
            color={isNoteOverdue ? colors.danger : colors.textSecondary}
          />
        )}
      </Touchable>
      <Touchable onPress={() => navigation.navigate('NoteForm', { noteId })} style={styles.body}>
        <View style={styles.texts}>
          <AppText
            numberOfLines={isDone ? 2 : 4}
            style={[
              isDone ? styles.doneText : styles.openText,
              isNoteOverdue && styles.overdueText,
            ]}
          >
            {note.text}
          </AppText>
          {fieldLabel && (
            <AppText
              variant="secondary"
              color={isNoteOverdue ? colors.textMuted : undefined}
              numberOfLines={2}
            >
              {fieldLabel}
            </AppText>
          )}
          {!isDone && note.dueOn && (
            <View style={styles.due}>
              <NoteDueTag dueOn={note.dueOn} today={today} />
            </View>
          )}
        </View>
        {scan && !isCompact && (
          <ScanPhoto isThumbnail photo={scan.photos[0]} crop={scan.crop} style={styles.photo} />
        )}
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  overdueCard: { borderColor: colors.dangerBorder, backgroundColor: colors.dangerLight },
  checkbox: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingLeft: 0 },
  texts: { flex: 1, gap: 2 },
  openText: { fontWeight: '500' },
  overdueText: { color: colors.danger },
  doneText: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  due: { marginTop: 6 },
  photo: { width: 52, height: 52, borderRadius: radius.input },
});
