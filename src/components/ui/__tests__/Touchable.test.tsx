import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '../Touchable';

let timestamp = 0;

function tapControl(label, { delayMs = 1000, pageX = 100 } = {}) {
  timestamp += delayMs;
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { timestamp, pageX, pageY: 100 } });
}

test.each([
  ['Cancel', { delayMs: 150 }, 1],
  ['Cancel', { delayMs: 300 }, 2],
  ['Cancel', { delayMs: 150, pageX: 150 }, 2],
  ['Download', { delayMs: 150 }, 2],
])('a tap on Download, then on %s with %o, counts as %i', (label, secondTap, expectedCount) => {
  const onPress = jest.fn();
  render(<Touchable aria-label="Download" onPress={onPress} />);
  tapControl('Download');
  screen.rerender(<Touchable aria-label={label} onPress={onPress} />);
  tapControl(label, secondTap);

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
