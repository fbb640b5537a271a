import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A row of a card or sheet. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  titleColor,
  titleLineCount,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" color={colors.decorativeIcon} />;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
