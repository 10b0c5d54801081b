import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { FramedSubject } from '@/lib/findings';
import { describeFailure } from '@/services/api/failure';
import { showToast } from '@/services/toast';
import { EchoAction } from '@/src/features/echo';
import { useAlertStore } from './alertStore';
import { findDuplicate, type AlertDraft } from './allowance';
import { useAddAlert, useAlertGate } from './hooks';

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
  const on = useAlertStore(({ alerts }) => findDuplicate(draft, alerts)?.active ?? false);
  // Once the horizon has passed, Echo shows the outcome itself.
  if (source.path.length >= window.length + window.horizon) return null;
  const add = (): void =>
    adding.mutate(draft, {
      onSuccess: () => showToast(t('alerts.echo.added', { horizon: window.horizon })),
      onError: (error) => showToast(t('alerts.notAdded', { reason: describeFailure(error).title })),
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
