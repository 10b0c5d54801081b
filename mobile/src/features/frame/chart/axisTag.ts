// The look of a price or date that stands out on its axis.
import type { LabelProps } from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

export const TAG_TEXT: LabelProps = {
  variant: 'caption',
  tone: 'page',
  strong: true,
  figures: true,
  numberOfLines: 1,
};

export const useTagStyle = themedStyles((palette) => ({
  paddingHorizontal: SPACE.xs,
  borderRadius: RADIUS.small / 2,
  backgroundColor: palette.ink,
}));
