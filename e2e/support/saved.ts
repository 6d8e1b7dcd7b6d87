import {beginPath} from '../../src/model/paths';

/** A path under way, as options for `launch`. */
export const walking = (
  startDate,
  completedDays = [],
  pathId = 'inner-peace',
) => ({
  profile: {activePathId: pathId, pathStartDate: startDate},
  records: {
    paths: {
      [pathId]: {...beginPath(pathId, startDate), completedDays},
    },
  },
});

/** An unfinished count towards 33, as options for `launch`. */
export const counting = count => ({records: session(count)});

export const session = (count, fields = {}) => ({
  dhikr: {
    id: 'a',
    phrase: 'Subhānallāh',
    phraseId: 'dhikr-subhanallah',
    target: 33,
    count,
    startedAt: '2027-01-15T08:00:00.000Z',
    tappedAt: '2027-01-15T08:02:00.000Z',
    completedAt: count >= 33 ? '2027-01-15T08:02:00.000Z' : null,
    completedOn: count >= 33 ? '2027-01-15' : null,
    ...fields,
  },
});
