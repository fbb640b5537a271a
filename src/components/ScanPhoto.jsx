import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { useRemotePhotoSource } from '../hooks/useRemotePhotoSource';
import { useSession } from '../hooks/useSession';
import { getThumbnailName } from '../utils/photoNames';
import { CropIcon } from './CropIcon';

/**
 * A scan's photo, from the first source that loads: the local file, the stored copy, then the local
 * thumbnail. `isThumbnail` tries the thumbnail first. The crop's illustration is the placeholder.
 */
export function ScanPhoto({ photo, crop, isThumbnail, label, contentFit = 'cover', style }) {
  const { photoFiles } = useSession();
  const [failedUris, setFailedUris] = useState([]);

  const getUsableSource = (source) => (source && !failedUris.includes(source.uri) ? source : null);
  const getLocalSource = (name) => getUsableSource(name && { uri: photoFiles.getUri(name) });

  const thumbnailSource = getLocalSource(getThumbnailName(photo.id));
  const preferredSource = (isThumbnail && thumbnailSource) || getLocalSource(photo.localUri);
  const remoteSource = useRemotePhotoSource(preferredSource ? null : photo.remoteId);
  const source = preferredSource ?? getUsableSource(remoteSource) ?? thumbnailSource;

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
