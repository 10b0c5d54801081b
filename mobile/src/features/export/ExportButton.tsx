import type { Match } from '@echoes/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillSwitch } from '@/components/form/PillSwitch';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/tokens';
import type { Findings } from '@/lib/findings';
import { EchoAction, subjectName } from '@/src/features/echo';
import { useAccess, useGate } from '@/src/features/premium';
import { ExportCard } from './ExportCard';
import { shareTargets } from './shareTargets';
import { Preview } from './Preview';
import { baseNameOf, type PictureFormat, type SharedFile } from './files';
import { usePictureMaker } from './usePictureMaker';

export function ExportButton(echo: ExportProps): ReactElement {
  const { t } = useTranslation();
  const gate = useGate();
  const allowed = useAccess().exports;
  const [open, setOpen] = useState(false);
  return (
    <>
      <EchoAction
        icon="share-square-o"
        label={t('exporting.export')}
        locked={!allowed}
        onPress={() => gate(allowed, 'exports', () => setOpen(true))}
      />
      {open && allowed && <ExportSheet {...echo} onClose={() => setOpen(false)} />}
    </>
  );
}

const FORMATS = ['png', 'gif'] as const;

type ShareTarget = (picture: SharedFile) => Promise<'added' | 'refused' | void>;

interface ExportProps {
  findings: Findings;
  match: Match;
}

function ExportSheet({ onClose, ...echo }: ExportProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  // The echo as it was when the sheet opened, so that a refetch behind it cannot change a GIF halfway.
  const [{ findings, match }] = useState(echo);
  const [format, setFormat] = useState<PictureFormat>('png');
  const [photosRefused, setPhotosRefused] = useState(false);
  const { preview, making, done } = usePictureMaker(
    baseNameOf(['echo', subjectName(findings.subject), match.ticker], match.endT),
  );
  const sending = useMutation({
    mutationFn: ({ target, picture }: { target: ShareTarget; picture: SharedFile }) => target(picture),
    onSuccess: (result) => result === 'refused' && setPhotosRefused(true),
    gcTime: 0,
  });
  const busy = making.isPending || sending.isPending;
  const { share, sharesBy, addToPhotos } = shareTargets;

  const sendTo = (target: ShareTarget): void => {
    const send = (picture: SharedFile): void => sending.mutate({ target, picture });
    sending.reset();
    if (making.data?.format === format) send(making.data);
    else making.mutate(format, { onSuccess: send });
  };

  return (
    <Sheet title={t('exporting.title')} onClose={onClose}>
      <View>
        <Preview ref={preview}>
          {(progress) => <ExportCard findings={findings} match={match} progress={progress} />}
        </Preview>
        {making.isPending && (
          <View style={styles.progress}>
            <ProgressLine label={t('exporting.making')} done={done} />
          </View>
        )}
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

const styles = StyleSheet.create({
  // In the gap under the preview, so that nothing moves when it appears.
  progress: { position: 'absolute', left: 0, right: 0, bottom: -(SPACE.sm + SPACE.hair) },
});
