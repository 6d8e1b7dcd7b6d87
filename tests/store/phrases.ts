export const GLORY = {phrase: 'Subhānallāh', phraseId: 'dhikr-subhanallah'};
export const PRAISE = {
  phrase: 'Alhamdu lillāh',
  phraseId: 'dhikr-alhamdulillah',
};

export const afterPrayer = (phraseId = 'after-prayer-closing') => ({
  phrase: 'After prayer',
  phraseId,
});

export const own = phrase => ({phrase, phraseId: null});
