import type { Alert } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import type { Palette } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { useSwitchAlert } from './queries';
import { describeAlert } from './descriptions';
import { formatLocalDay } from '@/lib/format';
import { formatHorizonDay } from '@/lib/horizonDate';
import { describeFailure } from '@/services/api/failure';
import { showToast } from '@/services/toast';
import { useAlertGate } from './useAlertGate';

type Standing = Alert['state'] | 'paused';

const TONES: Record<Standing, keyof Palette> = {
  watching: 'accentText',
  triggered: 'mainText',
  paused: 'mutedText',
  expired: 'cautionText',
};

/** In a browser the switch is an input, which would otherwise take the keyboard's focus. */
const INERT = { inert: true };

interface AlertLineProps {
  alert: Alert;
  onRemove: (id: string) => void;
}

export const AlertLine = memo(function AlertLine({ alert, onRemove }: AlertLineProps): ReactElement {
  const { t } = useTranslation();
  const { title, body } = describeAlert(alert);
  const name = `${title}, ${body}`;
  const finished = alert.type === 'outcome' && alert.state === 'triggered';
  const standing = alert.active || finished || alert.state === 'expired' ? alert.state : 'paused';
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.words}>
        <Label variant="heading">{title}</Label>
        <Label variant="caption" tone="mutedText">
          {body}
        </Label>
        <Label variant="caption" strong tone={TONES[standing]}>
          {t(`alerts.state.${standing}`, { day: alert.lastFiredAt ? formatLocalDay(alert.lastFiredAt) : '' })}
          {standing === 'watching' && alert.window && (
            <Label variant="caption" tone="mutedText">
              {t('alerts.due', { day: formatHorizonDay(alert.window) })}
            </Label>
          )}
        </Label>
      </View>
      {!finished && <ActiveSwitch alert={alert} name={name} />}
      <AppIconButton
        icon="trash-o"
        tone="mutedText"
        label={t('alerts.removeOne', { name })}
        onPress={() => onRemove(alert.id)}
      />
    </View>
  );
});

/** Shows the wanted position while the server is asked, and springs back if it does not agree. */
function ActiveSwitch({ alert, name }: { alert: Alert; name: string }): ReactElement {
  const { t } = useTranslation();
  const gate = useAlertGate();
  const change = useSwitchAlert(alert.id);
  const on = change.isPending ? change.variables : alert.active;
  const turn = (active: boolean): void =>
    change.mutate(active, {
      onError: (error) => showToast(t('alerts.notChanged', { reason: describeFailure(error).title })),
    });
  const flip = (): void => (on ? turn(false) : gate(alert, () => turn(true)));
  return (
    // A switch is smaller than a thumb, so it only draws the state of a larger target.
    <Tappable role="switch" aria-checked={on} aria-label={name} onPress={flip}>
      <View aria-hidden {...INERT} style={styles.drawn}>
        <Switch value={on} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingLeft: SPACE.md },
  drawn: { pointerEvents: 'none' },
  words: { flex: 1, gap: SPACE.hair, paddingVertical: SPACE.sm },
});
