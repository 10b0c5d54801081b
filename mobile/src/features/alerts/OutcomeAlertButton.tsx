import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddAlert } from '@/hooks/queries/alerts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { findTwin, type AlertDraft } from '@/lib/alertAllowance';
import type { FramedSubject } from '@/lib/findings';
import { useAlertLedger } from '@/services/alerts/ledger';
import { describeFailure } from '@/services/api/failure';
import { announce } from '@/services/toast';
import { EchoAction } from '../echo/EchoAction';
import { useAlertGate } from './useAlertGate';

interface OutcomeAlertButtonProps {
  subject: FramedSubject;
  /** The workspace that the window was opened from. */
  workspaceId?: string;
}

/** Adds an alert for how the window plays out, and afterwards leads to it. */
export function OutcomeAlertButton({ subject, workspaceId }: OutcomeAlertButtonProps): ReactElement | null {
  const { window, source } = subject;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const gate = useAlertGate();
  const adding = useAddAlert();
  const draft: AlertDraft = {
    type: 'outcome',
    symbolId: window.symbolId,
    timeframe: window.timeframe,
    window,
    workspaceId: workspaceId ?? null,
  };
  const on = useAlertLedger(({ alerts }) => findTwin(draft, alerts)?.active ?? false);
  // Once the horizon has passed, Echo shows the outcome itself.
  if (source.path.length >= window.length + window.horizon) return null;
  const add = (): void =>
    adding.mutate(draft, {
      onSuccess: () => announce(t('alerts.echo.added', { horizon: window.horizon })),
      onError: (error) => announce(t('alerts.notAdded', { reason: describeFailure(error).title })),
    });
  return (
    <EchoAction
      glyph={on ? 'bell' : 'bell-o'}
      label={t(on ? 'alerts.echo.on' : 'alerts.echo.add')}
      aria-label={t(on ? 'alerts.echo.on' : 'alerts.echo.addLabel')}
      disabled={adding.isPending}
      onPress={() => (on ? navigation.popTo('Tabs', { screen: 'Alerts' }) : gate(draft, add))}
    />
  );
}
