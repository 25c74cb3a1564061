import {controls} from '../parts/controls';
import {engine} from '../parts/engine';
import {explore} from '../parts/explore';
import {kit} from '../parts/kit';
import {logs} from '../parts/logs';
import {planner} from '../parts/planner';
import {print} from '../parts/print';
import {storage} from '../parts/storage';
import {trips} from '../parts/trips';

export const ja = {
  ...controls.ja,
  ...engine.ja,
  ...explore.ja,
  ...kit.ja,
  ...logs.ja,
  ...planner.ja,
  ...print.ja,
  ...storage.ja,
  ...trips.ja,
  fields: {
    ...controls.ja.fields,
    ...engine.ja.fields,
    ...explore.ja.fields,
    ...kit.ja.fields,
    ...logs.ja.fields,
    ...planner.ja.fields,
    ...print.ja.fields,
    ...storage.ja.fields,
    ...trips.ja.fields,
  },
  errors: {
    ...controls.ja.errors,
    ...engine.ja.errors,
    ...explore.ja.errors,
    ...kit.ja.errors,
    ...logs.ja.errors,
    ...planner.ja.errors,
    ...print.ja.errors,
    ...storage.ja.errors,
    ...trips.ja.errors,
  },
  termList: {},
  terms: {
    ...controls.ja.terms,
    list: {
      ...controls.ja.termList,
      ...engine.ja.termList,
      ...explore.ja.termList,
      ...kit.ja.termList,
      ...logs.ja.termList,
      ...planner.ja.termList,
      ...print.ja.termList,
      ...storage.ja.termList,
      ...trips.ja.termList,
    },
  },
};
