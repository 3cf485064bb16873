const VERTEX_COUNT = 16;
/** The inner radius of two overlaid squares, as a fraction of the outer one. */
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Returns the SVG path of the eight-pointed star, Hirfa's motif. */
export function buildStarPath(centerX, centerY, outerRadius) {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (index * 2 * Math.PI) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? outerRadius : outerRadius * INNER_RADIUS_RATIO;
    return [centerX + distance * Math.cos(angle), centerY + distance * Math.sin(angle)].map(
      (value) => value.toFixed(1),
    );
  });
  return `M${vertices.join('L')}Z`;
}
