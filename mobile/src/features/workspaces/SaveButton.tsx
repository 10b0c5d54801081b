import { tickerOf } from '@echoes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Findings, FramedSubject } from '@/lib/findings';
import { formatCandleDate } from '@/lib/format';
import { showToast } from '@/services/toast';
import { EchoAction } from '@/src/features/echo';
import { useAccess, useGate } from '@/src/features/premium';
import { useSaveWorkspace } from './queries';
import { MAX_NAME_LENGTH } from './workspace';
import { NameSheet } from './WorkspaceSheets';

interface SaveProps {
  findings: Findings<FramedSubject>;
  /** The echo in view, on which the workspace will open. */
  matchId: string;
}

export function SaveButton(saving: SaveProps): ReactElement {
  const { t } = useTranslation();
  const gate = useGate();
  const allowed = useAccess().workspaces === 'write';
  const [naming, setNaming] = useState(false);
  return (
    <>
      <EchoAction
        icon="bookmark"
        label={t('saved.save')}
        locked={!allowed}
        onPress={() => gate(allowed, 'workspaces', () => setNaming(true))}
      />
      {naming && allowed && <SaveSheet {...saving} onClose={() => setNaming(false)} />}
    </>
  );
}

function SaveSheet({ findings, matchId, onClose }: SaveProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { symbolId, timeframe, endT } = findings.subject.window;
  const name = t('saved.defaultName', {
    ticker: tickerOf(symbolId),
    date: formatCandleDate(endT, timeframe),
  });
  return (
    <NameSheet
      title={t('saved.saveTitle')}
      name={name.slice(0, MAX_NAME_LENGTH)}
      write={useSaveWorkspace(findings, matchId)}
      onWritten={() => {
        onClose();
        showToast(t('saved.saved'));
      }}
      onClose={onClose}
    />
  );
}
