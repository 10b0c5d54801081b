import { tickerOf } from '@echoes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { ToggleChip } from '@/components/form/ToggleChip';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { listFilters } from './filters';
import { FilterSheet, type FilterProps } from './FilterSheet';

/** Opens the sheet of filters. */
export function FiltersButton({ search, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const total = listFilters(search, tickerOf(search.symbolId)).length;
  const label = total > 0 ? t('matches.filters.counted', { total }) : t('matches.filters.label');
  return (
    <>
      <Tappable aria-label={label} onPress={() => setOpen(true)} style={styles.button}>
        <AppIcon name="sliders" tone="accentText" />
        <Label strong>{label}</Label>
      </Tappable>
      {open && <FilterSheet search={search} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The filters that are on. A tap removes one. They wrap, so that none lies off the screen. */
export function FilterChips({ search, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const active = listFilters(search, tickerOf(search.symbolId));
  if (active.length === 0) return null;
  return (
    <View role="group" aria-label={t('matches.filters.active')} style={styles.chips}>
      {active.map(({ name, others }, index) => (
        <ToggleChip key={index} on removable label={name} onPress={() => onChange(others)} />
      ))}
      {active.length > 1 && (
        <Tappable onPress={() => onChange({})}>
          <Label variant="caption" strong tone="accentText">
            {t('matches.filters.clearAll')}
          </Label>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  }),
);
