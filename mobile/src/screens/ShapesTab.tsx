import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ShapeSearchForm } from '@/src/features/shapes';

export function ShapesTab(): ReactElement {
  const navigation = useAppNavigation();
  // A slow search may end after the user has gone to another tab.
  return (
    <ShapeSearchForm showResults={() => navigation.isFocused() && navigation.navigate('ShapeResults')} />
  );
}
