import { tickerOf } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/ui/Label';
import { toneOfMove } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import type { FramedSubject } from '@/lib/findings';
import { formatMove, formatSignedPct } from '@/lib/format';
import { Explained, QuestionMark } from './Explained';
import { realisedOf } from './overlay';

/** What the user's own symbol has done since a past window. */
export const RealisedLine = memo(function RealisedLine({
  subject,
}: {
  subject: FramedSubject;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const realised = realisedOf(subject);
  if (!realised) return null;
  const { symbolId, horizon } = subject.window;
  const ticker = tickerOf(symbolId);
  const words = realised.outcome
    ? t('echo.realised.whole', { ticker })
    : t('echo.realised.partial', { ticker, horizon, passed: realised.moves.length - 1 });
  return (
    <Explained
      figure="realised"
      spoken={`${words}: ${formatSignedPct(realised.movePct)}`}
      style={styles.line}
    >
      <Label tone="accentText" style={styles.words}>
        {words}
      </Label>
      <Label variant="heading" figures tone={toneOfMove(realised.movePct)}>
        {formatMove(realised.movePct)}
      </Label>
      <QuestionMark />
    </Explained>
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.xs,
      borderTopWidth: 1,
      borderTopColor: palette.hairline,
    },
    words: { flex: 1 },
  }),
);
