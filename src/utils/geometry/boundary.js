import { createPlane } from './plane';

/** Returns the GeoJSON polygon of the open ring `positions`. */
export function toBoundary(positions) {
  return { type: 'Polygon', coordinates: [[...positions, positions[0]]] };
}

/** Returns the open ring of a GeoJSON polygon. */
export function getBoundaryPositions(boundary) {
  return boundary.coordinates[0].slice(0, -1);
}

/** Returns the four corners of a north-aligned square of `areaM2` around `centre`. */
export function buildSquare(centre, areaM2) {
  const halfSideM = Math.sqrt(areaM2) / 2;
  return [
    { x: -halfSideM, y: halfSideM },
    { x: -halfSideM, y: -halfSideM },
    { x: halfSideM, y: -halfSideM },
    { x: halfSideM, y: halfSideM },
  ].map(createPlane(centre).unproject);
}

/** Returns whether `position` is inside `boundary`, by counting the edges that lie east of it. */
export function isInsideBoundary(position, boundary) {
  const vertices = boundary.coordinates[0].map(createPlane(position).project);
  const eastEdgeCount = vertices.slice(1).filter((end, index) => {
    const start = vertices[index];
    const spansLatitude = start.y > 0 !== end.y > 0;
    return spansLatitude && start.x - (start.y * (end.x - start.x)) / (end.y - start.y) > 0;
  }).length;
  return eastEdgeCount % 2 === 1;
}

/** Returns every position of the boundaries of `fields`. */
export function listFieldPositions(fields) {
  return fields.flatMap((field) => getBoundaryPositions(field.boundary));
}
