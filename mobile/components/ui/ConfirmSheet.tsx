import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from './Label';
import { MainButton } from './MainButton';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  consequence: string;
  confirmLabel: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown above the buttons, such as why the last try failed. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. Once that is under way, nothing dismisses the sheet. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { title, consequence, confirmLabel, busy, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={busy ? undefined : onClose}>
      <Label tone="mutedText">{consequence}</Label>
      {children}
      <MainButton look="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <MainButton look="plain" label={t('common.cancel')} disabled={busy} onPress={onClose} />
    </Sheet>
  );
}
