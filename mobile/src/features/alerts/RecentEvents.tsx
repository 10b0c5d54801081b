import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { RuledPanel } from '@/components/ui/RuledPanel';
import { Tappable } from '@/components/ui/Tappable';
import { SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatLocalDay } from '@/lib/format';
import { useAlertStore } from './alertStore';
import { describeEvent } from './descriptions';

const SHOWN_AT_FIRST = 3;

export function RecentEvents(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const events = useAlertStore((store) => store.events);
  const [all, setAll] = useState(false);
  if (events.length === 0) return null;
  return (
    <Group title={t('alerts.recent')}>
      <RuledPanel>
        {events.slice(0, all ? undefined : SHOWN_AT_FIRST).map((event) => {
          const { title, body } = describeEvent(event);
          return (
            <Tappable
              key={event.id}
              onPress={() => navigation.navigate('Echo', event.window)}
              style={styles.row}
            >
              <View style={styles.words}>
                <Label variant="heading">{title}</Label>
                <Label variant="caption">{body}</Label>
                <Label variant="caption" tone="mutedText">
                  {formatLocalDay(event.firedAt)}
                </Label>
              </View>
              <AppIcon name="angle-right" tone="mutedText" />
            </Tappable>
          );
        })}
      </RuledPanel>
      {events.length > SHOWN_AT_FIRST && (
        <MainButton
          look="plain"
          label={all ? t('alerts.showFewer') : t('alerts.showAll', { total: events.length })}
          onPress={() => setAll(!all)}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  words: { flex: 1, gap: SPACE.hair, paddingVertical: SPACE.sm },
});
