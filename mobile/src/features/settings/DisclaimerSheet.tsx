import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Sheet } from '@/components/ui/Sheet';

export function DisclaimerSheet({ onAccept }: { onAccept: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('disclaimer.title')}>
      <Label>{t('disclaimer.purpose')}</Label>
      <Label>{t('disclaimer.warning')}</Label>
      <MainButton label={t('disclaimer.accept')} onPress={onAccept} />
    </Sheet>
  );
}
