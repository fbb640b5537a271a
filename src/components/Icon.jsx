import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../constants/theme';

/** A decorative Ionicon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.accent, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
