import type {DailyLog} from '../../model/records';
import {hasWords} from '../../model/text';

const spaced = (text: string): string =>
  ` ${text} `.replace(/[\s.,;:!?،؛؟]+/g, ' ');

/** Whether each line of `part` is in `text` as whole words: "impatient" does not hold "patient". */
function holds(text: string, part: string): boolean {
  const words = spaced(text);
  return part
    .split('\n')
    .every(line => text.includes(line.trim()) && words.includes(spaced(line)));
}

/** The result may be over the note's limit, which holds only what is typed. */
export function bothTexts(
  mine: string | null,
  theirs: string | null,
  heading: string = '',
): string | null {
  if (mine === theirs || !hasWords(theirs) || holds(mine ?? '', theirs)) {
    return mine;
  }
  return !hasWords(mine) || (!heading && holds(theirs, mine))
    ? theirs
    : `${mine}\n\n${heading}${theirs}`;
}

/** An answer to another question comes under that question. */
export function bothLogs(mine: DailyLog, theirs: DailyLog): DailyLog {
  const asked =
    hasWords(theirs.eveningAnswer) && !hasWords(mine.eveningAnswer)
      ? theirs
      : mine;
  const other =
    theirs.eveningQuestion !== asked.eveningQuestion && theirs.eveningQuestion;
  return {
    ...mine,
    pathTaskDone: mine.pathTaskDone || theirs.pathTaskDone,
    dhikrDone: mine.dhikrDone || theirs.dhikrDone,
    eveningQuestion: asked.eveningQuestion,
    eveningAnswer: bothTexts(
      mine.eveningAnswer,
      theirs.eveningAnswer,
      other ? `${other}\n` : '',
    ),
    gratitude: bothTexts(mine.gratitude, theirs.gratitude),
  };
}
