import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BROWSER_STYLES } from '../browser';

/**
 * Fills its parent, and what changes inside it lays out nothing around it. It is positioned, because a
 * browser lays a flex item out with all its ancestors however the item is contained.
 */
export function Sealed({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.sealed, style]} />;
}

const styles = StyleSheet.create({ sealed: { ...StyleSheet.absoluteFill, ...BROWSER_STYLES.sealed } });
