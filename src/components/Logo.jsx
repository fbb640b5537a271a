import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS } from '../constants/logo';
import { colors } from '../constants/theme';

/** The leaf inside a scan frame. */
export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Path d={LOGO_PATHS.frame} stroke={colors.primary} strokeWidth="5" strokeLinecap="round" />
      <Path d={LOGO_PATHS.leaf} fill={colors.accent} fillRule="evenodd" />
    </Svg>
  );
}
