import {controls} from '../parts/controls';
import {engine} from '../parts/engine';
import {explore} from '../parts/explore';
import {kit} from '../parts/kit';
import {logs} from '../parts/logs';
import {planner} from '../parts/planner';
import {print} from '../parts/print';
import {storage} from '../parts/storage';
import {trips} from '../parts/trips';

export const fr = {
  ...controls.fr,
  ...engine.fr,
  ...explore.fr,
  ...kit.fr,
  ...logs.fr,
  ...planner.fr,
  ...print.fr,
  ...storage.fr,
  ...trips.fr,
  fields: {
    ...controls.fr.fields,
    ...engine.fr.fields,
    ...explore.fr.fields,
    ...kit.fr.fields,
    ...logs.fr.fields,
    ...planner.fr.fields,
    ...print.fr.fields,
    ...storage.fr.fields,
    ...trips.fr.fields,
  },
  errors: {
    ...controls.fr.errors,
    ...engine.fr.errors,
    ...explore.fr.errors,
    ...kit.fr.errors,
    ...logs.fr.errors,
    ...planner.fr.errors,
    ...print.fr.errors,
    ...storage.fr.errors,
    ...trips.fr.errors,
  },
  termList: {},
  terms: {
    ...controls.fr.terms,
    list: {
      ...controls.fr.termList,
      ...engine.fr.termList,
      ...explore.fr.termList,
      ...kit.fr.termList,
      ...logs.fr.termList,
      ...planner.fr.termList,
      ...print.fr.termList,
      ...storage.fr.termList,
      ...trips.fr.termList,
    },
  },
};
