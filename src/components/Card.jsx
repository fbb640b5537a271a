import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A white card with an optional heading. With `onPress`, the whole card is a button. */
export function Card({ title, style, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...props}>
      {title && (
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
