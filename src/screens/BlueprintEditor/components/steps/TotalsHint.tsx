import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useStyles } from '@/hooks/useStyles';
import { describeTotalsMismatch } from '@/services/editor/assignments';
import { spacing, type Theme } from '@/theme/theme';

import type { EditorProps } from '../../editorStore';
import { Notice } from '../Notice';

/** Compares the pieces in the steps with the parts list. */
export const TotalsHint = memo(function TotalsHint({ editor }: EditorProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const parts = useStore(editor, ({ draft }) => draft.parts);
  const stepParts = useStore(editor, ({ draft }) => draft.stepParts);
  if (parts.length === 0) {
    return null;
  }
  const mismatch = describeTotalsMismatch({ parts, stepParts });
  return mismatch ? (
    <Notice icon={Info} tone="blue" message={mismatch} style={styles.notice} />
  ) : (
    <Notice
      icon={CircleCheck}
      tone="green"
      message="Every piece is in a step."
      style={styles.notice}
    />
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    notice: { marginBottom: spacing.md, backgroundColor: colors.card },
  });
