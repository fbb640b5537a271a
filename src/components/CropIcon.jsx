import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const SHAPES = {
  maize: (
    <G transform="rotate(18 32 32)">
      <Path d="M32 4c7 0 11 10 11 24 0 12-4 24-11 24S21 40 21 28C21 14 25 4 32 4z" fill="#FACC15" />
      <Path
        d="M28.3 6c-1.5 14-1.5 28 0 42M35.7 6c1.5 14 1.5 28 0 42M24.5 12h15M22.5 18h19M21.5 24h21M21.5 30h21M22 36h20"
        stroke="#EAB308"
        strokeWidth="1.4"
        fill="none"
      />
      <Path d="M33 58c10-2 13-12 13-19 0-5 2-10 6-14-12 1-20 14-21 26z" fill="#15803D" />
      <Path d="M34 58c-12 0-16-10-16-18 0-6-2-11-6-15 13 1 22 16 24 28z" fill="#22C55E" />
      <Rect x="30" y="55" width="5" height="7" rx="2" fill="#15803D" />
    </G>
  ),
  tomato: (
    <>
      <Path
        d="M32 17c13-6 26 3 26 18 0 13-11 22-26 22S6 48 6 35c0-15 13-24 26-18z"
        fill="#EF4444"
      />
      <Path d="M56 26c6 16-5 31-24 31-9 0-16-3-21-8 19 8 45-1 45-23z" fill="#DC2626" />
      <Path
        d="M13 33c1-4 3-7 6-8"
        stroke="#FCA5A5"
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M32 15l-10-4 3 6-9 4 11 1-1 8 7-6 7 6-1-8 10-2-9-3 2-6z"
        fill="#16A34A"
        stroke="#16A34A"
        strokeWidth="1.5"
        strokeLinejoin="round"
      />
      <Path
        d="M32 18c0-5 1-8 4-11"
        stroke="#166534"
        strokeWidth="3.5"
        strokeLinecap="round"
        fill="none"
      />
    </>
  ),
  cassava: (
    <>
      <Path d="M30 38c-8 1-17 9-22 20 11-1 21-7 25-15z" fill="#B45309" />
      <Path d="M34 38c8 1 17 9 22 20-11-1-21-7-25-15z" fill="#B45309" />
      <Path d="M32 38c-6 6-6 16 0 25 6-9 6-19 0-25z" fill="#92400E" />
      <Path d="M32 24v17" stroke="#78350F" strokeWidth="3" strokeLinecap="round" />
      <Path d="M32 25c-5-7-5-16 0-24 5 8 5 17 0 24z" fill="#16A34A" />
      <Path d="M32 25c-5-7-5-16 0-24 5 8 5 17 0 24z" fill="#22C55E" transform="rotate(-38 32 25)" />
      <Path d="M32 25c-5-7-5-16 0-24 5 8 5 17 0 24z" fill="#22C55E" transform="rotate(38 32 25)" />
      <Path d="M32 25c-5-7-5-15 0-23 5 8 5 16 0 23z" fill="#16A34A" transform="rotate(-76 32 25)" />
      <Path d="M32 25c-5-7-5-15 0-23 5 8 5 16 0 23z" fill="#16A34A" transform="rotate(76 32 25)" />
      <Path
        d="M32 25c-4-5-4-12 0-18 4 6 4 13 0 18z"
        fill="#15803D"
        transform="rotate(-114 32 25)"
      />
      <Path d="M32 25c-4-5-4-12 0-18 4 6 4 13 0 18z" fill="#15803D" transform="rotate(114 32 25)" />
    </>
  ),
  pepper: (
    <>
      <Path
        d="M38 17c8-3 16 2 15 12-2 17-21 31-44 28-3-1-3-3 0-4 15-4 22-14 24-27 1-5 2-8 5-9z"
        fill="#EA580C"
      />
      <Path d="M53 25c0 19-20 35-44 32 21-1 38-14 41-36z" fill="#C2410C" />
      <Path
        d="M38 28c-1 6-3 11-6 15"
        stroke="#FDBA74"
        strokeWidth="2.5"
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M33 22c2-10 18-11 20 1l-5-1-4 3-4-4z"
        fill="#16A34A"
        stroke="#16A34A"
        strokeWidth="1.5"
        strokeLinejoin="round"
      />
      <Path
        d="M44 16c0-5 2-9 7-10"
        stroke="#166534"
        strokeWidth="3.5"
        strokeLinecap="round"
        fill="none"
      />
    </>
  ),
  cabbage: (
    <>
      <Path
        d="M32 58C14 58 3 46 4 28c6-1 9 1 12 4h32c3-3 6-5 12-4 1 18-10 30-28 30z"
        fill="#15803D"
      />
      <Circle cx="32" cy="30" r="21" fill="#BBF7D0" />
      <Path d="M22 12c13 1 22 11 24 26l7-8C53 15 36 4 22 12z" fill="#86EFAC" />
      <Path d="M52 21c6 17-2 35-20 36-6-14 2-32 20-36z" fill="#4ADE80" />
      <Path d="M12 21c-6 17 2 35 20 36 8-14-1-33-20-36z" fill="#22C55E" />
      <Path
        d="M31 54c-2-10-7-18-14-25M27 43l-10-2M24 37l1-6M38 50c2-8 5-15 10-21M41 41l8-1"
        stroke="#DCFCE7"
        strokeWidth="1.8"
        strokeLinecap="round"
        fill="none"
      />
    </>
  ),
  cocoa: (
    <>
      <G transform="rotate(32 32 34)">
        <Path
          d="M32 10c11 2 16 12 16 24 0 13-9 21-16 29-7-8-16-16-16-29 0-12 5-22 16-24z"
          fill="#F59E0B"
        />
        <Path d="M32 10c11 2 16 12 16 24 0 13-9 21-16 29 9-15 13-38 0-53z" fill="#D97706" />
        <Path
          d="M32 11v50M30 11c-9 12-9 33 0 48M34 11c9 12 9 33 0 48"
          stroke="#B45309"
          strokeWidth="1.6"
          strokeLinecap="round"
          fill="none"
        />
        <Path d="M32 11V4" stroke="#78350F" strokeWidth="3.5" strokeLinecap="round" />
      </G>
      <Path d="M45 10C37 2 24 2 14 10c10 5 22 5 31 0z" fill="#16A34A" />
    </>
  ),
};

/** The decorative illustration of a crop. */
export function CropIcon({ crop, size = 24 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      {SHAPES[crop]}
    </Svg>
  );
}
