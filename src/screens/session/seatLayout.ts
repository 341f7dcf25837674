export interface Point {
  readonly x: number;
  readonly y: number;
}

interface Size {
  readonly width: number;
  readonly height: number;
}

export const SEAT_SIZE = 32;
export const MAX_SEAT_COUNT = 10;
export const TABLE_CORNER_RADIUS = 74;

/**
 * Returns seatCount points evenly spaced on the table's rounded-rectangle rim, relative to its
 * center. They run clockwise and are symmetric about the vertical axis.
 */
export function calculateSeatPositions(seatCount: number, table: Size): Point[] {
  const radius = TABLE_CORNER_RADIUS;
  const topLength = table.width / 2 - radius;
  const arcLength = (Math.PI / 2) * radius;
  const sideLength = table.height / 2 - radius;
  const quadrantLength = topLength + arcLength + sideLength;

  /** distance is measured along the rim from top center toward the middle of the right side. */
  function getTopRightPoint(distance: number): Point {
    if (distance <= topLength) return { x: distance, y: -table.height / 2 };
    if (distance >= topLength + arcLength)
      return { x: table.width / 2, y: distance - quadrantLength };
    const angle = (distance - topLength) / radius;
    return { x: topLength + radius * Math.sin(angle), y: -sideLength - radius * Math.cos(angle) };
  }

  // The other three quadrants mirror the top right one.
  return Array.from({ length: seatCount }, (_, index) => {
    const distance = ((index + 0.5) / seatCount) * 4 * quadrantLength;
    const isLeft = distance > 2 * quadrantLength;
    const distanceFromTop = isLeft ? 4 * quadrantLength - distance : distance;
    const isBottom = distanceFromTop > quadrantLength;
    const { x, y } = getTopRightPoint(
      isBottom ? 2 * quadrantLength - distanceFromTop : distanceFromTop,
    );
    return { x: isLeft ? -x : x, y: isBottom ? -y : y };
  });
}
