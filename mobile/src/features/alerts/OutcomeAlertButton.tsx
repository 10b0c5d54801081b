import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { FramedSubject } from '@/lib/findings';
import { showToast } from '@/services/toast';
import { EchoAction } from '@/src/features/echo';
import { useAlertStore } from './alertStore';
import { findDuplicate, type AlertDraft } from './allowance';
import { changeFailureText } from './descriptions';
import { useAddAlert, useAlertGate } from './hooks';

interface OutcomeAlertButtonProps {
  subject: FramedSubject;
  /** The echo in view. */
  matchId: string;
  /** The workspace that the window was opened from. */
  workspaceId?: string;
}

/** Adds an alert for how the window plays out, and afterwards leads to it. */
export function OutcomeAlertButton({
  subject,
  matchId,
  workspaceId,
}: OutcomeAlertButtonProps): ReactElement | null {
  const { window, source, filters = {} } = subject;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const gate = useAlertGate();
  const adding = useAddAlert();
  const draft: AlertDraft = {
    type: 'outcome',
    symbolId: window.symbolId,
    timeframe: window.timeframe,
    window,
    filters,
    matchId,
    workspaceId: workspaceId ?? null,
  };
  const on = useAlertStore(({ alerts }) => findDuplicate(draft, alerts)?.active ?? false);
  // Once the horizon has passed or holds a break, there is nothing to wait for.
  if (source.outcome || source.outcomeBreak) return null;
  const add = (): void =>
    adding.mutate(draft, {
      onSuccess: (result) =>
        showToast(`${t(`alerts.result.${result}`)} ${t('alerts.echo.when', { horizon: window.horizon })}`),
      onError: (error) => showToast(changeFailureText(error, 'notAdded')),
    });
  return (
    <EchoAction
      icon={on ? 'bell' : 'bell-o'}
      label={t(on ? 'alerts.echo.on' : 'alerts.echo.add')}
      aria-label={t(on ? 'alerts.echo.on' : 'alerts.echo.addLabel')}
      disabled={adding.isPending}
      onPress={() => (on ? navigation.popTo('Tabs', { screen: 'Alerts' }) : gate(draft, add))}
    />
  );
}
