import {useEffect, useState} from 'react';
import {Platform} from 'react-native';

/** A modal that is unmounted reports nothing, so its fade is waited out. */
const CLOSING_MS = 550;

const line: (() => void)[] = [];

/** Whether a modal may show now. iOS drops one that is presented while another is up or closing. */
export function useModalTurn(): boolean {
  const [mine, setMine] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS === 'ios') {
      const show = (): void => setMine(true);
      line.push(show);
      line[0]();
      return () => {
        setTimeout(() => {
          line.splice(line.indexOf(show), 1);
          line[0]?.();
        }, CLOSING_MS);
      };
    }
  }, []);
  return mine;
}
