import { useEffect, useState } from 'react';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useUserStore } from './useUserStore';

/**
 * Returns an image source for the stored photo `remoteId`: its cached copy, which works offline, or
 * else a signed URL. Returns `null` while there is neither.
 */
export function useRemotePhotoSource(remoteId) {
  const { imageCache, crashReporter } = useServices();
  const { mediaStore } = useSession();
  const isOnline = useUserStore((state) => state.sync.isOnline);
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!remoteId) return undefined;
    let isCurrent = true;

    async function loadSource() {
      const cachedUri = await imageCache.findUri(remoteId);
      if (cachedUri) return { uri: cachedUri };
      // Every signed URL differs, so the image cache is keyed by the photo.
      return isOnline ? { uri: await mediaStore.signedUrl(remoteId), cacheKey: remoteId } : null;
    }

    loadSource().then(
      (source) => isCurrent && source && setLoaded({ remoteId, source }),
      crashReporter.captureError,
    );
    return () => {
      isCurrent = false;
    };
  }, [imageCache, crashReporter, mediaStore, remoteId, isOnline]);

  return loaded?.remoteId === remoteId ? loaded.source : null;
}
