const { CROPS, getPartsForCrop } = require('../crops');
const { getCondition, listConditions } = require('.');

const LANGUAGES = ['en', 'fr'];
const MAX_SUMMARY_LENGTH = 45;
const STRING_FIELDS = ['name', 'summary', 'causeDetail', 'regions'];
const LIST_FIELDS = ['signs', 'doNow', 'prevent', 'getHelp'];
const URGENCIES = ['today', 'this_week', 'monitor'];
const CAUSES = [
  'fungus',
  'bacteria',
  'virus',
  'water_mould',
  'insect',
  'mite',
  'nematode',
  'nutrition',
  'environment',
  'several',
];

// The `condition` values of the dataset manifest, without `healthy`, by crop and part.
const TRAINED_KEYS = {
  maize: {
    leaf: [
      'fall_armyworm',
      'grasshopper',
      'grey_leaf_spot',
      'leaf_beetle',
      'leaf_blight',
      'lethal_necrosis',
      'rust',
      'streak_virus',
    ],
    fruit: [],
  },
  tomato: {
    leaf: [
      'bacterial_spot',
      'early_blight',
      'late_blight',
      'leaf_miner',
      'leaf_mould',
      'mosaic_virus',
      'septoria_leaf_spot',
      'spider_mite',
      'yellow_leaf_curl',
    ],
    fruit: ['bacterial_spot', 'blossom_end_rot', 'cracking', 'spotted_wilt', 'sunscald'],
  },
  cassava: {
    leaf: ['bacterial_blight', 'brown_leaf_spot', 'brown_streak', 'green_mite', 'mosaic_virus'],
    fruit: [],
  },
  pepper: {
    leaf: [
      'leaf_curl',
      'leaf_spot',
      'nutrient_deficiency',
      'powdery_mildew',
      'whitefly',
      'yellowing',
    ],
    fruit: [],
  },
  cabbage: { leaf: ['black_rot', 'diamondback_moth', 'downy_mildew', 'head_rot'] },
  cocoa: {
    leaf: ['swollen_shoot_virus'],
    pod: ['black_pod', 'frosty_pod', 'pod_borer', 'witches_broom'],
  },
};

const DOSE_PATTERN =
  /\d\s*(%|(ml|cl|l|litres?|mg|g|kg|ppm)\b)|\b(dose|dilu|mix|mélang|teaspoon|tablespoon|cuillerée)/i;
const REPORT_PATTERNS = { en: /\breport\b/i, fr: /\bsignalez\b/i };

const CONDITIONS = CROPS.flatMap((crop) => listConditions(crop, 'en'));

function listTexts(condition) {
  return [
    ...[...STRING_FIELDS, ...LIST_FIELDS].flatMap((field) => condition[field]),
    ...condition.lookAlikes.map((lookAlike) => lookAlike.difference),
  ];
}

function getTextStructure(condition) {
  return {
    listLengths: LIST_FIELDS.map((field) => condition[field].length),
    lookAlikeKeys: condition.lookAlikes.map((lookAlike) => lookAlike.key),
  };
}

/** Returns `crop/key` for each condition in `language` that matches `predicate`. */
function findConditionIds(language, predicate) {
  return CROPS.flatMap((crop) => listConditions(crop, language))
    .filter(predicate)
    .map(({ crop, key }) => `${crop}/${key}`);
}

describe.each(CROPS)('coverage of %s', (crop) => {
  test.each(Object.entries(TRAINED_KEYS[crop]))(
    'marks exactly the trained %s classes as detected',
    (part, expectedKeys) => {
      const detectedKeys = listConditions(crop, 'en', part)
        .filter((condition) => condition.isDetected)
        .map((condition) => condition.key);

      expect(detectedKeys.sort()).toEqual(expectedKeys);
    },
  );

  test.each(getPartsForCrop(crop))('lists at least 2 conditions for part %s', (part) => {
    expect(listConditions(crop, 'en', part).length).toBeGreaterThanOrEqual(2);
  });

  test('lists at least 2 undetected conditions', () => {
    const undetected = listConditions(crop, 'en').filter((condition) => !condition.isDetected);

    expect(undetected.length).toBeGreaterThanOrEqual(2);
  });
});

