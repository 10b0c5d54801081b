import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { MainButton } from './MainButton';

interface VacancyProps {
  glyph: GlyphName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands where content would be, and says what to do next. */
export function Vacancy({ glyph, title, hint, action }: VacancyProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.vacancy}>
      <View style={styles.disc}>
        <Glyph name={glyph} size={28} tone="accentInk" />
      </View>
      <Label variant="title" style={styles.words}>
        {title}
      </Label>
      {hint !== undefined && (
        <Label tone="softInk" style={styles.words}>
          {hint}
        </Label>
      )}
      {action && <MainButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    vacancy: {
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
      backgroundColor: palette.accentWash,
    },
    words: { textAlign: 'center', maxWidth: 360 },
    action: { marginTop: SPACE.sm, paddingHorizontal: SPACE.lg },
  }),
);
