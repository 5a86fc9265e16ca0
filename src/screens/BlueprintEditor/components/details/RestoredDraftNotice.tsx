import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { TextButton } from '@/components/shared/TextButton';
import { useConfirm } from '@/hooks/useConfirm';

import type { EditorProps } from '../../editorStore';
import { Notice } from '../Notice';

interface RestoredDraftNoticeProps extends EditorProps {
  onDiscard: () => void;
}

export function RestoredDraftNotice({ editor, onDiscard }: RestoredDraftNoticeProps): ReactElement {
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: editor.getState().isNewBlueprint
        ? 'Its details, parts and steps will be deleted.'
        : 'The blueprint goes back to how you last saved it.',
      confirmLabel: 'Discard draft',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  }

  return (
    <Notice
      icon={History}
      tone="green"
      message="Draft restored."
      action={<TextButton label="Discard" color="text" onPress={confirmDiscard} />}
    />
  );
}
