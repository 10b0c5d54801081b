import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import type { SearchParams } from '@/constants/routes';
import { SIZE, SPACE } from '@/constants/tokens';
import { useMatches } from '@/hooks/queries/matches';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { formatDateRange, formatSimilarity } from '@/lib/format';
import { failureCode, isTransient } from '@/services/api/failure';
import { useLineHeight } from './chart/LiveLabel';

/** A screen shorter than this, at standard text size, needs the room. It only fetches ahead for Matches. */
const LEAST_SCREEN_HEIGHT = 600;

interface LiveEchoProps {
  search: SearchParams | null;
  /** Whether the server is slow to send the chart's candles. */
  waiting: boolean;
}

/** The best echo of the window at rest. A server that fails here goes unmentioned, as nobody asked it. */
export const LiveEcho = memo(function LiveEcho({ search, waiting }: LiveEchoProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data, error, isLoading } = useMatches(search);
  const { mutedText } = usePalette();
  const { height } = useWindowDimensions();
  const textScale = useTextScale();
  const large = textScale > 1.2;
  // Every state is as tall as the next, or the chart above would resize as the window moves.
  const line = [styles.line, { minHeight: Math.max(SIZE.touch, 2 * useLineHeight('caption')) }];
  if (waiting)
    return (
      <View role="status" style={[line, styles.centred]}>
        <ActivityIndicator color={mutedText} aria-hidden />
        <Label variant="caption" tone="mutedText">
          {t('frame.waitingForServer')}
        </Label>
      </View>
    );
  if (height / textScale < LEAST_SCREEN_HEIGHT) return null;
  const best = data?.matches[0];
  const refusal = error && !isTransient(error) && t(`failure.${failureCode(error)}.title`);
  if (!search || !best)
    return (
      <View style={line}>
        <Label variant="caption" tone="mutedText" numberOfLines={2} style={styles.hint}>
          {refusal || t(`frame.live.${data ? 'none' : isLoading ? 'searching' : 'idle'}`)}
        </Label>
      </View>
    );
  const dates = formatDateRange(best.startT, best.endT, search.timeframe);
  const similarity = formatSimilarity(best.similarity);
  return (
    <Tappable
      aria-label={t('frame.live.open', { ticker: best.ticker, dates, similarity })}
      onPress={() => navigation.navigate('Echo', search)}
      style={line}
    >
      <View style={styles.words}>
        <Label variant="caption" tone="mutedText">
          {`${t('frame.live.best')} · `}
          <Label variant="caption" tone="echoText" strong>
            {large ? `${best.ticker} ${similarity}` : best.ticker}
          </Label>
        </Label>
        <Label variant="caption">{dates}</Label>
      </View>
      {!large && (
        <Label variant="heading" tone="echoText" figures>
          {similarity}
        </Label>
      )}
      <AppIcon name="chevron-right" size={12} tone="mutedText" />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  centred: { justifyContent: 'center' },
  words: { flex: 1 },
  hint: { flex: 1, textAlign: 'center' },
});
