import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GreenGradient } from '../../components/GreenGradient';
import { Icon } from '../../components/Icon';
import { colors, radius, spacing } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';

/** The signed-in user's name and e-mail. A Google account may have no name. */
export function AccountCard() {
  const { displayName, email } = useSession().user;
  return (
    <View style={styles.card}>
      <GreenGradient />
      <View style={styles.content}>
        <View style={styles.avatar}>
          <Icon name="person" size={26} color={colors.onDark} />
        </View>
        <View style={styles.texts}>
          <AppText variant="section" color={colors.onDark}>
            {displayName || email}
          </AppText>
          {displayName ? (
            <AppText variant="secondary" color={colors.onDark}>
              {email}
            </AppText>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.hero },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onDarkFaint,
  },
  texts: { flex: 1 },
});
