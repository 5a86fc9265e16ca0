import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

interface AppIconProps extends Pick<LucideProps, 'size' | 'color' | 'fill' | 'strokeWidth'> {
  icon: LucideIcon;
}

/** An icon is several SVG elements, and most of the cost when its control renders again. */
export const AppIcon = memo(function AppIcon({
  icon: Icon,
  ...iconProps
}: AppIconProps): ReactElement {
  return <Icon {...iconProps} />;
});
