import { createPart } from '@test/factories';

import { createChecklistItems } from '../checklistItems';

const PARTS = [
  createPart({ id: 'long', name: 'Plate 2 × 10', code: '3832', colorHex: '#C91A09' }),
  createPart({ id: 'brick', name: 'Brick 2 × 4', code: '3001', colorHex: '#0055BF', quantity: 5 }),
  createPart({ id: 'short', name: 'Plate 2 × 8', code: '3034', colorHex: '#C91A09' }),
];

function listLabels(criteria) {
  return createChecklistItems(PARTS, criteria).map((item) =>
    item.type === 'color' ? item.colorName : item.part.name,
  );
}

it('groups parts by color, with sizes in numeric order', () => {
  expect(listLabels({})).toEqual(['Blue', 'Brick 2 × 4', 'Red', 'Plate 2 × 8', 'Plate 2 × 10']);
});

it.each(['brick', ' BLUE ', '3001', '4x2', '2 x 4 blue'])('finds a part by "%s"', (query) => {
  expect(listLabels({ query })).toEqual(['Blue', 'Brick 2 × 4']);
});

it('omits the heading of a color whose parts are all hidden', () => {
  expect(listLabels({ hiddenPartIds: new Set(['brick', 'long']) })).toEqual(['Red', 'Plate 2 × 8']);
});

it("lists a stage's parts with that stage's quantities", () => {
  const items = createChecklistItems(PARTS, { stageQuantities: new Map([['brick', 3]]) });

  expect(items).toMatchObject([{ colorName: 'Blue' }, { part: { id: 'brick' }, quantity: 3 }]);
});
