import { findComponents } from './find-components';

function parseRuns(rows) {
  return rows.flatMap((row, y) =>
    [...row.matchAll(/#+/g)].map((match) => ({ y, left: match.index, right: match.index + match[0].length })),
  );
}

describe('findComponents', () => {
  it.each([
    ['joins runs that touch diagonally', ['#..', '.#.', '#..'], [3]],
    ['joins branches that meet further down', ['#.#.#', '#.#.#', '#####'], [11]],
    ['separates runs with a column between them', ['#..', '..#'], [1, 1]],
    ['separates runs with a row between them', ['##', '..', '#.'], [2, 1]],
    ['separates a dot from the ring around it', ['#####', '#...#', '#.#.#', '#...#', '#####'], [16, 1]],
  ])('%s', (_, rows, expectedAreas) => {
    expect(findComponents(parseRuns(rows)).map((component) => component.area)).toEqual(expectedAreas);
  });

  it('bounds each component', () => {
    expect(findComponents(parseRuns(['....', '..#.', '.###']))).toMatchObject([
      { left: 1, top: 1, right: 4, bottom: 3 },
    ]);
  });
});
