import { useDependencies } from './useDependencies';
import { useRootNavigation } from './useRootNavigation';

/** Opens the whole catalog, without an earlier search. */
export function useOpenCatalog(): () => void {
  const navigation = useRootNavigation();
  const { generateId } = useDependencies();
  return () => navigation.popTo('Tabs', { screen: 'Catalog', params: { resetKey: generateId() } });
}
