import {CommonActions} from '@react-navigation/native';
import {type Routes, useRoutes} from '../routes';

/** For a menu's lines: closes the menu and opens a screen. */
export const useLeaveFor = (onClose: () => void) => {
  const navigation = useRoutes();
  return <Name extends keyof Routes>(name: Name, params: Routes[Name]) => {
    onClose();
    navigation.dispatch(CommonActions.navigate(name, params));
  };
};
