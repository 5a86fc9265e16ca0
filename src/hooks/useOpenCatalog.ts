import { useRootNavigation } from './useRootNavigation';

export function useOpenCatalog(): () => void {
  const navigation = useRootNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Catalog' });
}
