import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { AppIcon, type AppIconName } from './AppIcon';
import { Label } from './Label';
import { MainButton } from './MainButton';

interface EmptyViewProps {
  icon: AppIconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands where content would be, and says what to do next. */
export function EmptyView({ icon, title, hint, action }: EmptyViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <AppIcon name={icon} size={28} tone="accentText" />
      </View>
      <Label variant="title" style={styles.words}>
        {title}
      </Label>
      {hint !== undefined && (
        <Label tone="mutedText" style={styles.words}>
          {hint}
        </Label>
      )}
      {action && <MainButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    empty: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      padding: SPACE.lg,
    },
    disc: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACE.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.accentTint,
    },
    words: { textAlign: 'center', maxWidth: 360 },
    action: { marginTop: SPACE.sm, paddingHorizontal: SPACE.lg },
  }),
);
