import { fold } from '@/core/text/fold';
import { greatest } from './rank';

const LINKING_WORDS = new Set(['and', 'the', 'for', 'with', 'other', 'und']);

/** The category that shares most of its name with the text: "Fairy lights" is under "Lighting". */
export function categoryNamedIn(text: string, categories: readonly string[]): string | null {
  const said = new Set(stemsOf(text));
  const fit = (category: string): number => {
    const stems = stemsOf(category);
    const shared = stems.filter((stem) => said.has(stem)).length;
    return shared && shared + shared / stems.length;
  };
  return greatest(categories.filter(fit), fit) ?? null;
}

function stemsOf(text: string): string[] {
  return (fold(text.replace(/[/,-]/g, ' ')).match(/\p{L}{3,}/gu) ?? [])
    .filter((word) => !LINKING_WORDS.has(word))
    .map((word) => word.replace(/(?<=.{4})(?:ings?|ware)$|(?<=.{3})(?:ies|es|[ey]|(?<!s)s)$/, ''));
}
