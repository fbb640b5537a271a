import { getPlaneDistance } from './plane';

const SAME_PATH_DISTANCE_M = 20;
const FAR_SIDE_FRACTION = 0.9;

/** Returns the index of the vertex that is closest to the start once the far side was reached. */
function findReturnIndex(distances) {
  const farSideDistance = FAR_SIDE_FRACTION * Math.max(...distances);
  const farSideIndex = distances.findIndex((distance) => distance >= farSideDistance);
  return distances.indexOf(Math.min(...distances.slice(farSideIndex)), farSideIndex);
}

/** Returns `vertices` (metres) without the walked tail that passes the start and repeats the path. */
export function trimOvershoot(vertices) {
  const distances = vertices.map((vertex) => getPlaneDistance(vertex, vertices[0]));
  const returnIndex = findReturnIndex(distances);
  if (distances[returnIndex] > SAME_PATH_DISTANCE_M) return vertices;

  const lap = vertices.slice(0, returnIndex + 1);
  const repeatsLap = (vertex) =>
    vertex.isWalked &&
    lap.some((lapVertex) => getPlaneDistance(vertex, lapVertex) <= SAME_PATH_DISTANCE_M);
  return vertices.slice(returnIndex + 1).every(repeatsLap) ? lap : vertices;
}
