import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { Label } from '@/components/ui/Label';
import { Sheet } from '@/components/ui/Sheet';
import type { echo } from '@/lib/i18n/en';

/** Opens the plain explanation of one part of the page. */
export const HelpButton = memo(function HelpButton({
  topic,
}: {
  topic: keyof typeof echo.help;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t(`echo.help.${topic}.title`);
  return (
    <>
      <AppIconButton icon="question-circle-o" tone="mutedText" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {t(`echo.help.${topic}.terms`, { returnObjects: true }).map(([term, meaning]) => (
            <View key={term} accessible tabIndex={0}>
              <Label strong>{term}</Label>
              <Label tone="mutedText">{meaning}</Label>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
});
