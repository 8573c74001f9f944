import { ANONYMOUS } from '@gym/core/rules/names';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

// Most of the list also occurs inside ordinary names (Dickson, Harshit, Nazanin). These never do.
const UNMISTAKABLE = new Set(
  `bastard bestiality bitch blowjob bollocks buttplug chingchong cunt deepthroat dildo doggystyle
  ejaculate fellatio fuck gangbang handjob hentai jizz masturbate nigger orgasm pussy retard
  vagina whore`.split(/\s+/),
);

// The rest count when they are the whole word, or all but one of these.
const OPENING = /^(big|bull|dip|dumb|fat|horse|jack|my|smart|suck|x+)?$/;
const ENDING =
  /^(a|e?s|e?d|e?rs?|e|ing?|[gt]?ots?|t?(y|ies)|t|x+|bag|face|head|hole|hat|lord|star|sucker|wad|wipe)?s?$/;

const ORDINARY_NAMES =
  /\b(fu|bich|cummings?|cummins|dick(ey|er|in)s?|hooker|van dyke|titt?a|shita|analy?a)\b/gi;

function isProfane(word: string, unmistakableOnly = false): boolean {
  return matcher.getAllMatches(word).some((match) => {
    const listed = englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord;
    const length = match.endIndex - match.startIndex + 1;
    const strong = listed !== undefined && UNMISTAKABLE.has(listed) && length >= listed.length - 1;
    if (strong && length > 3 && !unmistakableOnly) return true;
    return (
      (strong || !unmistakableOnly) &&
      OPENING.test(word.slice(0, match.startIndex)) &&
      ENDING.test(word.slice(match.endIndex + 1))
    );
  });
}

/** Without accents, and split at capitals and before a trailing number too. */
function wordsOf(nickname: string): string[] {
  const plain = nickname.normalize('NFKD').replace(/\p{M}/gu, '');
  const words = plain.replace(ORDINARY_NAMES, ' x ').match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.flatMap((word) => word.split(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\d+$)/u));
}

export function isAllowedNickname(nickname: string): boolean {
  const words = wordsOf(nickname).map((word) => word.toLowerCase());
  if (words.join('').replace(/\d+$/, '') === ANONYMOUS.toLowerCase()) return false;

  // Every run of neighbouring words is tried as one, which catches spaced-out letters.
  const runs = words.flatMap((_, from) =>
    words.slice(from).map((_, count) => words.slice(from, from + count + 1)),
  );
  return !runs.some((run) => {
    const text = run.join('');
    // Nearly any three digits spell something in leetspeak.
    if (!/\p{L}/u.test(text)) return false;
    return isProfane(text, run.length > 1 && run.some((word) => word.length > 2));
  });
}
