import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Button} from '../../components/generic/Button';
import {Choice} from '../../components/generic/Choice';
import {DateField} from '../../components/generic/DateField';
import {Note} from '../../components/generic/Note';
import {NumberField} from '../../components/generic/NumberField';
import {Pending} from '../../components/generic/Pending';
import {Presentation} from '../../components/generic/Presentation';
import {Text} from '../../components/generic/Text';
import {TextField} from '../../components/generic/TextField';
import {TimeField} from '../../components/generic/TimeField';
import {useAction} from '../../components/generic/useAction';
import {RANGES} from '../../models/limits';

const wrapper = ({children}) => (
  <Presentation settings={{language: 'en', units: 'metric'}} deviceTags={[]}>
    {children}
  </Presentation>
);
const show = controls => render(controls, {wrapper});
const press = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));
const ignore = () => {};

test('no input keeps a swipe from the form, or opens the full-screen editor', () => {
  show(
    <>
      <NumberField
        label="Depth"
        range={RANGES.depthM}
        value={40}
        onChange={ignore}
      />
      <TimeField
        label="Interval"
        kind="duration"
        value={90}
        onChange={ignore}
      />
      <TextField label="Name" value="Reef" onChange={ignore} />
    </>,
  );
  for (const text of ['40', '1:30', 'Reef']) {
    const input = screen.getByDisplayValue(text);
    expect(input).toHaveProp('disableFullscreenUI', true);
    expect(input).not.toHaveStyle({textAlign: 'center'});
    expect(input).not.toHaveStyle({textAlign: 'right'});
  }
});

test('a choice keeps its name for VoiceOver', () => {
  const options = ['Salt', 'Fresh'].map(label => ({label, value: label}));
  show(
    <Choice label="Water" options={options} value="Salt" onChange={ignore} />,
  );
  expect(screen.getByText('Water')).toBeOnTheScreen();
  expect(screen.getAllByHintText('Water')).toHaveLength(2);
});

test('a wait shows no older answer, and leaves nothing that TalkBack calls busy', () => {
  const answer = text => <Pending>{text && <Text>{text}</Text>}</Pending>;
  show(answer('54 min'));
  screen.rerender(answer(null));
  expect(
    screen.queryByText('54 min', {includeHiddenElements: true}),
  ).toBeNull();
  const busy = screen.getByRole('status', {name: 'Calculating…', busy: true});
  screen.rerender(answer('58 min'));
  expect(busy).not.toBeOnTheScreen();
  expect(screen.getByText('58 min')).toBeVisible();
});

test('the calendar says each month that it turns to', async () => {
  const spoken = [];
  jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockImplementation(text => spoken.push(text));
  show(
    <DateField
      label="Start"
      value={Date.UTC(2027, 5, 12) / 60_000}
      onChange={ignore}
    />,
  );
  await press(/^Start/);
  await press('Next month');
  await press('Previous month');
  expect(spoken).toEqual(['July 2027', 'June 2027']);
});

describe('a notice', () => {
  const Saver = ({save}) => {
    const [card, setCard] = useState('plan');
    const {run, notice} = useAction(card);
    return (
      <>
        <Button
          label="Other card"
          onPress={() => setCard(card === 'plan' ? 'slate' : 'plan')}
        />
        <Button
          label="Save"
          onPress={() => run(save, () => ({kind: 'danger', title: 'Failed'}))}
        />
        {notice && <Note {...notice} />}
      </>
    );
  };
  const SAVED = {kind: 'good', title: 'Saved'};

  test('goes with what it was about, and does not return', async () => {
    show(<Saver save={async () => SAVED} />);
    await press('Save');
    expect(screen.getByText('Saved')).toBeVisible();
    await press('Other card');
    expect(screen.queryByText('Saved')).toBeNull();
    await press('Other card');
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('that comes late tells of a failure, but claims no success', async () => {
    let saving;
    show(
      <Saver
        save={() =>
          new Promise((resolve, reject) => (saving = {resolve, reject}))
        }
      />,
    );
    await press('Save');
    await press('Other card');
    await act(async () => saving.resolve(SAVED));
    expect(screen.queryByText('Saved')).toBeNull();
    await press('Save');
    await press('Other card');
    await act(async () => saving.reject(new Error('Full')));
    expect(screen.getByText('Failed')).toBeVisible();
  });
});
