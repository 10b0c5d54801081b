import type { Match } from '@echoes/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillSwitch } from '@/components/form/PillSwitch';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import type { Findings } from '@/lib/findings';
import { shareTargets } from './shareTargets';
import type { ExportFormat, Picture } from './types';
import { ExportCard } from './ExportCard';
import { baseNameOf } from './fileName';
import { Stage } from './Stage';
import { usePictureMaker } from './usePictureMaker';

const FORMATS = ['png', 'gif'] as const;

type Outlet = (picture: Picture) => Promise<'added' | 'refused' | void>;

export interface ExportProps {
  findings: Findings;
  match: Match;
}

export function ExportSheet({ onClose, ...echo }: ExportProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  // The echo as it was when the sheet opened, so that a refetch behind it cannot change a GIF halfway.
  const [{ findings, match }] = useState(echo);
  const [format, setFormat] = useState<ExportFormat>('png');
  const [photosRefused, setPhotosRefused] = useState(false);
  const { stage, making, done } = usePictureMaker(baseNameOf(findings.subject, match));
  const sending = useMutation({
    mutationFn: ({ outlet, picture }: { outlet: Outlet; picture: Picture }) => outlet(picture),
    onSuccess: (result) => result === 'refused' && setPhotosRefused(true),
    gcTime: 0,
  });
  const busy = making.isPending || sending.isPending;
  const { share, sharesBy, addToPhotos } = shareTargets;

  const sendTo = (outlet: Outlet): void => {
    const send = (picture: Picture): void => sending.mutate({ outlet, picture });
    sending.reset();
    if (making.data?.format === format) send(making.data);
    else making.mutate(format, { onSuccess: send });
  };

  return (
    <Sheet title={t('exporting.title')} onClose={onClose}>
      <View>
        <Stage ref={stage}>
          {(progress) => <ExportCard findings={findings} match={match} progress={progress} />}
        </Stage>
        {making.isPending && <Progress done={done} />}
      </View>
      <PillSwitch
        label={t('exporting.format')}
        options={FORMATS.map((value) => ({ value, label: t(`exporting.${value}`) }))}
        value={format}
        onChange={(chosen) => !busy && setFormat(chosen)}
      />
      {(making.isError || sending.isError) && (
        <Notice title={t('exporting.failed')} hint={t('exporting.failedHint')} />
      )}
      {photosRefused && <Notice calm title={t('exporting.refused')} hint={t('exporting.refusedHint')} />}
      {sending.data === 'added' && <Notice calm title={t('exporting.added')} />}
      <MainButton
        icon={sharesBy === 'sheet' ? 'share-square-o' : 'download'}
        label={t(`exporting.share.${sharesBy}`)}
        disabled={busy}
        onPress={() => sendTo(share)}
      />
      {addToPhotos && !photosRefused && (
        <MainButton
          look="outlined"
          icon="picture-o"
          label={t('exporting.addToPhotos')}
          disabled={busy}
          onPress={() => sendTo(addToPhotos)}
        />
      )}
    </Sheet>
  );
}

function Progress({ done }: { done: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('exporting.making')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    // In the gap under the preview, so that nothing moves when it appears.
    track: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: -(SPACE.sm + SPACE.hair),
      height: SPACE.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.mutedFill,
    },
    fill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.accentText },
  }),
);
