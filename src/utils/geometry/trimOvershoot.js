import { getPlaneDistance } from './plane';

const MAX_RETURN_DISTANCE_M = 20;
// Two passes along one path differ by the drift of both.
const SAME_PATH_DISTANCE_M = 30;
const FAR_SIDE_FRACTION = 0.9;

/** Returns the index of the closest vertex of each pass by the start, after the far side. */
function listReturnIndexes(vertices) {
  const distances = vertices.map((vertex) => getPlaneDistance(vertex, vertices[0]));
  const farSideDistance = FAR_SIDE_FRACTION * Math.max(...distances);
  const farSideIndex = distances.findIndex((distance) => distance >= farSideDistance);
  const returnIndexes = [];
  let wasNearStart = false;
  for (let index = farSideIndex; index < distances.length; index += 1) {
    const isNearStart = distances[index] <= MAX_RETURN_DISTANCE_M;
    if (isNearStart && !wasNearStart) {
      returnIndexes.push(index);
    } else if (
      isNearStart &&
      distances[index] < distances[returnIndexes[returnIndexes.length - 1]]
    ) {
      returnIndexes[returnIndexes.length - 1] = index;
    }
    wasNearStart = isNearStart;
  }
  return returnIndexes;
}

function isRepeatedPath(tail, lap) {
  return tail.every(
    (vertex) =>
      vertex.isWalked &&
      lap.some((lapVertex) => getPlaneDistance(vertex, lapVertex) <= SAME_PATH_DISTANCE_M),
  );
}

/** Returns `vertices` (metres) without the walked tail that passes the start and repeats the path. */
export function trimOvershoot(vertices) {
  const lapEndIndex = listReturnIndexes(vertices).find((index) =>
    isRepeatedPath(vertices.slice(index + 1), vertices.slice(0, index + 1)),
  );
  return lapEndIndex === undefined ? vertices : vertices.slice(0, lapEndIndex + 1);
}
