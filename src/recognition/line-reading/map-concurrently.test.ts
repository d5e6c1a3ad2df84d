import { mapConcurrently } from './map-concurrently';

describe('mapConcurrently', () => {
  it('keeps the order of the items when later ones finish first', async () => {
    const resolveAfter = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs, delayMs));

    expect(await mapConcurrently([9, 1, 6, 2, 0, 3], resolveAfter, () => {})).toEqual([9, 1, 6, 2, 0, 3]);
  });

  it('starts only four operations at once', () => {
    const operation = jest.fn(() => new Promise(() => {}));

    void mapConcurrently([1, 2, 3, 4, 5, 6], operation, () => {});

    expect(operation).toHaveBeenCalledTimes(4);
  });
});
