// The system's pickers. A test calls the `onValueChange` that the app has handed to either.

export default 'DateTimePicker';

export const DateTimePickerAndroid = { open: jest.fn() };
