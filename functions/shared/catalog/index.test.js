const { getCondition, getOutcomeAdvice, getTreatmentWarning, listConditions } = require('.');

function listKeys(crop, part) {
  return listConditions(crop, 'en', part).map((condition) => condition.key);
}

describe('getCondition', () => {
  test.each([
    ['en', 'Leaf blight'],
    ['fr', 'Helminthosporiose'],
  ])('joins the facts to the %s text', (language, name) => {
    expect(getCondition('maize', 'leaf_blight', language)).toMatchObject({
      crop: 'maize',
      key: 'leaf_blight',
      name,
      cause: 'fungus',
      isDetected: true,
    });
  });

  test('distinguishes crops that share a key', () => {
    expect(getCondition('cassava', 'mosaic_virus', 'en').name).toBe('Cassava mosaic');
    expect(getCondition('tomato', 'mosaic_virus', 'en').name).toBe('Mosaic virus');
  });

  test.each(['healthy', 'black_pod', 'constructor'])('returns null for the maize key %s', (key) => {
    expect(getCondition('maize', key, 'en')).toBeNull();
  });

  test('rejects an unknown crop', () => {
    expect(() => getCondition('rice', 'rust', 'en')).toThrow(/crop must be one of .*got rice/);
  });

  test('rejects an unknown language', () => {
    expect(() => getCondition('maize', 'rust', 'de')).toThrow(
      'language must be one of en, fr; got de',
    );
  });
});

describe('listConditions', () => {
  test('orders detected conditions before undetected ones', () => {
    const flags = listConditions('tomato', 'en', 'fruit').map((condition) => condition.isDetected);

    expect(flags.lastIndexOf(true)).toBe(flags.indexOf(false) - 1);
  });

  test('omits conditions that do not affect the part', () => {
    expect(listKeys('maize', 'fruit')).not.toContain('rust');
  });

  test('includes the conditions of every part when the part is omitted', () => {
    expect(listKeys('maize')).toEqual(expect.arrayContaining(['rust', 'ear_rot']));
  });

  test.each([
    ['leaf', true],
    ['fruit', false],
    [undefined, true],
  ])('for part %s, tomato late blight has isDetected %s', (part, isDetected) => {
    expect(listConditions('tomato', 'en', part)).toContainEqual(
      expect.objectContaining({ key: 'late_blight', isDetected }),
    );
  });

  test.each([
    ['cocoa', 'fruit', 'pod'],
    ['cabbage', 'fruit', 'leaf'],
    ['pepper', 'pod', 'fruit'],
  ])('resolves %s %s to %s', (crop, alias, part) => {
    expect(listConditions(crop, 'en', alias)).toEqual(listConditions(crop, 'en', part));
  });
});

describe('getOutcomeAdvice', () => {
  test('limits the healthy claim to the conditions that are checked', () => {
    expect(getOutcomeAdvice('healthy', 'en')[0]).toMatch(/^None of the problems we check for/);
  });

  test.each([
    'healthy',
    'low_confidence',
    'low_image_quality',
    'crop_mismatch',
    'unsupported_subject',
    'unsupported_part',
  ])('has as many French sentences as English ones for %s', (kind) => {
    const englishAdvice = getOutcomeAdvice(kind, 'en');

    expect(englishAdvice).not.toHaveLength(0);
    expect(getOutcomeAdvice(kind, 'fr')).toHaveLength(englishAdvice.length);
  });

  test('rejects an unknown kind', () => {
    expect(() => getOutcomeAdvice('diseased', 'en')).toThrow(/kind must be one of .*got diseased/);
  });
});

describe('getTreatmentWarning', () => {
  test('returns the specified English banner', () => {
    expect(getTreatmentWarning('en')).toBe(
      'Confirm with local agronomy advice before chemical or costly treatment',
    );
  });

  test('returns a French banner', () => {
    expect(getTreatmentWarning('fr')).toContain('avant tout traitement chimique ou coûteux');
  });
});
