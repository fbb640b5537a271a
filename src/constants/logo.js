/** The logo's paths in a 64 x 64 view box, drawn by `Logo` and by assets/renderIcons.js. */
export const LOGO_PATHS = {
  frame:
    'M4 20v-7a9 9 0 0 1 9-9h7M44 4h7a9 9 0 0 1 9 9v7M60 44v7a9 9 0 0 1-9 9h-7M20 60h-7a9 9 0 0 1-9-9v-7',
  // The second subpath is the midrib, which the even-odd fill rule cuts out.
  leaf: 'M16 17c19-2 31 6 29 23l5 5a2 2 0 0 1-3 3l-5-3C24 49 15 36 16 17zM23 24c4 8 10 14 18 17-6-5-12-10-18-17z',
};
