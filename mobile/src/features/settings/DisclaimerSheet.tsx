import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Sheet } from '@/components/ui/Sheet';

/** Without `onClose`, as on the first launch, only accepting dismisses it. */
export function DisclaimerSheet({
  onAccept,
  onClose,
}: {
  onAccept: () => void;
  onClose?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('disclaimer.title')} onClose={onClose}>
      <Label>{t('disclaimer.purpose')}</Label>
      <Label>{t('disclaimer.warning')}</Label>
      <MainButton label={t('disclaimer.accept')} onPress={onAccept} />
    </Sheet>
  );
}
