import type { Match } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { horizonOf } from '@/src/features/matches';
import { MoveTile, Tiles } from './FigureTile';

/** What followed the echo in view. */
export const OwnFigures = memo(function OwnFigures({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  return (
    <Group title={t('echo.thisEcho', { horizon: horizonOf(match) })}>
      <Tiles>
        <MoveTile figure="move" movePct={match.forwardReturnPct} />
        <MoveTile figure="best" movePct={match.maxUpPct} />
        <MoveTile figure="worst" movePct={match.maxDownPct} />
      </Tiles>
    </Group>
  );
});
