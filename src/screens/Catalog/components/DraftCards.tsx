import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DraftCard } from '@/components/draft/DraftCard';
import { TextButton } from '@/components/shared/TextButton';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWorkshop } from '@/hooks/useWorkshop';
import { sortDraftsNewestFirst } from '@/services/editor/draftStorage';
import { spacing } from '@/theme/theme';

/** With fewer drafts, the button would take the room of the card that it hides. */
const MIN_COLLAPSIBLE_DRAFT_COUNT = 3;

/** The stored drafts, most recently changed first. A long list collapses to its first card. */
export function DraftCards(): ReactElement {
  const navigation = useRootNavigation();
  const drafts = useWorkshop((data) => data.drafts);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = drafts.length >= MIN_COLLAPSIBLE_DRAFT_COUNT;
  const visibleCount = isCollapsible && !isExpanded ? 1 : drafts.length;
  const visibleDrafts = sortDraftsNewestFirst(drafts).slice(0, visibleCount);

  return (
    <>
      {visibleDrafts.map((draft) => (
        <DraftCard
          key={draft.blueprintId}
          draft={draft}
          onOpen={(blueprintId) => navigation.navigate('BlueprintEditor', { blueprintId })}
        />
      ))}
      {isCollapsible ? (
        <TextButton
          label={isExpanded ? 'Show fewer drafts' : `Show ${drafts.length - 1} more drafts`}
          icon={isExpanded ? ChevronUp : ChevronDown}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  // The target's own height already sets the label apart from the cards.
  toggle: { marginVertical: -spacing.sm },
});
