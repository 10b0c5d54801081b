import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon, type AppIconName } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { LockBadge } from '@/components/ui/LockBadge';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

interface EchoActionProps extends Omit<TappableProps, 'style'> {
  label: string;
  icon: AppIconName;
  locked?: boolean;
}

/** A button for Echo's row of actions. Three fit a phone 320 wide, because a lock takes the icon's place. */
export function EchoAction({ label, icon, locked, ...tappable }: EchoActionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      aria-label={locked ? t('common.locked', { label }) : label}
      {...tappable}
      style={useStyles().action}
    >
      {locked ? <LockBadge /> : <AppIcon name={icon} size={14} tone="accentText" />}
      <Label strong>{label}</Label>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    action: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs + SPACE.hair,
      paddingHorizontal: SPACE.xs,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.mutedFill,
      backgroundColor: palette.card,
    },
  }),
);
