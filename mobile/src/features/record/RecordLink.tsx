import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import type { SearchParams } from '@/constants/routes';
import { SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** A row for a panel, which opens the track record of a search. */
export function RecordLink({ search }: { search: SearchParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('Record', search)} style={styles.row}>
      <Label strong tone="accentText">
        {t('record.untitled')}
      </Label>
      <Label variant="caption" tone="mutedText" style={styles.hint}>
        {t('record.linkHint')}
      </Label>
      <AppIcon name="angle-right" tone="mutedText" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  hint: { flex: 1, textAlign: 'right' },
});
