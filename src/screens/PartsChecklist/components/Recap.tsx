import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useWorkshop } from '@/hooks/useWorkshop';
import { getReadyChecks } from '@/services/checklist/readyChecks';
import { describeRecap } from '@/services/checklist/recap';
import { findUnfinishedSession, getParts } from '@/services/lookups';

interface RecapProps {
  blueprintId: string;
  /** Shown when the previous session readied no part. */
  fallbackText: string;
}

/**
 * Checking a part of a paused build resumes it, which changes the recap. So that the rows below
 * don't move, an invisible copy reserves the next recap's height, and the height never shrinks.
 */
export function Recap({ blueprintId, fallbackText }: RecapProps): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  const parts = useWorkshop((data) => getParts(data, blueprintId));
  const readyChecks = useWorkshop((data) => getReadyChecks(data, blueprintId));
  const session = useWorkshop((data) => findUnfinishedSession(data, blueprintId));
  const [initialChecks] = useState(readyChecks);
  const sessionCount = session?.sessionCount ?? 1;
  const recap = describeRecap(parts, readyChecks, sessionCount - 1, initialChecks);

  return (
    <View
      style={[styles.layers, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      <AppText variant="caption" color="textSecondary" isCentered={!recap} style={styles.text}>
        {recap ?? fallbackText}
      </AppText>
      {session?.state === 'paused' ? (
        <AppText aria-hidden variant="caption" style={[styles.text, styles.spacer]}>
          {describeRecap(parts, readyChecks, sessionCount, initialChecks) ?? fallbackText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row', alignItems: 'center' },
  text: { width: '100%' },
  spacer: { marginLeft: '-100%', opacity: 0 },
});
