import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  count: number;
  index: number;
  width: number;
  height: number;
  label: string;
  /** Called when the user has swiped to another page. */
  onChange: (index: number) => void;
  /** Called only for the page shown and its neighbours. */
  renderPage: (index: number) => ReactElement;
}

export function Pager(props: PagerProps): ReactElement {
  const { count, index, width, height, label, onChange, renderPage } = props;
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(index);
  const shown = useRef(index);
  // The pager also reports the pages that we set, late. After quick taps that would undo the last one.
  const unconfirmed = useRef<number[]>([]);

  useEffect(() => {
    if (shown.current === index) return;
    shown.current = index;
    unconfirmed.current.push(index);
    pager.current?.setPageWithoutAnimation(index);
  }, [index]);

  return (
    <PagerView
      ref={pager}
      aria-label={label}
      initialPage={initialPage}
      style={{ width, height }}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') unconfirmed.current = [];
      }}
      onPageSelected={({ nativeEvent: { position } }) => {
        const confirmed = unconfirmed.current.indexOf(position);
        unconfirmed.current.splice(0, confirmed < 0 ? Infinity : confirmed + 1);
        if (confirmed >= 0 || position === shown.current) return;
        shown.current = position;
        onChange(position);
      }}
    >
      {Array.from({ length: count }, (_, page) => (
        <View key={page} collapsable={false} aria-hidden={page !== index}>
          {Math.abs(page - index) <= 1 && renderPage(page)}
        </View>
      ))}
    </PagerView>
  );
}
