import {controls} from '../parts/controls';
import {engine} from '../parts/engine';
import {explore} from '../parts/explore';
import {kit} from '../parts/kit';
import {logs} from '../parts/logs';
import {planner} from '../parts/planner';
import {print} from '../parts/print';
import {storage} from '../parts/storage';
import {trips} from '../parts/trips';

export const de = {
  ...controls.de,
  ...engine.de,
  ...explore.de,
  ...kit.de,
  ...logs.de,
  ...planner.de,
  ...print.de,
  ...storage.de,
  ...trips.de,
  fields: {
    ...controls.de.fields,
    ...engine.de.fields,
    ...explore.de.fields,
    ...kit.de.fields,
    ...logs.de.fields,
    ...planner.de.fields,
    ...print.de.fields,
    ...storage.de.fields,
    ...trips.de.fields,
  },
  errors: {
    ...controls.de.errors,
    ...engine.de.errors,
    ...explore.de.errors,
    ...kit.de.errors,
    ...logs.de.errors,
    ...planner.de.errors,
    ...print.de.errors,
    ...storage.de.errors,
    ...trips.de.errors,
  },
  termList: {},
  terms: {
    ...controls.de.terms,
    list: {
      ...controls.de.termList,
      ...engine.de.termList,
      ...explore.de.termList,
      ...kit.de.termList,
      ...logs.de.termList,
      ...planner.de.termList,
      ...print.de.termList,
      ...storage.de.termList,
      ...trips.de.termList,
    },
  },
};
