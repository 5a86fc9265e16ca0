import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Category } from './records';

export type TabParamList = {
  /** A new `resetKey` clears the search, the filters and the scroll position. */
  Catalog: { resetKey: string } | undefined;
  Vault: undefined;
  History: undefined;
  Stats: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CategoryCollection: { category: Category };
  BlueprintDetail: { blueprintId: string };
  PartsChecklist: { blueprintId: string };
  BuildSteps: { blueprintId: string };
  StepPreview: { blueprintId: string };
  BuildComplete: { historyEntryId: string };
  HistoryDetail: { historyEntryId: string };
  /** Without `blueprintId`, the editor creates a blueprint. */
  BlueprintEditor: { blueprintId?: string };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
