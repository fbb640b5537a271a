import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The open state of a form's picker. Opening dismisses the keyboard, which would cover it. */
export function usePickerState() {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return {
    isPickerOpen,
    openPicker() {
      Keyboard.dismiss();
      setIsPickerOpen(true);
    },
    closePicker: () => setIsPickerOpen(false),
  };
}
