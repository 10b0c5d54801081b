import { FLAG_FILTERS, SCOPES, type MatchFilters } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ToggleChip } from '@/components/form/ToggleChip';
import { SPACE } from '@/constants/tokens';

interface FilterChipsProps {
  ticker: string;
  filters: MatchFilters;
  onChange: (change: MatchFilters) => void;
}

/** A filter that is off becomes undefined, which keeps it out of the address. */
export function FilterChips({ ticker, filters, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('matches.filters.label')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {FLAG_FILTERS.map((name) => (
        <ToggleChip
          key={name}
          label={t(`matches.filters.${name}`)}
          on={filters[name] === true}
          onPress={() => onChange({ [name]: filters[name] ? undefined : true })}
        />
      ))}
      {SCOPES.filter((scope) => scope !== 'all').map((scope) => (
        <ToggleChip
          key={scope}
          label={t(`matches.filters.${scope}`, { ticker })}
          on={filters.scope === scope}
          onPress={() => onChange({ scope: filters.scope === scope ? undefined : scope })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md } });
