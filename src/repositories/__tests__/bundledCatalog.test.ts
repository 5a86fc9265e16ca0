import { sumBy } from '@/utils/collections';

import { bundledCatalog, findThumbnail, getStages, loadGeometry } from '../bundledCatalog';

const blueprintIds = bundledCatalog.blueprints.map(({ id }) => id);

describe('bundled assets', () => {
  it.each(blueprintIds)('has a placement for every piece of %s', (blueprintId) => {
    const parts = bundledCatalog.parts.filter((part) => part.blueprintId === blueprintId);
    expect(loadGeometry(blueprintId).placements).toHaveLength(
      sumBy(parts, ({ quantity }) => quantity),
    );
  });

  it('has a thumbnail for every model', () => {
    expect(blueprintIds.filter((id) => findThumbnail(id) === undefined)).toEqual([]);
  });

  it("has the stages of every model's geometry", () => {
    expect(blueprintIds.map(getStages)).toEqual(blueprintIds.map((id) => loadGeometry(id).stages));
  });

  it('returns the same geometry object on every call', () => {
    expect(loadGeometry(blueprintIds[0])).toBe(loadGeometry(blueprintIds[0]));
  });

  it('has no geometry for a user blueprint', () => {
    expect(loadGeometry('user-blueprint')).toBeUndefined();
  });
});
