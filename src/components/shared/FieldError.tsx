import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { announceOnIos } from './announceOnIos';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useEffect(() => announceOnIos(message), [message]);
  return (
    <View style={styles.row}>
      <CircleAlert size={16} color={colors.danger} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="captionStrong"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
