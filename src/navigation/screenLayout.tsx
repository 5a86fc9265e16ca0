import type { ReactElement, ReactNode } from 'react';

import { findBlueprint, findHistoryEntry } from '@/services/lookups';
import type { RootScreenProps, RootStackParamList } from '@/types/navigation';

import { ScreenStoreProvider } from './ScreenStoreProvider';

interface LayoutProps<Name extends keyof RootStackParamList> extends RootScreenProps<Name> {
  children: ReactNode;
}

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenStoreProvider>{children}</ScreenStoreProvider>;
}

export function renderBlueprintDetailLayout({
  route,
  children,
}: LayoutProps<'BlueprintDetail'>): ReactElement {
  const { blueprintId } = route.params;
  return (
    <ScreenStoreProvider isRecordDeleted={(data) => !findBlueprint(data, blueprintId)}>
      {children}
    </ScreenStoreProvider>
  );
}

export function renderHistoryDetailLayout({
  route,
  children,
}: LayoutProps<'HistoryDetail'>): ReactElement {
  const { historyEntryId } = route.params;
  return (
    <ScreenStoreProvider isRecordDeleted={(data) => !findHistoryEntry(data, historyEntryId)}>
      {children}
    </ScreenStoreProvider>
  );
}
