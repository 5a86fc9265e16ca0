import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { MAX_PART_QUANTITY } from '@/types/records';

interface StepperProps {
  /** What is counted, for the buttons' accessible names. */
  subject: string;
  quantity: number;
  minQuantity: number;
  onChange: (quantity: number) => void;
  /** The displayed quantity, between the buttons. */
  children: ReactNode;
}

export function Stepper({
  subject,
  quantity,
  minQuantity,
  onChange,
  children,
}: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        label={`Decrease ${subject}`}
        icon={Minus}
        variant="tonal"
        aria-valuetext={String(quantity)}
        disabled={quantity <= minQuantity}
        onPress={() => onChange(quantity - 1)}
      />
      {children}
      <IconButton
        label={`Increase ${subject}`}
        icon={Plus}
        variant="tonal"
        aria-valuetext={String(quantity)}
        disabled={quantity >= MAX_PART_QUANTITY}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
