import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { findCurrentFix } from '../../utils/findCurrentFix';
import { toPosition } from '../../utils/geometry/plane';

/** Returns the editor's functions that need the location permission. */
export function useLocationAccess() {
  const { t } = useTranslation();
  const { links, location } = useServices();
  const { requestConfirmation } = useOverlays();

  /** Resolves to whether location is allowed. After a refusal it offers the phone's settings. */
  async function ensurePermission() {
    if ((await location.requestPermission()).granted) return true;
    const shouldOpenSettings = await requestConfirmation({
      icon: 'location-outline',
      isDestructive: false,
      title: t('fields.location.denied.title'),
      message: t('fields.location.denied.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('fields.location.tapInstead'),
    });
    if (shouldOpenSettings) await links.openSettings();
    return false;
  }

  /** Resolves to a position at which to open the map, or `null`. It asks for permission only once. */
  async function findStartPosition() {
    let permission = await location.getPermission();
    if (permission.status === 'undetermined') permission = await location.requestPermission();
    if (!permission.granted) return null;
    const lastKnownFix = await location.getLastKnownPosition().catch(() => null);
    const fix = lastKnownFix ?? (await findCurrentFix(location, { mayPrompt: false }));
    return fix && toPosition(fix);
  }

  return { ensurePermission, findCurrentFix: () => findCurrentFix(location), findStartPosition };
}
