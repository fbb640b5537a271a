import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { useSession } from '../hooks/useSession';
import { useUserStore } from '../hooks/useUserStore';
import { getThumbnailName } from '../utils/photoNames';
import { CropIcon } from './CropIcon';

/** Returns an image source for `remoteId`, or `null` while its signed URL is unavailable. */
function useRemoteSource(remoteId) {
  const { mediaStore } = useSession();
  const isOnline = useUserStore((state) => state.sync.isOnline);
  const [source, setSource] = useState(null);

  useEffect(() => {
    if (!remoteId || !isOnline) return undefined;
    let isCurrent = true;
    mediaStore.signedUrl(remoteId).then(
      // Every signed URL differs, so the image cache is keyed by the photo.
      (uri) => isCurrent && setSource({ uri, cacheKey: remoteId }),
      // The placeholder stays until the next reconnection or mount.
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [mediaStore, remoteId, isOnline]);

  return source?.cacheKey === remoteId ? source : null;
}

/**
 * A scan's photo, from the first source that loads: the local file, the stored copy, then the local
 * thumbnail. `isThumbnail` tries the thumbnail first. The crop's illustration is the placeholder.
 */
export function ScanPhoto({ photo, crop, isThumbnail, label, contentFit = 'cover', style }) {
  const { photoFiles } = useSession();
  const [failedUris, setFailedUris] = useState([]);

  function getLocalSource(name) {
    const uri = name && photoFiles.getUri(name);
    return uri && !failedUris.includes(uri) ? { uri } : null;
  }

  const thumbnailSource = getLocalSource(getThumbnailName(photo.id));
  const preferredSource = (isThumbnail && thumbnailSource) || getLocalSource(photo.localUri);
  const remoteSource = useRemoteSource(preferredSource ? null : photo.remoteId);
  const source = preferredSource ?? remoteSource ?? thumbnailSource;

  return (
    <View style={[styles.frame, contentFit === 'cover' && styles.placeholder, style]}>
      <CropIcon crop={crop} size={isThumbnail ? 32 : 72} />
      {source && (
        <Image
          source={source}
          recyclingKey={photo.id}
          contentFit={contentFit}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedUris((uris) => [...uris, source.uri])}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.tint },
});