describe('facts', () => {
  test.each([
    ['pepper', 'anthracnose'],
    ['pepper', 'bacterial_wilt'],
    ['tomato', 'bacterial_wilt'],
    ['maize', 'ear_rot'],
    ['maize', 'smut'],
    ['cocoa', 'mirids'],
    ['cabbage', 'alternaria_leaf_spot'],
    ['cabbage', 'aphids'],
  ])('%s %s is present and undetected', (crop, key) => {
    expect(getCondition(crop, key, 'en').isDetected).toBe(false);
  });

  test.each([
    ['maize', 'lethal_necrosis'],
    ['cassava', 'brown_streak'],
    ['cocoa', 'swollen_shoot_virus'],
    ['cocoa', 'frosty_pod'],
    ['cocoa', 'witches_broom'],
  ])('%s %s is notifiable', (crop, key) => {
    expect(getCondition(crop, key, 'en').isNotifiable).toBe(true);
  });

  test.each(CONDITIONS)('$crop $key has valid field values', (condition) => {
    expect(CAUSES).toContain(condition.cause);
    expect(URGENCIES).toContain(condition.urgency);
    expect(getPartsForCrop(condition.crop)).toEqual(expect.arrayContaining(condition.parts));
    expect(condition.followUpDays).toBeGreaterThan(0);
  });

  test('every source has a title and an HTTP URL', () => {
    const invalidSources = CONDITIONS.flatMap((condition) => condition.sources).filter(
      ({ title, url }) => !title || !/^https?:\/\/\S+$/.test(url),
    );

    expect(invalidSources).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s texts', (language) => {
  test('no text is missing or empty', () => {
    const hasEmptyText = (condition) => listTexts(condition).some((text) => !text);

    expect(findConditionIds(language, hasEmptyText)).toEqual([]);
  });

  test.each([...LIST_FIELDS, 'lookAlikes'])('no %s list is empty', (field) => {
    expect(findConditionIds(language, (condition) => condition[field].length === 0)).toEqual([]);
  });

  test(`no summary exceeds ${MAX_SUMMARY_LENGTH} characters`, () => {
    const hasLongSummary = ({ summary }) => summary.length > MAX_SUMMARY_LENGTH;

    expect(findConditionIds(language, hasLongSummary)).toEqual([]);
  });

  test('every look-alike key resolves to another condition of the crop', () => {
    const hasInvalidLookAlike = ({ crop, key, lookAlikes }) =>
      lookAlikes.some((other) => other.key === key || !getCondition(crop, other.key, language));

    expect(findConditionIds(language, hasInvalidLookAlike)).toEqual([]);
  });

  test('no text contains a dose or a mixing instruction', () => {
    const hasDose = (condition) => listTexts(condition).some((text) => DOSE_PATTERN.test(text));

    expect(findConditionIds(language, hasDose)).toEqual([]);
  });

  test('doNow of every notifiable condition says to report it', () => {
    const omitsReporting = ({ isNotifiable, doNow }) =>
      isNotifiable && !doNow.some((text) => REPORT_PATTERNS[language].test(text));

    expect(findConditionIds(language, omitsReporting)).toEqual([]);
  });

  test('no text contains an ASCII apostrophe', () => {
    const hasAsciiApostrophe = (condition) => listTexts(condition).join().includes("'");

    expect(findConditionIds(language, hasAsciiApostrophe)).toEqual([]);
  });
});

describe('French translation', () => {
  test.each(CONDITIONS)('$crop $key has the structure of the English text', (english) => {
    const french = getCondition(english.crop, english.key, 'fr');

    expect(getTextStructure(french)).toEqual(getTextStructure(english));
  });

  test('no text except a name is left in English', () => {
    const hasEnglishText = (french) => {
      const englishTexts = listTexts(getCondition(french.crop, french.key, 'en'));
      return listTexts(french).some((text) => text !== french.name && englishTexts.includes(text));
    };

    expect(findConditionIds('fr', hasEnglishText)).toEqual([]);
  });
});
