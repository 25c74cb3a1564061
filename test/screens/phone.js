import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {AppRegistry, Modal} from 'react-native';

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const PhoneApp = register.mock.calls[0][1]();

// Before a new trip's first dive, which would otherwise ask how it went.
beforeEach(() => jest.useFakeTimers({now: new Date(2027, 5, 12, 8)}));

/** Lets saves, debounces, background work and the tap guard finish. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(400));

export const launch = async () => {
  render(<PhoneApp />);
  await settle();
};

export const tap = async (name, role = 'button') => {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  fireEvent.press(
    (sheet ? within(sheet) : screen).getAllByRole(role, {name}).at(-1),
  );
  await settle();
  await settle();
};

/** Nothing has a size until a test gives it one. */
export const layOut = (view, width, height) =>
  fireEvent(view, 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width, height}},
    persist() {},
  });

export const field = label =>
  screen.getAllByLabelText(new RegExp(`^${label}(,|$)`)).at(-1);

export const enter = async values => {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(field(label), String(value));
    await settle();
  }
};

/** From a new install to a plan for 40 m and 20 min. */
export const firstDive = async () => {
  await launch();
  await tap('I understand');
  await tap('Create trip');
  await enter({Name: 'Reef'});
  await tap('Save');
  await tap('Add dive');
  await tap('Save');
  await enter({'Max depth': 40, 'Bottom time': 20});
};
