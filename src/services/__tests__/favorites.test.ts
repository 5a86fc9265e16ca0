import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createFavorite,
  createRuleContext,
} from '@test/factories';

import { removeFavorite, restoreFavorite, toggleFavorite } from '../favorites';

const INPUT = { blueprintId: BLUEPRINT_ID };
const WITHOUT_FAVORITE = createData(createBlueprintContent());
const WITH_FAVORITE = createData(createBlueprintContent(), { favorites: [createFavorite()] });

it('adds a favorite with the current time', () => {
  expect(toggleFavorite(WITHOUT_FAVORITE, INPUT, createRuleContext())).toEqual({
    favorites: [createFavorite()],
  });
});

it('removes an existing favorite', () => {
  expect(toggleFavorite(WITH_FAVORITE, INPUT, createRuleContext())).toEqual({ favorites: [] });
});

it('keeps the favorites of other blueprints on a removal', () => {
  const otherFavorite = createFavorite({ blueprintId: 'tower' });
  const data = createData(WITH_FAVORITE, { favorites: [otherFavorite] });

  expect(removeFavorite(data, INPUT)).toEqual({ favorites: [otherFavorite] });
});

it('changes nothing on a repeated removal', () => {
  expect(removeFavorite(WITHOUT_FAVORITE, INPUT)).toEqual({});
});

it('restores a favorite with its original time', () => {
  const favorite = createFavorite({ addedAt: '2020-01-01T00:00:00.000Z' });

  expect(restoreFavorite(WITHOUT_FAVORITE, favorite)).toEqual({ favorites: [favorite] });
});

it('does not restore a favorite twice', () => {
  expect(restoreFavorite(WITH_FAVORITE, createFavorite())).toEqual({});
});

it('does not restore the favorite of a deleted blueprint', () => {
  expect(restoreFavorite(createData(), createFavorite())).toEqual({});
});
