/** All of them, the empty one too, and those of the earliest items first. Their number doubles with each item. */
export const subsetsOf = <Item>(items: Item[]): Item[][] =>
  items.reduce<Item[][]>((sets, item) => [...sets, ...sets.map((set) => [...set, item])], [[]]);
