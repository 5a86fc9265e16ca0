import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/shared/AppIcon';
import { AppText } from '@/components/shared/AppText';
import { Touchable, type TouchableProps } from '@/components/shared/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme/theme';
import { fontFamilies } from '@/theme/typography';

/** Six captions at this scale fit the narrowest screen. */
const MAX_CAPTION_FONT_SCALE = 1.2;

interface ToolbarButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  /** One word of `label`. */
  caption: string;
  isActive?: boolean;
}

export const ToolbarButton = memo(function ToolbarButton({
  icon,
  caption,
  isActive = false,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = isActive ? tones.blue.foreground : colors.text;
  const activeStyle = { backgroundColor: tones.blue.background, borderColor: tones.blue.solid };
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <View style={[styles.icon, isActive && activeStyle]}>
        <AppIcon icon={icon} size={19} color={color} />
      </View>
      <AppText
        variant="badge"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        style={[styles.caption, { color }]}
      >
        {caption}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 88, alignItems: 'center', paddingTop: 4, paddingBottom: 3 },
  icon: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  caption: { fontFamily: fontFamilies.semiBold },
});
