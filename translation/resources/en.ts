import {controls} from '../parts/controls';
import {engine} from '../parts/engine';
import {explore} from '../parts/explore';
import {kit} from '../parts/kit';
import {logs} from '../parts/logs';
import {planner} from '../parts/planner';
import {print} from '../parts/print';
import {storage} from '../parts/storage';
import {trips} from '../parts/trips';

export const en = {
  ...controls.en,
  ...engine.en,
  ...explore.en,
  ...kit.en,
  ...logs.en,
  ...planner.en,
  ...print.en,
  ...storage.en,
  ...trips.en,
  fields: {
    ...controls.en.fields,
    ...engine.en.fields,
    ...explore.en.fields,
    ...kit.en.fields,
    ...logs.en.fields,
    ...planner.en.fields,
    ...print.en.fields,
    ...storage.en.fields,
    ...trips.en.fields,
  },
  errors: {
    ...controls.en.errors,
    ...engine.en.errors,
    ...explore.en.errors,
    ...kit.en.errors,
    ...logs.en.errors,
    ...planner.en.errors,
    ...print.en.errors,
    ...storage.en.errors,
    ...trips.en.errors,
  },
  termList: {},
  terms: {
    ...controls.en.terms,
    list: {
      ...controls.en.termList,
      ...engine.en.termList,
      ...explore.en.termList,
      ...kit.en.termList,
      ...logs.en.termList,
      ...planner.en.termList,
      ...print.en.termList,
      ...storage.en.termList,
      ...trips.en.termList,
    },
  },
};

export type Translation = typeof en;
