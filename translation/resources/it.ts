import {controls} from '../parts/controls';
import {engine} from '../parts/engine';
import {explore} from '../parts/explore';
import {kit} from '../parts/kit';
import {logs} from '../parts/logs';
import {planner} from '../parts/planner';
import {print} from '../parts/print';
import {storage} from '../parts/storage';
import {trips} from '../parts/trips';

export const it = {
  ...controls.it,
  ...engine.it,
  ...explore.it,
  ...kit.it,
  ...logs.it,
  ...planner.it,
  ...print.it,
  ...storage.it,
  ...trips.it,
  fields: {
    ...controls.it.fields,
    ...engine.it.fields,
    ...explore.it.fields,
    ...kit.it.fields,
    ...logs.it.fields,
    ...planner.it.fields,
    ...print.it.fields,
    ...storage.it.fields,
    ...trips.it.fields,
  },
  errors: {
    ...controls.it.errors,
    ...engine.it.errors,
    ...explore.it.errors,
    ...kit.it.errors,
    ...logs.it.errors,
    ...planner.it.errors,
    ...print.it.errors,
    ...storage.it.errors,
    ...trips.it.errors,
  },
  termList: {},
  terms: {
    ...controls.it.terms,
    list: {
      ...controls.it.termList,
      ...engine.it.termList,
      ...explore.it.termList,
      ...kit.it.termList,
      ...logs.it.termList,
      ...planner.it.termList,
      ...print.it.termList,
      ...storage.it.termList,
      ...trips.it.termList,
    },
  },
};
