import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';
export { Fragment as BottomSheetModalProvider } from 'react';

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onChange: (snapIndex: number) => void;
  onDismiss: () => void;
  children: ReactNode;
}

/** The library's own mock renders a closed sheet's content. This one opens and closes, without animation. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }: BottomSheetModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => {
      setIsPresented(true);
      onChange(0);
    },
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}

export function useBottomSheetTimingConfigs<Config>(config: Config): Config {
  return config;
}
