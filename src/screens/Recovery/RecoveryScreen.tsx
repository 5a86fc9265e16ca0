import * as SplashScreen from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BrickIllustration } from '@/components/illustration/BrickIllustration';
import { BottomBar } from '@/components/shared/BottomBar';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';

const EXPLANATIONS = {
  load_failed: {
    title: "Couldn't open your workshop",
    message:
      'Your builds are still on this device, and nothing was changed. If this keeps happening, close Studbench and open it again.',
  },
  newer_format: {
    title: 'Update Studbench to continue',
    message:
      'Your workshop was saved by a newer version of the app. Nothing was changed, and it will all be here after you update.',
  },
  render_failed: {
    title: 'Something came loose',
    message: "This screen couldn't be shown. Your builds are saved up to your last tap.",
  },
};

interface RecoveryScreenProps {
  cause: keyof typeof EXPLANATIONS;
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<BrickIllustration name="pile" size={200} />}
          {...EXPLANATIONS[cause]}
        />
      </ScrollView>
      <BottomBar>
        <Button label="Retry" icon={RotateCw} onPress={() => onRetry()} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
