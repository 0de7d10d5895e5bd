import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { SelectField } from './SelectField';

const options = ['maio', 'junho', 'julho'].map((value) => ({ value, label: value }));
const turnTo = (index) =>
  act(() => screen.UNSAFE_getByType(PickerSelect).instance.onValueChange(options[index].value, index));

test('a choice is reported once, and from the iOS wheel only after it has closed', () => {
  const onChange = jest.fn();
  render(<SelectField label="Mês" options={options} value="maio" onChange={onChange} />);
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByLabelText('Mês: maio'));
    turnTo(1);
    turnTo(2);
    fireEvent.press(screen.getByText('Pronto'));
    expect(onChange).not.toHaveBeenCalled();
    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  } else {
    turnTo(2);
  }
  expect(onChange.mock.calls).toEqual([['julho']]);
  expect(screen.getByLabelText('Mês: maio')).toBeTruthy();
});
