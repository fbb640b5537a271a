import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../constants/theme';
import { useErrorToast } from '../hooks/useErrorToast';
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

const APPEARANCES = {
  open: { icon: 'ellipse-outline', iconColor: colors.textSecondary, textColor: colors.text },
  overdue: { icon: 'ellipse-outline', iconColor: colors.danger, textColor: colors.danger },
  done: { icon: 'checkmark-circle', iconColor: colors.accent, textColor: colors.textSecondary },
};

/** Returns a function that marks a note done or reopens it, and offers to undo that. */
function useStatusToggle() {
  const { t } = useTranslation();
  const { setNoteStatus } = useActions();
  const { haptics } = useServices();
  const { showToast } = useOverlays();
  const showError = useErrorToast();

  return async function toggleStatus({ id, status }) {
    const isCompleting = status === 'open';
    try {
      await setNoteStatus(id, isCompleting ? 'done' : 'open');
      if (isCompleting) haptics.playSuccess();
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
  };
}

/** The note `noteId`. Its checkbox marks it done or reopens it, and the rest opens its form. */
export const NoteCard = memo(function NoteCard({ noteId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const toggleStatus = useStatusToggle();
  const note = useUserStore((state) => state.notes.get(noteId));
  const scan = useUserStore((state) => state.scans.get(note?.scanId));
  const fieldLabel = useUserStore((state) => selectFieldLabel(state, note?.fieldId));
  if (!note) return null;

  const isDone = note.status === 'done';
  const isNoteOverdue = isOverdue(note, today);
  const { icon, iconColor, textColor } = APPEARANCES[isNoteOverdue ? 'overdue' : note.status];

  return (
    <Card style={[styles.card, isNoteOverdue && styles.overdueCard]}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t('notes.card.checkbox', { text: note.text })}
        onPress={() => toggleStatus(note)}
        style={styles.checkbox}
      >
        <Icon name={icon} size={28} color={iconColor} />
      </Touchable>
      <Touchable onPress={() => navigation.navigate('NoteForm', { noteId })} style={styles.body}>
        <View style={styles.texts}>
          <AppText
            color={textColor}
            numberOfLines={isDone ? 2 : 4}
            style={isDone ? styles.doneText : styles.openText}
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
        {scan && (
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
  doneText: { textDecorationLine: 'line-through' },
  due: { marginTop: 6 },
  photo: { width: 52, height: 52, borderRadius: radius.input },
});
