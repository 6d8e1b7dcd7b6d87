// The parts of a record that the app and the reference are compared by.
export const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

export const sessionOf = ({phrase, target, count, completedOn}) =>
  `${phrase}: ${count} of ${target}, finished ${completedOn}`;

export const selectionOf = ({verseId, duaId, storyId}) => ({
  verseId,
  duaId,
  storyId,
});

export const dayOf = log => ({
  ...selectionOf(log),
  eveningQuestion: log.eveningQuestion,
  eveningAnswer: log.eveningAnswer,
  gratitude: log.gratitude,
  dhikrDone: log.dhikrDone,
});

/** The reference draws no selection. It holds each date to the first that it sees. */
export function noteSelection(model, log) {
  const day = model.days[log.date];
  if (day && !day.verseId) {
    Object.assign(day, selectionOf(log));
  }
}

export const marksOf = (marks = []) =>
  Object.fromEntries(marks.map(mark => [mark.prayer, mark.done]));
