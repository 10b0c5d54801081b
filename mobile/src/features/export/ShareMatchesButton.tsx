import { matchesCsv, tickerOf, type MatchResponse } from '@echoes/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { SearchParams } from '@/constants/routes';
import { searchLink } from '@/src/features/matches';
import { useAccess, useGate } from '@/src/features/premium';
import { baseNameOf, type SharedFile } from './files';
import { shareTargets } from './shareTargets';

/** Without it, Excel reads UTF-8 as another encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

function csvFile(answer: MatchResponse): SharedFile {
  const { symbolId, endT } = answer.window;
  return {
    fileName: `${baseNameOf(['echoes', tickerOf(symbolId)], endT)}.csv`,
    format: 'csv',
    bytes: new TextEncoder().encode(BYTE_ORDER_MARK + matchesCsv([answer])),
  };
}

interface ShareMatchesProps {
  search: SearchParams;
  /** Undefined until the search has answered. */
  answer: MatchResponse | undefined;
}

/** Shares a search as a link, or with Premium its matches as CSV. */
export function ShareMatchesButton(shared: ShareMatchesProps): ReactElement {
  const { t } = useTranslation();
  const gate = useGate();
  const [open, setOpen] = useState(false);
  const unlock = (): void => {
    // The sheet would cover the Paywall.
    setOpen(false);
    gate(false, 'exports', () => setOpen(true));
  };
  return (
    <>
      <AppIconButton
        icon="share-square-o"
        label={t('exporting.matches.title')}
        onPress={() => setOpen(true)}
      />
      {open && <ShareSheet {...shared} onUnlock={unlock} onClose={() => setOpen(false)} />}
    </>
  );
}

interface ShareSheetProps extends ShareMatchesProps {
  onUnlock: () => void;
  onClose: () => void;
}

function ShareSheet({ search, answer, onUnlock, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const allowed = useAccess().exports;
  const { share, shareLink, sharesBy } = shareTargets;
  const url = searchLink(search);
  const link = useMutation({ mutationFn: () => shareLink(url), gcTime: 0 });
  const csv = useMutation({ mutationFn: () => share(csvFile(answer!)), gcTime: 0 });
  return (
    <Sheet title={t('exporting.matches.title')} onClose={onClose}>
      <Label tone="mutedText">{t('exporting.matches.hint')}</Label>
      {link.isSuccess && sharesBy === 'download' && <Notice calm title={t('exporting.matches.copied')} />}
      {link.isError && (
        <>
          <Notice title={t('exporting.matches.linkFailed')} hint={t('exporting.matches.linkFailedHint')} />
          <Label selectable variant="caption">
            {url}
          </Label>
        </>
      )}
      {csv.isError && <Notice title={t('exporting.failed')} hint={t('exporting.failedHint')} />}
      <MainButton icon="link" label={t(`exporting.matches.link.${sharesBy}`)} onPress={() => link.mutate()} />
      <MainButton
        look="outlined"
        icon="table"
        label={t(`exporting.matches.csv.${sharesBy}`)}
        locked={!allowed}
        busy={csv.isPending}
        disabled={!answer?.stats}
        onPress={allowed ? () => csv.mutate() : onUnlock}
      />
    </Sheet>
  );
}
