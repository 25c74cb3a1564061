import {type Routes, useRoutes} from '../routes';

/** Leaves a screen for a trip. A tapped file may have opened over an editor, which stays as it is. */
export const useShowTrip = () => {
  const navigation = useRoutes();
  return (params: Routes['TripDetail']) =>
    navigation.getState().routes.at(-2)?.name === 'TripDetail'
      ? navigation.popTo('TripDetail', params)
      : navigation.replace('TripDetail', params);
};
