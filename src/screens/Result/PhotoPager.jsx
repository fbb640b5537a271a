import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ScanPhoto } from '../../components/ScanPhoto';
import { Touchable } from '../../components/Touchable';
import { colors, radius, spacing } from '../../constants/theme';
import { PhotoViewer } from './PhotoViewer';

/** Darkens the top of the photo, so that the light status bar stays legible on a bright one. */
function TopShade() {
  return (
    <View style={styles.shade}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id="topShade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.dark} stopOpacity={0.55} />
            <Stop offset="1" stopColor={colors.dark} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#topShade)" />
      </Svg>
    </View>
  );
}

/** The photos of `scan`: a swipe shows the next one, and a tap enlarges it. */
export function PhotoPager({ scan, height }) {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const [pageIndex, setPageIndex] = useState(0);
  const [enlargedIndex, setEnlargedIndex] = useState(null);
  const { photos, crop } = scan;

  return (
    <View style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('result.enlargePhoto', { number: index + 1, total: photos.length })}
            onPress={() => setEnlargedIndex(index)}
          >
            <ScanPhoto photo={photo} crop={crop} style={{ width, height }} />
          </Touchable>
        ))}
      </ScrollView>
      <TopShade />
      {photos.length > 1 && (
        <View style={styles.dots}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
      )}
      {enlargedIndex !== null && (
        <PhotoViewer
          scan={scan}
          index={enlargedIndex}
          onChangeIndex={setEnlargedIndex}
          onClose={() => setEnlargedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, left: 0, right: 0, height: 96, pointerEvents: 'none' },
  dots: {
    position: 'absolute',
    bottom: radius.hero + spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.onDark, opacity: 0.6 },
  currentDot: { width: 18, opacity: 1 },
});
