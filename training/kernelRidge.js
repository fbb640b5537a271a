const { computeDotProduct, computeKernel } = require('../functions/src/engine/classifier');

/** Returns the rows of the Cholesky factor of the kernel matrix plus its ridge diagonal. */
function factoriseKernelMatrix(vectors, ridges) {
  const factor = [];
  vectors.forEach((vector, rowIndex) => {
    const row = new Float32Array(rowIndex + 1);
    for (let column = 0; column < rowIndex; column += 1) {
      const remainder =
        computeKernel(vector, vectors[column]) - computeDotProduct(factor[column], row);
      row[column] = remainder / factor[column][column];
    }
    const diagonal = computeKernel(vector, vector) + ridges[rowIndex];
    row[rowIndex] = Math.sqrt(diagonal - computeDotProduct(row, row));
    factor.push(row);
  });
  return factor;
}

/** Solves L Lᵀ x = targets by forward, then backward, substitution. */
function solveFactorised(factor, targets) {
  const solution = new Float32Array(targets.length);
  factor.forEach((row, index) => {
    solution[index] = (targets[index] - computeDotProduct(row, solution)) / row[index];
  });
  for (let index = factor.length - 1; index >= 0; index -= 1) {
    const row = factor[index];
    solution[index] /= row[index];
    for (let column = 0; column < index; column += 1) {
      solution[column] -= row[column] * solution[index];
    }
  }
  return solution;
}

/**
 * Fits a one-versus-rest kernel ridge regression to `{ direction, classIndex, weight }` examples.
 * Returns, for each class, one coefficient per example.
 */
function fitKernelRidge(examples, { classCount, penalty }) {
  const factor = factoriseKernelMatrix(
    examples.map((example) => example.direction),
    examples.map((example) => penalty / example.weight),
  );
  return Array.from({ length: classCount }, (_, classIndex) => {
    const targets = examples.map((example) => (example.classIndex === classIndex ? 1 : 0));
    return solveFactorised(
      factor,
      targets.map((target) => target - 1 / classCount),
    );
  });
}

module.exports = { fitKernelRidge };
