import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import TimePicker from './time_picker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_INSTANT = new Date('2000-01-01T06:05:00Z');

function createProps() {
    return {
        title: 'Morning gate',
        time: '07:00',
        uses24HourClock: true,
        onConfirm: jest.fn(),
        onCancel: jest.fn(),
    };
}

function renderPicker() {
    const props = createProps();
    render(<TimePicker {...props} />);
    return props;
}

beforeEach(() => {
    jest.clearAllMocks();
});

describe('on iOS', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'ios');
    });

    function turnWheels(instant) {
        const [{ onValueChange }] = DateTimePicker.mock.lastCall;
        act(() => onValueChange({}, instant));
    }

    test('turning the wheels confirms nothing', () => {
        const { onConfirm } = renderPicker();

        turnWheels(PICKED_INSTANT);

        expect(onConfirm).not.toHaveBeenCalled();
    });

    test('"Set time" confirms the time on the wheels as HH:mm', () => {
        const { onConfirm } = renderPicker();
        turnWheels(PICKED_INSTANT);

        fireEvent.press(screen.getByRole('button', { name: 'Set time' }));

        expect(onConfirm).toHaveBeenCalledWith('06:05');
    });
});

describe('on Android', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
    });

    function getDialogOptions() {
        return DateTimePickerAndroid.open.mock.lastCall[0];
    }

    test('accepting the dialog confirms its time as HH:mm', () => {
        const { onConfirm } = renderPicker();

        getDialogOptions().onValueChange({}, PICKED_INSTANT);

        expect(onConfirm).toHaveBeenCalledWith('06:05');
    });

    test('dismissing the dialog cancels', () => {
        const { onCancel } = renderPicker();

        getDialogOptions().onDismiss();

        expect(onCancel).toHaveBeenCalled();
    });

    test('new callback props do not reopen the dialog', () => {
        renderPicker();

        screen.rerender(<TimePicker {...createProps()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
});
