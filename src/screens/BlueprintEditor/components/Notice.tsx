import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon } from '@/components/shared/AppIcon';
import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/hooks/useTheme';
import type { Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/theme';

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ icon, tone, message, action, style }: NoticeProps): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <AppIcon icon={icon} size={18} color={foreground} />
      <AppText variant="captionStrong" style={[styles.message, { color: foreground }]}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.inset,
  },
  message: { flexGrow: 1, flexBasis: '50%', minWidth: 0, paddingVertical: 10 },
});
