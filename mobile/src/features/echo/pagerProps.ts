import type { ReactElement } from 'react';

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
