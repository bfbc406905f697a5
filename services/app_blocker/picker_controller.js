import { create } from 'zustand';

/**
 * Gives a picker component a promise interface. `openPicker(props)` mounts `Picker` inside
 * `PickerHost` and resolves with the value that it passes to `onClose`.
 */
export function createPickerController(Picker) {
    const usePickerStore = create(() => ({ pickerProps: null }));
    let pendingResult = null;

    function openPicker(props) {
        pendingResult ??= new Promise((resolve) => {
            function closePicker(value) {
                pendingResult = null;
                usePickerStore.setState({ pickerProps: null });
                resolve(value);
            }
            usePickerStore.setState({ pickerProps: { ...props, onClose: closePicker } });
        });
        return pendingResult;
    }

    function PickerHost() {
        const pickerProps = usePickerStore((state) => state.pickerProps);
        return pickerProps && <Picker {...pickerProps} />;
    }

    return { openPicker, PickerHost };
}
