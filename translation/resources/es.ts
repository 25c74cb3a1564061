import {controls} from '../parts/controls';
import {engine} from '../parts/engine';
import {explore} from '../parts/explore';
import {kit} from '../parts/kit';
import {logs} from '../parts/logs';
import {planner} from '../parts/planner';
import {print} from '../parts/print';
import {storage} from '../parts/storage';
import {trips} from '../parts/trips';

export const es = {
  ...controls.es,
  ...engine.es,
  ...explore.es,
  ...kit.es,
  ...logs.es,
  ...planner.es,
  ...print.es,
  ...storage.es,
  ...trips.es,
  fields: {
    ...controls.es.fields,
    ...engine.es.fields,
    ...explore.es.fields,
    ...kit.es.fields,
    ...logs.es.fields,
    ...planner.es.fields,
    ...print.es.fields,
    ...storage.es.fields,
    ...trips.es.fields,
  },
  errors: {
    ...controls.es.errors,
    ...engine.es.errors,
    ...explore.es.errors,
    ...kit.es.errors,
    ...logs.es.errors,
    ...planner.es.errors,
    ...print.es.errors,
    ...storage.es.errors,
    ...trips.es.errors,
  },
  termList: {},
  terms: {
    ...controls.es.terms,
    list: {
      ...controls.es.termList,
      ...engine.es.termList,
      ...explore.es.termList,
      ...kit.es.termList,
      ...logs.es.termList,
      ...planner.es.termList,
      ...print.es.termList,
      ...storage.es.termList,
      ...trips.es.termList,
    },
  },
};
