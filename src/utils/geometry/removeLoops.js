import { findCrossings } from './crossings';
import { getPlaneDistance } from './plane';

const SMALL_LOOP_AREA_M2 = 100;
const SMALL_LOOP_FRACTION = 0.05;
const THIN_LOOP_WIDTH_M = 15;
// Bounds the work for degenerate input, in which reversing a loop does not shorten the ring.
const MAX_PASS_COUNT = 40;

const getCrossProduct = (first, second) => first.x * second.y - first.y * second.x;

/** Returns the running sums of `measureEdge(start, end)`, with one more item than `vertices`. */
function accumulateEdges(vertices, measureEdge) {
  const sums = [0];
  vertices.forEach((vertex, index) => {
    sums.push(sums[index] + measureEdge(vertex, vertices[(index + 1) % vertices.length]));
  });
  return sums;
}

/**
 * A crossing splits the ring into two loops. Returns the smaller loop of each crossing, which runs
 * from the edge `startIndex` over the next `vertexCount` vertices, wrapping at the ring's end.
 */
function measureLoops(vertices, crossings) {
  const crossSums = accumulateEdges(vertices, getCrossProduct);
  return crossings.map((crossing) => {
    const { firstIndex, secondIndex } = crossing;
    const innerSum =
      getCrossProduct(crossing, vertices[firstIndex + 1]) +
      (crossSums[secondIndex] - crossSums[firstIndex + 1]) +
      getCrossProduct(vertices[secondIndex], crossing);
    const innerAreaM2 = Math.abs(innerSum) / 2;
    const outerAreaM2 = Math.abs(crossSums[vertices.length] - innerSum) / 2;
    const innerCount = secondIndex - firstIndex;
    const isInner = innerAreaM2 <= outerAreaM2;
    return {
      crossing,
      startIndex: isInner ? firstIndex : secondIndex,
      vertexCount: isInner ? innerCount : vertices.length - innerCount,
      areaM2: Math.min(innerAreaM2, outerAreaM2),
      remainingAreaM2: Math.max(innerAreaM2, outerAreaM2),
    };
  });
}

/** Returns the indexes of the edges that `loop` uses, the two crossing edges included. */
function listEdgeIndexes(vertices, { startIndex, vertexCount }) {
  return Array.from(
    { length: vertexCount + 1 },
    (_, offset) => (startIndex + offset) % vertices.length,
  );
}

function isSmallLoop({ areaM2, remainingAreaM2 }) {
  return areaM2 <= Math.max(SMALL_LOOP_AREA_M2, SMALL_LOOP_FRACTION * remainingAreaM2);
}

function isThinLoop(vertices, loop) {
  const loopVertices = listEdgeIndexes(vertices, loop).map((index) => vertices[index]);
  const perimeterM = accumulateEdges(loopVertices, getPlaneDistance).pop();
  return (2 * loop.areaM2) / perimeterM <= THIN_LOOP_WIDTH_M;
}

/** Replaces each of `loops` with its crossing point. Of two overlapping loops it cuts the longer. */
function cutLoops(vertices, loops) {
  const result = [...vertices];
  const cutEdgeIndexes = new Set();
  for (const loop of [...loops].sort((first, second) => second.vertexCount - first.vertexCount)) {
    const edgeIndexes = listEdgeIndexes(vertices, loop);
    if (edgeIndexes.some((index) => cutEdgeIndexes.has(index))) continue;
    edgeIndexes.forEach((index) => cutEdgeIndexes.add(index));
    edgeIndexes.slice(1).forEach((index) => (result[index] = null));
    result[edgeIndexes[1]] = { x: loop.crossing.x, y: loop.crossing.y, isWalked: true };
  }
  return result.filter(Boolean);
}

/** Reverses the vertices between two crossing edges, which uncrosses them and keeps both loops. */
function untwistRing(vertices, { firstIndex, secondIndex }) {
  return [
    ...vertices.slice(0, firstIndex + 1),
    ...vertices.slice(firstIndex + 1, secondIndex + 1).reverse(),
    ...vertices.slice(secondIndex + 1),
  ];
}

function hasWalkedEdge(vertices, { firstIndex, secondIndex }) {
  return [firstIndex, firstIndex + 1, secondIndex, secondIndex + 1].some(
    (index) => vertices[index % vertices.length].isWalked,
  );
}

/**
 * Repairs the crossings that GPS error causes in the open ring `ring` (`{ x, y, isWalked }`, metres).
 * A small loop is cut off, and a thin one, where the sides of a strip swapped, is untwisted. Returns
 * `{ vertices, crossings }`, with the crossings that the user has to correct.
 */
export function removeLoops(ring) {
  let vertices = ring;
  let crossings = findCrossings(vertices);
  for (let pass = 0; pass < MAX_PASS_COUNT && crossings.length > 0; pass += 1) {
    const walkedCrossings = crossings.filter((crossing) => hasWalkedEdge(vertices, crossing));
    const loops = measureLoops(vertices, walkedCrossings);
    const smallLoops = loops.filter(isSmallLoop);
    if (smallLoops.length > 0) {
      vertices = cutLoops(vertices, smallLoops);
    } else {
      const thinLoop = loops.find((loop) => isThinLoop(vertices, loop));
      if (!thinLoop) break;
      vertices = untwistRing(vertices, thinLoop.crossing);
    }
    crossings = findCrossings(vertices);
  }
  return { vertices, crossings };
}
