const { predictProbabilities, rankClasses } = require('../functions/src/engine/classifier');
const { fitClassifier } = require('./fitClassifier');

const DIMENSION = 64;

// Exclusive or, which no linear model separates, repeated across the dimensions and offset.
const examples = [
  [-1, -1, 'healthy'],
  [1, 1, 'healthy'],
  [-1, 1, 'rust'],
  [1, -1, 'rust'],
].map(([first, second, label]) => ({
  features: Float32Array.from(
    { length: DIMENSION },
    (_, index) => 50 + (index % 2 ? first : second),
  ),
  label,
}));

test('separates classes that are not linearly separable', () => {
  const classifier = fitClassifier(examples);

  const predicted = examples.map(
    ({ features }) => rankClasses(predictProbabilities(classifier, features))[0],
  );

  expect(predicted).toEqual(['healthy', 'healthy', 'rust', 'rust']);
});

test('gives an identical classifier on a second run', () => {
  expect(fitClassifier(examples)).toEqual(fitClassifier(examples));
});
