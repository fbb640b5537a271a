const { computeKernel, quantiseDirection } = require('../functions/src/engine/classifier');
const { fitKernelRidge } = require('./kernelRidge');

const PENALTY = 0.2;

test('solves the weighted ridge equations for centred one-hot targets', () => {
  const examples = [0, 1, 1, 0, 1].map((classIndex, seed) => ({
    direction: quantiseDirection(
      Float32Array.from({ length: 64 }, (_, index) => Math.sin(index + seed)),
    ),
    classIndex,
    weight: seed + 1,
  }));

  const [coefficients] = fitKernelRidge(examples, { classCount: 2, penalty: PENALTY });

  const leftHandSides = examples.map(({ direction, weight }, row) =>
    examples.reduce(
      (sum, other, column) =>
        sum + computeKernel(direction, other.direction) * coefficients[column],
      (PENALTY / weight) * coefficients[row],
    ),
  );
  expect(leftHandSides).toEqual(
    [0.5, -0.5, -0.5, 0.5, -0.5].map((value) => expect.closeTo(value, 4)),
  );
});
