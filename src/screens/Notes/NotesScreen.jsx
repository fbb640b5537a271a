import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncState } from '../../components/FirstSyncState';
import { IconButton } from '../../components/IconButton';
import { NoteCard } from '../../components/NoteCard';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useToday';
import { useUserStore } from '../../hooks/useUserStore';
import { groupNotes } from '../../store/selectors/notes';
import { isOverdue } from '../../utils/dates';

function listItems(groups) {
  return ['open', 'done'].flatMap((status) =>
    groups[status].length > 0 ? [status, ...groups[status]] : [],
  );
}

export function NotesScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const notes = useUserStore((state) => state.notes);
  const groups = useMemo(() => groupNotes(notes), [notes]);
  const items = useMemo(() => listItems(groups), [groups]);

  const addNote = () => navigation.navigate('NoteForm');

  if (notes.size === 0) {
    return (
      <Screen title={t('common.tabs.notes')}>
        <FirstSyncState>
          <EmptyState
            icon="clipboard-outline"
            title={t('notes.empty.title')}
            message={t('notes.empty.message')}
            action={{ label: t('notes.empty.action'), icon: 'add', onPress: addNote }}
          />
        </FirstSyncState>
      </Screen>
    );
  }

  const openCount = groups.open.length;
  const overdueCount = groups.open.filter((note) => isOverdue(note, today)).length;
  const summary = [openCount > 0 ? t('notes.openCount', { count: openCount }) : t('notes.allDone')];
  if (overdueCount > 0) summary.push(t('notes.overdueCount', { count: overdueCount }));

  return (
    <Screen
      isScrollable={false}
      title={t('common.tabs.notes')}
      subtitle={summary.join(' · ')}
      action={<IconButton variant="primary" icon="add" label={t('notes.add')} onPress={addNote} />}
    >
      <RecordList
        items={items}
        formatHeading={(status) => t(`notes.sections.${status}`)}
        renderRecord={(note) => <NoteCard noteId={note.id} />}
      />
    </Screen>
  );
}
