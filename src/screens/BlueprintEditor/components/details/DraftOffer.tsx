import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DraftCards } from '@/components/draft/DraftCards';
import { TextButton } from '@/components/shared/TextButton';
import { useConfirm } from '@/hooks/useConfirm';

import type { EditorProps } from '../../editorStore';
import { Notice } from '../Notice';

interface DraftOfferProps extends EditorProps {
  onDiscard: () => void;
}

/** Says that a draft was restored. An untouched new blueprint offers the stored drafts instead. */
export function DraftOffer({ editor, onDiscard }: DraftOfferProps): ReactElement | null {
  const confirm = useConfirm();
  const isNewBlueprint = useStore(editor, (state) => state.isNewBlueprint);
  const isDraftRestored = useStore(editor, (state) => state.isDraftRestored);
  const isUntouched = useStore(editor, ({ draft, baseline }) => draft === baseline);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: isNewBlueprint
        ? 'Its details, parts and steps will be deleted.'
        : 'The blueprint goes back to how you last saved it.',
      confirmLabel: 'Discard draft',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  }

  if (isDraftRestored) {
    return (
      <Notice
        icon={History}
        tone="green"
        message="Draft restored."
        action={<TextButton label="Discard" color="text" onPress={confirmDiscard} />}
      />
    );
  }
  return isNewBlueprint && isUntouched ? <DraftCards /> : null;
}
