import { normalizeInput } from '@pos/contract/text';
import { CommandError } from '../errors';

/** Returns a reader for a cell that holds a keyword or one of its synonyms, in any letter case. */
export function createKeywordReader<Keyword extends string>(
  synonymsByKeyword: Record<Keyword, string[]>,
): (column: string, text: string) => Keyword {
  const keywords = Object.keys(synonymsByKeyword) as Keyword[];
  return (column, text) => {
    if (text === '') throw new CommandError(`${column} is missing`);
    const word = normalizeInput(text).toLowerCase();
    const keyword = keywords.find(
      (each) => each === word || synonymsByKeyword[each].includes(word),
    );
    if (keyword) return keyword;
    throw new CommandError(`${column} '${text}' must be one of: ${keywords.join(', ')}`);
  };
}
