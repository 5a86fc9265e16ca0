import { compilePartLibrary } from '../compiler/compilePartLibrary';
import { compilePartProjections } from '../compiler/compilePartProjections';
import { formatJson } from './formatJson';

/** The text files that don't depend on any model, keyed by the path within assets/catalog/. */
export function compilePartAssets(): Map<string, string> {
  const partLibrary = compilePartLibrary();
  return new Map([
    ['part-library.json', formatJson(partLibrary)],
    ['part-projections.json', formatJson(compilePartProjections(partLibrary.parts))],
  ]);
}
