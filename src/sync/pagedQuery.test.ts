import fc from 'fast-check';

import { flattenPages, upsertPagedItem } from './pagedQuery';

const compareRanks = (first, second) =>
  first.rank - second.rank || first.id.localeCompare(second.id);

test('cached pages plus updates equal a fresh fetch up to the loaded boundary', () => {
  const ranks = fc.array(fc.nat(20), { minLength: 6, maxLength: 12 });
  const updates = fc.array(
    fc.record({ index: fc.nat(15), rank: fc.nat(20), isListed: fc.boolean() }),
  );
  fc.assert(
    fc.property(ranks, updates, (initialRanks, changes) => {
      const serverItems = new Map(
        initialRanks.map((rank, index) => [index, { id: `${index}`, rank, version: 0 }]),
      );
      const listServerItems = () => [...serverItems.values()].sort(compareRanks);
      const pages = [listServerItems().slice(0, 2), listServerItems().slice(2, 4)].map((items) => ({
        items,
        boundaryItem: items.at(-1),
        nextCursor: 'next',
      }));
      let data = { pages, pageParams: ['', 'next'] };

      changes.forEach(({ index, rank, isListed }, changeIndex) => {
        const item = { id: `${index}`, rank, version: changeIndex + 1 };
        if (isListed) serverItems.set(index, item);
        else serverItems.delete(index);
        data = upsertPagedItem(data, item, compareRanks, isListed);
      });

      const expectedItems = listServerItems().filter(
        (item) => compareRanks(item, pages[1].boundaryItem) <= 0,
      );
      expect(flattenPages(data)).toEqual(expectedItems);
    }),
    { seed: 1 },
  );
});

test('an older version does not replace a newer one', () => {
  const item = { id: 'a', rank: 1, version: 2 };
  const data = { pages: [{ items: [item], nextCursor: null }], pageParams: [''] };

  expect(flattenPages(upsertPagedItem(data, { ...item, version: 1 }, compareRanks))).toEqual([
    item,
  ]);
});
