import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

/** True only for the first caller on this phone to show this occasion. */
export function useFirstShowing(occasion: string): boolean {
  const [firstFor, setFirstFor] = useState<string | null>(null);
  useEffect(() => {
    const key = `celebrated.${occasion}`;
    const claim = async (): Promise<void> => {
      if (await AsyncStorage.getItem(key)) return;
      await AsyncStorage.setItem(key, 'yes');
      setFirstFor(occasion);
    };
    // A phone that cannot remember would celebrate every time, so it does not at all.
    claim().catch(() => undefined);
  }, [occasion]);
  return firstFor === occasion;
}
