import { separateBadges } from '../domain/profilePlot';

test('a summit point beside another keeps its height and their order', () => {
  const badges = separateBadges(
    [
      { x: 103, y: 16 },
      { x: 100, y: 18 },
      { x: 40, y: 60 },
    ],
    20,
    300,
  );
  expect(badges).toEqual([
    { x: 117, y: 16 },
    { x: 100, y: 18 },
    { x: 40, y: 60 },
  ]);
});

test('a badge stays inside the plot', () => {
  const badges = separateBadges(
    [
      { x: 290, y: 50 },
      { x: 295, y: 50 },
    ],
    20,
    300,
  );
  expect(badges.map(({ x }) => x)).toEqual([290, 300]);
});
