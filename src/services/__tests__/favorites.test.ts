import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createFavorite,
  createRuleContext,
} from '@test/factories';

import { restoreFavorite, toggleFavorite } from '../favorites';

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
