/** A profile as format 1 stored it. */
export const oldProfile = ({id, lat, lng, name, country, tz}, fields = {}) =>
  JSON.stringify({
    format: 1,
    data: {
      intentions: ['peace'],
      preferredTime: 'morning',
      cityId: id,
      lat,
      lng,
      place: {name, country, tz},
      method: country === 'TR' ? 'diyanet' : 'mwl',
      methodChosen: false,
      europeCalendar: false,
      hanafiAsr: false,
      adjustments: {fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0},
      hijriShift: 0,
      activePathId: null,
      pathStartDate: null,
      textScale: 1,
      theme: 'system',
      shareUsage: true,
      seed: 7,
      onboardedAt: '2026-01-01T08:00:00.000Z',
      ...fields,
    },
  });
