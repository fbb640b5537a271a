import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../src/components/Icon';
import { OptionSheet } from '../../src/components/OptionSheet';
import { Touchable } from '../../src/components/Touchable';
import { colors } from '../../src/constants/theme';
import { useSessionManager, useSessionState } from '../../src/hooks/useSession';
import { navigationRef } from '../../src/navigation/navigationRef';
import { devSettings } from '../devSettings';
import { getFunctionUrl } from '../emulatorConfig';
import { loginChooser, TEST_LOGINS } from '../testLogins';
import { DevMenu } from './DevMenu';

function LoginChooser() {
  const { resolveLogin } = useStore(loginChooser);
  if (!resolveLogin) return null;
  return (
    <OptionSheet
      title="Test logins"
      options={TEST_LOGINS.map((login) => ({
        value: login.sub,
        label: login.name,
        subtitle: login.email,
      }))}
      onSelect={(sub) => resolveLogin(TEST_LOGINS.find((login) => login.sub === sub))}
      // A selection closes the sheet first, and must resolve before this cancellation.
      onClose={() => setTimeout(() => resolveLogin(null))}
    />
  );
}

/** The test login chooser, the dev menu, and the `leafscoutDev` global that browser tests drive. */
export function DevTools({ host }) {
  const sessionManager = useSessionManager();
  const { session } = useSessionState();
  const { isAnalysisFailing, isMenuButtonHidden } = useStore(devSettings);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const userId = session?.user.uid;

  useEffect(() => {
    globalThis.leafscoutDev = { devSettings, loginChooser, navigationRef, session, sessionManager };
  }, [session, sessionManager]);

  useEffect(() => {
    if (!userId) return;
    fetch(getFunctionUrl('devSettings', host), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ userId, failAnalysis: isAnalysisFailing }),
    }).catch((error) => console.info('The devSettings function is unreachable:', error.message));
  }, [host, userId, isAnalysisFailing]);

  return (
    <>
      {!isMenuButtonHidden && (
        <Touchable aria-label="Dev menu" style={styles.button} onPress={() => setIsMenuOpen(true)}>
          <Icon name="construct" size={14} color={colors.onDark} />
        </Touchable>
      )}
      {isMenuOpen && <DevMenu session={session} onClose={() => setIsMenuOpen(false)} />}
      <LoginChooser />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: '42%',
    right: 0,
    paddingVertical: 16,
    paddingHorizontal: 4,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.scrim,
  },
});
