import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform, ScrollView, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost, PickerSheet, Sheet, Text } from '../../src/components';
import { type } from './phone';

function wrapper({ children }) {
  return (
    <GestureHandlerRootView>
      <NavigationContainer>
        <OverlayHost>
          <Text>The screen</Text>
          {children}
        </OverlayHost>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}

function Sheets({ titles, onClose = jest.fn() }) {
  return titles.map((title) => <Sheet key={title} title={title} onClose={() => onClose(title)} />);
}

afterEach(() => jest.restoreAllMocks());

test('a screen reader reaches only the topmost sheet', () => {
  const reached = () => ['The screen', 'Task', 'Date'].filter((text) => screen.queryByText(text));
  render(<Sheets titles={['Task', 'Date']} />, { wrapper });
  expect(reached()).toEqual(['Date']);
  // Testing Library honours this prop, but neither phone does.
  expect(screen.UNSAFE_queryAllByProps({ 'aria-modal': true })).toHaveLength(0);

  screen.rerender(<Sheets titles={['Task']} />);
  expect(reached()).toEqual(['Task']);
  screen.rerender(<Sheets titles={[]} />);
  expect(reached()).toEqual(['The screen']);
});

test("Android's back button closes the topmost sheet, and goes no further", () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheets titles={['Task']} onClose={onClose} />, { wrapper });
  screen.rerender(<Sheets titles={['Task', 'Date']} onClose={onClose} />);

  const [, newestListener] = listen.mock.lastCall;
  expect(newestListener()).toBe(true);
  expect(onClose.mock.calls).toEqual([['Date']]);
});

test('a sheet puts away the keyboard that would cover it, but only as it opens', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(<Sheets titles={['Task']} />, { wrapper });
  screen.rerender(<Sheets titles={['Task']} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a sheet that takes another's place starts afresh", async () => {
  const choices = [...'abcdefgh'].map((value) => ({ value, label: value }));
  const picker = (title) => <PickerSheet key={title} title={title} choices={choices} onClose={jest.fn()} />;
  render(picker('Time zone'), { wrapper });
  await type('Search', 'Chicago');
  screen.rerender(picker('Currency'));
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});

test('on iOS, a field that the keyboard would hide is scrolled into view', () => {
  const { scrollTo } = ScrollView.prototype;
  const measureLayout = (_content, report) => report(0, 500, 350, 84);
  render(<Sheets titles={['Task']} />, { wrapper });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  const resize = (height) =>
    screen.UNSAFE_getByType(ScrollView).props.onLayout?.({ nativeEvent: { layout: { height } } });

  resize(640);
  expect(scrollTo).not.toHaveBeenCalled();
  resize(300);
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 296, animated: false }]] : []);
});
