import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoPressable } from './memo-pressable';

const renderControl = jest.fn(({ onPress }) => <Text onPress={onPress}>{onPress ? 'button' : 'badge'}</Text>);
const Control = memoPressable(renderControl);

beforeEach(() => renderControl.mockClear());

test('a new onPress causes no render', () => {
  render(<Control onPress={() => {}} />);
  screen.rerender(<Control onPress={() => {}} />);
  expect(renderControl).toHaveBeenCalledTimes(1);
});

test('a press calls the latest onPress', () => {
  const [firstHandler, latestHandler] = [jest.fn(), jest.fn()];
  render(<Control onPress={firstHandler} />);
  screen.rerender(<Control onPress={latestHandler} />);
  fireEvent.press(screen.getByText('button'));
  expect(firstHandler).not.toHaveBeenCalled();
  expect(latestHandler).toHaveBeenCalledTimes(1);
});

test('the control receives no onPress once it is removed', () => {
  render(<Control onPress={() => {}} />);
  screen.rerender(<Control />);
  expect(screen.getByText('badge')).toBeOnTheScreen();
});
