import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ShapeSearchForm } from '@/src/features/shapes';

export function ShapesTab(): ReactElement {
  const navigation = useAppNavigation();
  return <ShapeSearchForm showResults={() => navigation.navigate('ShapeResults')} />;
}
