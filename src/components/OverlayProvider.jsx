import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayContext } from '../hooks/useOverlays';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/** Shows the toast and the confirmation that `useOverlays` requests above its children. */
export function OverlayProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [confirmation, setConfirmation] = useState(null);

  const overlays = useMemo(
    () => ({
      showToast: setToast,
      requestConfirmation: (request) =>
        new Promise((resolve) => setConfirmation({ request, resolve })),
    }),
    [],
  );
  const dismissToast = useCallback(() => setToast(null), []);
  const answerConfirmation = useCallback(
    (answer) => {
      setConfirmation(null);
      confirmation.resolve(answer);
    },
    [confirmation],
  );

  return (
    <OverlayContext value={overlays}>
      {/* A collapsable view is created when `aria-hidden` turns true, which detaches every screen. */}
      <View collapsable={false} aria-hidden={confirmation !== null} style={styles.content}>
        {children}
      </View>
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
      {confirmation && (
        <ConfirmDialog request={confirmation.request} onAnswer={answerConfirmation} />
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
