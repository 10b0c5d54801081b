import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess, useGate } from '@/src/features/premium';
import { EchoAction } from '@/src/features/echo';
import { ExportSheet, type ExportProps } from './ExportSheet';

export function ExportButton(echo: ExportProps): ReactElement {
  const { t } = useTranslation();
  const gate = useGate();
  const allowed = useAccess().exports;
  const [open, setOpen] = useState(false);
  return (
    <>
      <EchoAction
        icon="share-square-o"
        label={t('exporting.export')}
        locked={!allowed}
        onPress={() => gate(allowed, 'exports', () => setOpen(true))}
      />
      {open && allowed && <ExportSheet {...echo} onClose={() => setOpen(false)} />}
    </>
  );
}
