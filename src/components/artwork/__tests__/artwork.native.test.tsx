import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';

import { Illustration, Logo, Scenery } from '..';

test.each([
  { name: 'Logo', element: <Logo />, expectedSize: { width: 24, height: 24 } },
  {
    name: 'Illustration',
    element: <Illustration name="noMatches" size={150} />,
    expectedSize: { width: 150, height: 150 },
  },
  {
    name: 'Scenery',
    element: <Scenery name="bird" style={{ width: 170, height: 90 }} />,
    expectedSize: { width: 170, height: 90 },
  },
])('$name has the expected size and is hidden from screen readers', ({ element, expectedSize }) => {
  render(element);

  expect(screen.root).toHaveStyle(expectedSize);
  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});
