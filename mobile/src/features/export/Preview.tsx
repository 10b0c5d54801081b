import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RADIUS } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { CARD_SIDE } from './ExportCard';

/** iOS captures the Svg at its own size, which at twice the density is all that a PNG needs. */
const SVG_SIDE = 540;
const MAX_SHOWN_SIDE = 360;

export interface PreviewHandle {
  /** Mounts the card afresh at this progress. */
  show(progress: number): Promise<Svg>;
}

interface PreviewProps {
  ref: Ref<PreviewHandle>;
  children: (progress: number) => ReactNode;
}

interface Mount {
  key: number;
  progress: number;
  onMount?: (svg: Svg | null) => void;
}

/** The preview, which is also what gets captured: Android only captures a view that it has drawn. */
export function Preview({ ref, children }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shownSide, setShownSide] = useState(0);
  const [mount, setMount] = useState<Mount>({ key: 0, progress: 1 });
  useImperativeHandle(
    ref,
    () => ({
      show: (progress) =>
        new Promise((resolve) =>
          setMount(({ key }) => ({ key: key + 1, progress, onMount: (svg) => void (svg && resolve(svg)) })),
        ),
    }),
    [],
  );
  return (
    <View
      role="img"
      aria-label={t('exporting.preview')}
      onLayout={({ nativeEvent }) => setShownSide(nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View style={[styles.picture, { transform: [{ scale: (shownSide || MAX_SHOWN_SIDE) / SVG_SIDE }] }]}>
        <Svg
          key={mount.key}
          ref={mount.onMount}
          width={SVG_SIDE}
          height={SVG_SIDE}
          viewBox={`0 0 ${CARD_SIDE} ${CARD_SIDE}`}
        >
          {children(mount.progress)}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      maxWidth: MAX_SHOWN_SIDE,
      aspectRatio: 1,
      alignSelf: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.hairline,
    },
    picture: { position: 'absolute', width: SVG_SIDE, height: SVG_SIDE, transformOrigin: 'top left' },
  }),
);
