import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import type { echo } from '@/lib/i18n/en';

export type Figure = keyof typeof echo.figure;

interface ExplainedProps {
  figure: Figure;
  /** What a screen reader says of it. */
  spoken: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A figure that opens its plain explanation. All of it is the target, and it holds a QuestionMark. */
export function Explained({ figure, spoken, style, children }: ExplainedProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={t('echo.explain', { spoken })} onPress={() => setOpen(true)} style={style}>
        {children}
      </Tappable>
      {open && (
        <Sheet title={t(`echo.figure.${figure}.label`)} onClose={() => setOpen(false)}>
          <Label>{t(`echo.figure.${figure}.tip`)}</Label>
        </Sheet>
      )}
    </>
  );
}

export function QuestionMark(): ReactElement {
  return <AppIcon name="question-circle-o" size={14} tone="mutedText" />;
}
