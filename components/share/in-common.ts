import {dequal} from 'dequal';

/** What is in all of these lists, and what is left of each. */
export const shared = <T>(lists: T[][]) => {
  const isCommon = (item: T) =>
    lists.every(list => list.some(other => dequal(other, item)));
  return {
    common: lists[0].filter(isCommon),
    own: lists.map(list => list.filter(item => !isCommon(item))),
  };
};

/** Each different list that is not empty, with the names of those who have it. */
export const alike = <T>(lists: T[][], owners: {name: string}[]) =>
  lists
    .filter(
      (list, i) =>
        list.length && lists.findIndex(other => dequal(other, list)) === i,
    )
    .map(list => ({
      list,
      names: owners
        .filter((_, i) => dequal(lists[i], list))
        .map(({name}) => name),
    }));
