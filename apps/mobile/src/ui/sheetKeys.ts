import { BackHandler, type View } from 'react-native';

/** Android's back button. Returns how to stop. */
export function onBackKey(close: () => void): () => void {
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => back.remove();
}

/** A phone has no Tab key to hold in. */
export function holdFocus(_dialog: View | null): (() => void) | undefined {
  return undefined;
}
