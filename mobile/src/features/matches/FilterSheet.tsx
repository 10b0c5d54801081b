import {
  FLAG_FILTERS,
  MAX_FILTER_SYMBOLS,
  SCOPES,
  tickerOf,
  type FlagFilter,
  type MatchFilters,
} from '@echoes/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FieldFrame } from '@/components/form/FieldFrame';
import { LabelledInput } from '@/components/form/LabelledInput';
import { SymbolSearchBox } from '@/components/form/SymbolSearchBox';
import { ToggleChip } from '@/components/form/ToggleChip';
import { AppIcon } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Sheet } from '@/components/ui/Sheet';
import { SymbolSuggestions } from '@/components/ui/SymbolRows';
import { Tappable } from '@/components/ui/Tappable';
import { SPACE } from '@/constants/tokens';
import { filtersOf } from '@/lib/findings';
import { yearEnd, yearOf, yearStart } from './filters';

const yearSchema = z
  .string()
  .trim()
  .regex(/^([12]\d{3})?$/);
const resolver = zodResolver(
  z
    .object({ from: yearSchema, to: yearSchema })
    .refine(({ from, to }) => !(to && Number(from) > Number(to)), { path: ['to'] }),
);
const yearText = (time: number | undefined): string => (time === undefined ? '' : `${yearOf(time)}`);

export interface FilterProps {
  /** The filters, and the symbol of the window that they apply to. */
  search: MatchFilters & { symbolId: string };
  /** Gets all the filters that are then on. */
  onChange: (filters: MatchFilters) => void;
}

/** Every filter in one place. Nothing is searched until they are applied. */
export function FilterSheet({
  search,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<MatchFilters>();
  const draft = { ...search, ...changes };
  const change = (more: MatchFilters): void => setChanges({ ...changes, ...more });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver,
    defaultValues: { from: yearText(search.fromT), to: yearText(search.toT) },
  });
  const apply = (): void =>
    void handleSubmit(({ from, to }) => {
      const dates = {
        fromT: from ? yearStart(Number(from)) : undefined,
        toT: to ? yearEnd(Number(to)) : undefined,
      };
      // Years that were left alone keep the exact dates of a link.
      onChange(filtersOf({ ...draft, ...(isDirty && dates) }));
      onClose();
    })();

  return (
    <Sheet
      footer={<MainButton label={t('matches.filters.apply')} onPress={apply} />}
      title={t('matches.filters.label')}
      holdsInput={isDirty || !!changes}
      onClose={onClose}
    >
      <SymbolChoice search={draft} onChange={change} />
      <View style={styles.years}>
        {(['from', 'to'] as const).map((name) => (
          <View key={name} style={styles.fill}>
            <Controller
              control={control}
              name={name}
              rules={{ deps: 'to' }}
              render={({ field, fieldState: { error } }) => (
                <LabelledInput
                  ref={field.ref}
                  label={t(`matches.filters.${name}`)}
                  placeholder={t('matches.filters.anyYear')}
                  value={field.value}
                  onChangeText={field.onChange}
                  onSubmitEditing={apply}
                  inputMode="numeric"
                  maxLength={4}
                  selectTextOnFocus={field.value !== ''}
                  error={
                    error &&
                    t(error.type === 'custom' ? 'matches.filters.yearOrder' : 'matches.filters.yearRule')
                  }
                />
              )}
            />
          </View>
        ))}
      </View>
      <View>
        {FLAG_FILTERS.map((flag) => (
          <FlagRow
            key={flag}
            flag={flag}
            on={!!draft[flag]}
            onPress={() => change({ [flag]: !draft[flag] })}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** A kind of symbol, or some by name. One replaces the other, since "Coins" and "CSCO" together find nothing. */
function SymbolChoice({ search, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { scope = 'all', symbolIds = [] } = search;
  return (
    <FieldFrame label={t('matches.filters.symbols')}>
      <View role="radiogroup" aria-label={t('matches.filters.symbols')} style={styles.chips}>
        {SCOPES.map((option) => (
          <ToggleChip
            key={option}
            role="radio"
            label={t(`matches.filters.scope.${option}`, { ticker: tickerOf(search.symbolId) })}
            on={option === scope && (scope !== 'all' || symbolIds.length === 0)}
            onPress={() => onChange({ scope: option, symbolIds: [] })}
          />
        ))}
      </View>
      {symbolIds.length < MAX_FILTER_SYMBOLS ? (
        <SymbolSearchBox placeholder={t('matches.filters.pickSymbols')} text={text} onChange={setText} />
      ) : (
        <Label tone="mutedText">{t('matches.filters.symbolLimit', { max: MAX_FILTER_SYMBOLS })}</Label>
      )}
      {text.trim() !== '' && (
        <SymbolSuggestions
          text={text}
          onPick={({ id }) => {
            onChange({ scope: 'all', symbolIds: [...new Set([...symbolIds, id])] });
            setText('');
          }}
        />
      )}
      <View style={styles.chips}>
        {symbolIds.map((id) => (
          <ToggleChip
            key={id}
            on
            removable
            label={tickerOf(id)}
            onPress={() => onChange({ symbolIds: symbolIds.filter((other) => other !== id) })}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function FlagRow({
  flag,
  on,
  onPress,
}: {
  flag: FlagFilter;
  on: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable role="checkbox" aria-checked={on} onPress={onPress} style={styles.flag}>
      <View style={styles.fill}>
        <Label strong>{t(`matches.filters.${flag}.name`)}</Label>
        <Label variant="caption" tone="mutedText">
          {t(`matches.filters.${flag}.hint`)}
        </Label>
      </View>
      <AppIcon name={on ? 'check-square' : 'square-o'} size={22} tone={on ? 'accentText' : 'mutedText'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  years: { flexDirection: 'row', gap: SPACE.md },
  flag: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
});
