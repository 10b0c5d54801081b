import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { AppIcon, type AppIconName } from '@/components/ui/AppIcon';
import { LockBadge } from '@/components/ui/LockBadge';
import { useStablePress } from '@/components/ui/useStablePress';
import { FONT, RADIUS, SIZE, TYPE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

interface EchoActionProps extends Pick<ButtonProps, 'disabled' | 'aria-label'> {
  label: string;
  icon: AppIconName;
  locked?: boolean;
  onPress: () => void;
}

/** A button for Echo's row of actions. Three fit a phone 320 wide, because a lock takes the icon's place. */
export function EchoAction(action: EchoActionProps): ReactElement {
  return <PaperAction {...action} onPress={useStablePress(action.onPress)} />;
}

const PaperAction = memo(function PaperAction(action: EchoActionProps): ReactElement {
  const { label, icon, locked, 'aria-label': spoken = label, ...button } = action;
  const { t } = useTranslation();
  return (
    <Button
      compact
      mode="outlined"
      accessibilityLabel={locked ? t('common.locked', { label }) : spoken}
      icon={() => (locked ? <LockBadge /> : <AppIcon name={icon} size={14} tone="accentText" />)}
      maxFontSizeMultiplier={2}
      {...useStyles()}
      {...button}
    >
      {label}
    </Button>
  );
});

const useStyles = themedStyles((palette) => ({
  textColor: palette.mainText,
  ...StyleSheet.create({
    style: { flexGrow: 1, borderRadius: RADIUS.card, backgroundColor: palette.card },
    contentStyle: { minHeight: SIZE.touch },
    labelStyle: { ...TYPE.body, fontFamily: FONT.strong, fontWeight: 'normal' },
  }),
}));
