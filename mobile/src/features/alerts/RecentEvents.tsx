import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { RuledPanel } from '@/components/ui/RuledPanel';
import { Tappable } from '@/components/ui/Tappable';
import { SPACE } from '@/constants/tokens';
import { formatLocalDay } from '@/lib/format';
import { showToast } from '@/services/toast';
import { clearEvents, markSeen, useAlertStore } from './alertStore';
import { describeEvent } from './descriptions';
import { useOpenEvent } from './hooks';

const SHOWN_AT_FIRST = 3;

export function RecentEvents(): ReactElement | null {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();
  const events = useAlertStore((store) => store.events);
  const [all, setAll] = useState(false);
  const anyUnseen = useAlertStore(({ unseenIds }) => unseenIds.length > 0);
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && anyUnseen) markSeen();
  }, [focused, anyUnseen]);
  const clear = (): void => void clearEvents().catch(() => showToast(t('alerts.notCleared')));
  if (events.length === 0) return null;
  return (
    <Group title={t('alerts.recent')}>
      <RuledPanel>
        {events.slice(0, all ? undefined : SHOWN_AT_FIRST).map((event) => {
          const { title, body } = describeEvent(event);
          return (
            <Tappable
              key={event.id}
              onPress={() => void openEvent(event.window, event.alert)}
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
      <View style={styles.buttons}>
        {events.length > SHOWN_AT_FIRST && (
          <MainButton
            look="plain"
            label={all ? t('alerts.showFewer') : t('alerts.showAll', { total: events.length })}
            onPress={() => setAll(!all)}
          />
        )}
        <MainButton look="plain" label={t('alerts.clear')} onPress={clear} />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  words: { flex: 1, gap: SPACE.hair, paddingVertical: SPACE.sm },
});
