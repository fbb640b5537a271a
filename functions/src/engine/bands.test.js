const { getBand } = require('./bands');

const head = {
  thresholds: { high: 0.9, medium: 0.6, healthy: 0.8 },
  mediumOnlyClasses: ['bacterial_spot'],
};

test.each([
  ['rust', 0.59, 'low'],
  ['rust', 0.6, 'medium'],
  ['rust', 0.89, 'medium'],
  ['rust', 0.9, 'high'],
  ['healthy', 0.79, 'low'],
  ['healthy', 0.8, 'medium'],
  ['healthy', 0.9, 'high'],
])('gives %s at %d the band %s', (classKey, probability, expected) => {
  expect(getBand(head, classKey, probability)).toBe(expected);
});

test('stops a class with too little evidence at medium', () => {
  expect(getBand(head, 'bacterial_spot', 0.999)).toBe('medium');
});
