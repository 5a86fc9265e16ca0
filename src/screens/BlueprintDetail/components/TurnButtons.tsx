import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { radii } from '@/theme/theme';

import type { TurnDirection } from '../hooks/useModelView';

interface TurnButtonsProps {
  onTurn: (direction: TurnDirection) => void;
}

export function TurnButtons({ onTurn }: TurnButtonsProps): ReactElement {
  return (
    <Card style={styles.pill}>
      <IconButton
        label="Turn left"
        icon={RotateCw}
        variant="plain"
        onPress={() => onTurn('left')}
      />
      <IconButton
        label="Turn right"
        icon={RotateCcw}
        variant="plain"
        onPress={() => onTurn('right')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', padding: 0, borderRadius: radii.pill },
});
