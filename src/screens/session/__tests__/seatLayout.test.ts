import { calculateSeatPositions, MAX_SEAT_COUNT, SEAT_SIZE } from '../seatLayout';

const SMALLEST_TABLE = { width: 264, height: 148 };

it('puts two seats at the right and left ends', () => {
  const positions = calculateSeatPositions(2, SMALLEST_TABLE);
  expect(positions).toEqual([
    { x: 132, y: expect.closeTo(0) },
    { x: -132, y: expect.closeTo(0) },
  ]);
});

it.each([3, 9, MAX_SEAT_COUNT + 1])('separates %i seats on the smallest table', (seatCount) => {
  const positions = calculateSeatPositions(seatCount, SMALLEST_TABLE);
  const distances = positions.flatMap((a, index) =>
    positions.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThan(SEAT_SIZE);
});
