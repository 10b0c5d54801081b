// The native view under react-native-pager-view 8, after its PagerView.swift and PagerViewViewManager.kt.
import { useEffect, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

/** Events wait in `queue` until a test lets them cross to JavaScript. */
export const nativePager = { page: 0, reported: 0, queue: [], props: null };

function reportPage() {
  const { page, reported, queue } = nativePager;
  if (page !== reported) queue.push(['onPageSelected', { position: page }]);
  nativePager.reported = page;
}

export const commands = {
  setPageWithoutAnimation(_view, page) {
    nativePager.page = page;
    // Android reports each page that is set. SwiftUI reports only what differs at its next update.
    if (Platform.OS === 'android') reportPage();
  },
};

export function swipe(pages) {
  const enter = (pageScrollState) =>
    nativePager.queue.push(['onPageScrollStateChanged', { pageScrollState }]);
  reportPage();
  enter('dragging');
  enter('settling');
  nativePager.page = Math.max(0, Math.min(nativePager.props.children.length - 1, nativePager.page + pages));
  reportPage();
  enter('idle');
}

/** Returns false when no event was waiting. */
export function deliverEvent() {
  reportPage();
  const [handler, nativeEvent] = nativePager.queue.shift() ?? [];
  if (handler) nativePager.props[handler]({ nativeEvent });
  return handler !== undefined;
}

export function NativePager({ ref, ...props }) {
  nativePager.props = props;
  useImperativeHandle(ref, () => nativePager);
  useEffect(() => {
    const page = nativePager.props.initialPage;
    // Android also reports the page that it starts on.
    const queue = Platform.OS === 'android' ? [['onPageSelected', { position: page }]] : [];
    Object.assign(nativePager, { page, reported: page, queue });
  }, []);
  return <View>{props.children}</View>;
}
