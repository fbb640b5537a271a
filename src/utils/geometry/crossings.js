/** Returns the point that two edges share, or `null`. Parallel edges share none. */
function intersectEdges(first, second) {
  const denominator = first.dx * second.dy - first.dy * second.dx;
  if (denominator === 0) return null;
  const offsetX = second.x - first.x;
  const offsetY = second.y - first.y;
  const firstFraction = (offsetX * second.dy - offsetY * second.dx) / denominator;
  const secondFraction = (offsetX * first.dy - offsetY * first.dx) / denominator;
  if (firstFraction < 0 || firstFraction > 1 || secondFraction < 0 || secondFraction > 1) {
    return null;
  }
  return { x: first.x + firstFraction * first.dx, y: first.y + firstFraction * first.dy };
}

function listEdges(vertices) {
  return vertices.map(({ x, y }, index) => {
    const end = vertices[(index + 1) % vertices.length];
    return {
      index,
      x,
      y,
      dx: end.x - x,
      dy: end.y - y,
      minX: Math.min(x, end.x),
      maxX: Math.max(x, end.x),
      minY: Math.min(y, end.y),
      maxY: Math.max(y, end.y),
    };
  });
}

/**
 * Returns `{ x, y, firstIndex, secondIndex }` wherever two non-adjacent edges of the open ring
 * `vertices` (`{ x, y }`) cross or touch. Edge `index` starts at vertex `index`, and
 * `firstIndex < secondIndex`. A sweep along x compares only edges whose x ranges overlap.
 */
export function findCrossings(vertices) {
  const edges = listEdges(vertices).sort((first, second) => first.minX - second.minX);
  const edgeCount = edges.length;
  const crossings = [];
  for (let sweepIndex = 0; sweepIndex < edgeCount; sweepIndex += 1) {
    const edge = edges[sweepIndex];
    const { maxX, minY, maxY } = edge;
    for (let otherIndex = sweepIndex + 1; otherIndex < edgeCount; otherIndex += 1) {
      const other = edges[otherIndex];
      if (other.minX > maxX) break;
      if (other.minY > maxY || other.maxY < minY) continue;
      const indexGap = Math.abs(edge.index - other.index);
      if (indexGap === 1 || indexGap === edgeCount - 1) continue;
      const point = intersectEdges(edge, other);
      if (!point) continue;
      const firstIndex = Math.min(edge.index, other.index);
      crossings.push({ x: point.x, y: point.y, firstIndex, secondIndex: firstIndex + indexGap });
    }
  }
  return crossings;
}
