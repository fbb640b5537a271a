import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { LightStatusBar } from '../../components/LightStatusBar';
import { colors } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { EditorMap } from './EditorMap';
import { EditorPanel } from './EditorPanel';
import { loadEditorState } from './loadEditorState';
import { SquareSheet } from './SquareSheet';
import { useFieldEditor } from './useFieldEditor';

export function FieldEditorScreen({ navigation, route }) {
  const { store } = useSession();
  const { createId } = useServices();
  const [initialState] = useState(() => loadEditorState(store.getState(), route.params, createId));
  const editor = useFieldEditor(initialState);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <LightStatusBar />
      <EditorMap editor={editor} onClose={navigation.goBack} />
      <EditorPanel editor={editor} />
      {editor.isSquareSheetOpen && (
        <SquareSheet
          unit={editor.form.unit}
          onDraw={editor.drawSquare}
          onClose={editor.closeSquareSheet}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.card } });
