import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Modal, Text, Dimensions, VirtualizedList } from 'react-native';
import PagerView from 'react-native-pager-view';

import { PhotoPager } from '../components/PhotoPager';
import { PhotoViewer } from '../components/PhotoViewer';

test('the pager reports swipes and follows only external index changes', () => {
  const onPageIndexChange = jest.fn();
  const createPager = (pageIndex) => (
    <PhotoPager pageIndex={pageIndex} onPageIndexChange={onPageIndexChange}>
      <Text>First</Text>
      <Text>Second</Text>
    </PhotoPager>
  );
  render(createPager(0));
  const pager = screen.UNSAFE_getByType(PagerView);
  const setPage = jest.spyOn(pager.instance, 'setPage').mockImplementation(() => {});
  pager.props.onPageSelected({ nativeEvent: { position: 1 } });
  screen.rerender(createPager(1));
  screen.rerender(createPager(0));

  expect(onPageIndexChange.mock.calls).toEqual([[1]]);
  expect(setPage.mock.calls).toEqual([[0]]);
});

test('the viewer opens at the initial photo, reports swipes and closes with the system back action', async () => {
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => {});
  jest.useFakeTimers();
  const onClose = jest.fn();
  const onIndexChange = jest.fn();
  const createViewer = (initialIndex) => (
    <PhotoViewer
      uris={['file:///a.jpg', 'file:///b.jpg', 'file:///c.jpg']}
      initialIndex={initialIndex}
      onIndexChange={onIndexChange}
      onClose={onClose}
      renderHeader={(index) => <Text>Header {index}</Text>}
      renderFooter={(index) => <Text>Footer {index}</Text>}
    />
  );
  render(createViewer(1));
  expect(screen.getByText('Header 1')).toBeOnTheScreen();
  expect(screen.getByText('Footer 1')).toBeOnTheScreen();

  const list = screen.UNSAFE_getByType(VirtualizedList);
  const contentOffset = { x: 2 * Dimensions.get('screen').width };
  fireEvent(list, 'momentumScrollEnd', { nativeEvent: { contentOffset } });
  screen.rerender(createViewer(2));
  expect(onIndexChange).toHaveBeenLastCalledWith(2);
  expect(screen.getByText('Footer 2')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(VirtualizedList) === list).toBe(true);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});
