import { nicknameKey } from './names';

/** Forgives what keyboards change by themselves: capitals, spaces and the kind of apostrophe. */
export function retypesNickname(typed: string, nickname: string): boolean {
  const plain = (text: string): string =>
    nicknameKey(text).trim().replace(/\s+/gu, ' ').replace(/’/g, "'");
  return plain(typed) === plain(nickname);
}
