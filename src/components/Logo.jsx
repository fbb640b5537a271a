import Svg, { Path } from 'react-native-svg';
import { colors } from '../constants/theme';

/** The leaf inside a scan frame. assets/logo.svg holds the same drawing for the app icons. */
export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Path
        d="M4 20v-7a9 9 0 0 1 9-9h7M44 4h7a9 9 0 0 1 9 9v7M60 44v7a9 9 0 0 1-9 9h-7M20 60h-7a9 9 0 0 1-9-9v-7"
        stroke={colors.primary}
        strokeWidth="5"
        strokeLinecap="round"
      />
      <Path d="M16 17c19-2 31 6 29 24-1 3-2 4-5 5-17 2-25-10-24-29z" fill={colors.accent} />
      <Path
        d="M25 26c5 7 11 12 18 17"
        stroke={colors.card}
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Path d="M43 43l6 4" stroke={colors.accent} strokeWidth="3" strokeLinecap="round" />
    </Svg>
  );
}
