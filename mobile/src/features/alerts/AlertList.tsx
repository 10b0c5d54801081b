import type { Alert, PatternWindow } from '@echoes/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { RuledPanel } from '@/components/ui/RuledPanel';
import { Tappable } from '@/components/ui/Tappable';
import type { Palette } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { formatLocalDay } from '@/lib/format';
import { showToast } from '@/services/toast';
import { useDueText } from '@/src/features/workspaces';
import { isFinished, isPausedByLapse, oldestFirst } from './allowance';
import { changeFailureText, describeAlert } from './descriptions';
import { useAlertGate, useRemoveAlert, useSwitchAlert } from './hooks';

type Status = Alert['state'] | 'paused' | 'lapsed';

function statusOf(alert: Alert): Status {
  if (alert.active || isFinished(alert) || alert.state === 'expired') return alert.state;
  return isPausedByLapse(alert) ? 'lapsed' : 'paused';
}

const TONES: Record<Status, keyof Palette> = {
  watching: 'accentText',
  triggered: 'mainText',
  paused: 'mutedText',
  lapsed: 'mutedText',
  expired: 'cautionText',
};

/** In a browser the switch is an input, which would otherwise take the keyboard's focus. */
const INERT = { inert: true };

export function AlertList({ alerts }: { alerts: Alert[] }): ReactElement {
  const { t } = useTranslation();
  const [removingId, setRemovingId] = useState<string>();
  const removing = alerts.find(({ id }) => id === removingId);
  return (
    <Group title={t('alerts.yours')}>
      <RuledPanel role="list">
        {oldestFirst(alerts)
          .reverse()
          .map((alert) => (
            <AlertLine key={alert.id} alert={alert} onRemove={setRemovingId} />
          ))}
      </RuledPanel>
      {removing && <RemoveAlertSheet alert={removing} onClose={() => setRemovingId(undefined)} />}
    </Group>
  );
}

interface AlertLineProps {
  alert: Alert;
  onRemove: (id: string) => void;
}

const AlertLine = memo(function AlertLine({ alert, onRemove }: AlertLineProps): ReactElement {
  const { t } = useTranslation();
  const { title, body } = describeAlert(alert);
  const name = `${title}, ${body}`;
  const status = statusOf(alert);
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.words}>
        <Label variant="heading">{title}</Label>
        <Label variant="caption" tone="mutedText">
          {body}
        </Label>
        <Label variant="caption" strong tone={TONES[status]}>
          {t(`alerts.state.${status}`, { day: alert.lastFiredAt ? formatLocalDay(alert.lastFiredAt) : '' })}
          {status === 'watching' && alert.window && <DueDate window={alert.window} />}
        </Label>
      </View>
      {!isFinished(alert) && <ActiveSwitch alert={alert} name={name} />}
      <AppIconButton
        icon="trash-o"
        tone="mutedText"
        label={t('alerts.removeOne', { name })}
        onPress={() => onRemove(alert.id)}
      />
    </View>
  );
});

function DueDate({ window }: { window: PatternWindow }): ReactElement | null {
  const due = useDueText(window);
  return due === null ? null : <Label variant="caption" tone="mutedText">{` · ${due}`}</Label>;
}

/** Shows the wanted position while the server is asked, and springs back if it does not agree. */
function ActiveSwitch({ alert, name }: { alert: Alert; name: string }): ReactElement {
  const gate = useAlertGate();
  const change = useSwitchAlert(alert.id);
  const on = change.isPending ? change.variables : alert.active;
  const turn = (active: boolean): void =>
    change.mutate(active, {
      onError: (error) => showToast(changeFailureText(error, 'notChanged')),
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

function RemoveAlertSheet({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveAlert();
  const { title, body } = describeAlert(alert);
  return (
    <ConfirmSheet
      title={t('alerts.removeTitle')}
      consequence={`${title}\n${body}`}
      confirmLabel={t('alerts.remove')}
      busy={removal.isPending}
      onConfirm={() => removal.mutate(alert.id)}
      onClose={onClose}
    >
      {removal.isError && <FailureNotice error={removal.error} />}
    </ConfirmSheet>
  );
}
