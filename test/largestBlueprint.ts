import { bundledCatalog } from '@/repositories/bundledCatalog';
import { countPieces } from '@/services/lookups';

export const [LARGEST_BLUEPRINT] = [...bundledCatalog.blueprints].sort(
  (first, second) => countPieces(bundledCatalog, second.id) - countPieces(bundledCatalog, first.id),
);
