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

/** Asks before something that cannot be undone. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { title, consequence, confirmLabel, busy, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Label tone="mutedText">{consequence}</Label>
      {children}
      <MainButton look="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <MainButton look="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
