const { decideOutcome } = require('./outcome');

const head = {
  crop: 'tomato',
  part: 'leaf',
  thresholds: { high: 0.9, medium: 0.6, healthy: 0.8 },
  mediumOnlyClasses: [],
};

function buildPhoto(probabilities, { subjects = { 'tomato/leaf': 1 }, qualityIssue = null } = {}) {
  return {
    qualityIssue,
    probabilities: { blight: 0, mould: 0, mite: 0, miner: 0, healthy: 0, ...probabilities },
    subjectProbabilities: {
      'tomato/leaf': 0,
      'tomato/fruit': 0,
      'pepper/leaf': 0,
      other_plant: 0,
      non_plant: 0,
      ...subjects,
    },
  };
}

const decideForPhotos = (...photos) => decideOutcome(head, photos);
const listKeys = (result) => result.findings.map((finding) => finding.conditionKey);
const blightPhoto = buildPhoto({ blight: 0.99, healthy: 0.01 });
const healthyPhoto = buildPhoto({ healthy: 0.99, blight: 0.01 });

describe('one photo', () => {
  test('lists the three most probable conditions, with the alternatives low', () => {
    const result = decideForPhotos(
      buildPhoto({ blight: 0.65, mould: 0.05, mite: 0.2, miner: 0.1 }),
    );

    expect(result).toMatchObject({ outcome: 'diseased', band: 'medium', unclearReason: null });
    expect(result.findings).toEqual([
      { rank: 1, conditionKey: 'blight', band: 'medium' },
      { rank: 2, conditionKey: 'mite', band: 'low' },
      { rank: 3, conditionKey: 'miner', band: 'low' },
    ]);
  });

  test('omits improbable alternatives', () => {
    expect(listKeys(decideForPhotos(buildPhoto({ blight: 0.995, mould: 0.005 })))).toEqual([
      'blight',
    ]);
  });

  test('never lists healthy as a finding', () => {
    expect(listKeys(decideForPhotos(buildPhoto({ blight: 0.7, healthy: 0.3 })))).toEqual([
      'blight',
    ]);
  });

  test('is healthy, with a band and no findings, on strong evidence', () => {
    expect(decideForPhotos(healthyPhoto)).toMatchObject({
      outcome: 'healthy',
      band: 'high',
      findings: [],
    });
  });

  test('is not healthy on evidence that would suffice for a disease', () => {
    expect(decideForPhotos(buildPhoto({ healthy: 0.7, mite: 0.3 })).outcome).toBe('unclear');
  });

  test('keeps its low findings when no condition reaches medium', () => {
    expect(decideForPhotos(buildPhoto({ blight: 0.55, mould: 0.45 }))).toMatchObject({
      outcome: 'unclear',
      band: null,
      unclearReason: 'low_confidence',
      findings: [
        { conditionKey: 'blight', band: 'low' },
        { conditionKey: 'mould', band: 'low' },
      ],
    });
  });

  test('is low_image_quality whatever the head says', () => {
    expect(decideForPhotos(buildPhoto({ blight: 1 }, { qualityIssue: 'dark' }))).toMatchObject({
      unclearReason: 'low_image_quality',
      findings: [],
      probabilities: { blight: 1 },
    });
  });

  test('suggests the crop that it resembles', () => {
    const subjects = { 'pepper/leaf': 0.9, 'tomato/leaf': 0.1 };

    expect(decideForPhotos(buildPhoto({ blight: 1 }, { subjects }))).toMatchObject({
      unclearReason: 'crop_mismatch',
      suggestedCrop: 'pepper',
      findings: [],
    });
  });

  test.each(['other_plant', 'non_plant'])('is unsupported_subject for %s', (subject) => {
    expect(
      decideForPhotos(buildPhoto({ blight: 1 }, { subjects: { [subject]: 1 } })),
    ).toMatchObject({
      unclearReason: 'unsupported_subject',
      suggestedCrop: null,
    });
  });

  test('names no leaf condition for a fruit of the chosen crop', () => {
    expect(
      decideForPhotos(buildPhoto({ blight: 1 }, { subjects: { 'tomato/fruit': 1 } })),
    ).toMatchObject({
      outcome: 'unclear',
      findings: [],
    });
  });
});

describe('several photos', () => {
  test('settle on the condition that all of them support', () => {
    const result = decideForPhotos(
      buildPhoto({ blight: 0.45, mould: 0.55 }),
      buildPhoto({ blight: 0.45, mite: 0.55 }),
      buildPhoto({ blight: 0.45, miner: 0.55 }),
    );

    expect(result.findings[0]).toMatchObject({ conditionKey: 'blight', band: 'medium' });
  });

  test('report a condition that one shows although two are healthy', () => {
    const result = decideForPhotos(
      healthyPhoto,
      buildPhoto({ mite: 0.65, healthy: 0.35 }),
      healthyPhoto,
    );

    expect(result).toMatchObject({ outcome: 'diseased', findings: [{ conditionKey: 'mite' }] });
  });

  test('are never healthy when each shows a different condition', () => {
    const photos = ['blight', 'mould', 'mite'].map((key) =>
      buildPhoto({ [key]: 0.6, healthy: 0.4 }),
    );
    const lenientHead = { ...head, thresholds: { ...head.thresholds, healthy: 0.6 } };

    expect(decideOutcome(lenientHead, photos).outcome).not.toBe('healthy');
  });

  test('ignore one of low quality', () => {
    const blurredPhoto = buildPhoto({ mould: 1 }, { qualityIssue: 'blurred' });

    expect(decideForPhotos(blightPhoto, blurredPhoto, blightPhoto)).toEqual(
      decideForPhotos(blightPhoto, blightPhoto),
    );
  });

  test('ignore one of another subject', () => {
    const shoePhoto = buildPhoto({ mould: 1 }, { subjects: { non_plant: 1 } });

    expect(decideForPhotos(shoePhoto, blightPhoto, blightPhoto)).toEqual(
      decideForPhotos(blightPhoto, blightPhoto),
    );
  });

  test('are a crop_mismatch when most show another crop', () => {
    const pepperPhoto = buildPhoto({ blight: 1 }, { subjects: { 'pepper/leaf': 1 } });

    expect(decideForPhotos(blightPhoto, pepperPhoto, pepperPhoto).unclearReason).toBe(
      'crop_mismatch',
    );
  });
});
