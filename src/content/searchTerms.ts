import {fold} from '../model/folding';

/** A name or term as the pieces write it, and what else people type for it. */
const ALSO_TYPED = {
  aisha: 'aishah ayesha aysha ayse',
  ayyub: 'job ayub ayoub eyup',
  bakr: 'bakar',
  dawud: 'david daud dawood davud',
  dhikr: 'zikr zikir thikr',
  fatima: 'fatimah fatema fathima fatma',
  hafsa: 'hafsah',
  hajar: 'hagar hajra hajira',
  hanzala: 'hanzalah handhala',
  harun: 'aaron haroon haroun',
  hurayra: 'hurayrah huraira hurairah',
  ibrahim: 'abraham ibraheem ebrahim',
  isa: 'jesus eesa esa issa',
  ismail: 'ishmael ismaeel ismael',
  jibril: 'gabriel jibreel jibrail',
  juwayriya: 'juwayriyah juwayriyya juwairiyah',
  kaaba: 'kaba kabah kaabah',
  khadija: 'khadijah khadeeja khadeejah hatice',
  khawla: 'khawlah khaula',
  khidr: 'khizr khidir',
  madinah: 'medina',
  makkah: 'mecca mekka',
  maryam: 'mary mariam meryem',
  musa: 'moses moosa moussa',
  nuh: 'noah nooh nouh',
  sadaqah: 'sadaka sadqa',
  salama: 'salamah',
  salih: 'saleh',
  shuayb: 'shuaib shoaib',
  sulayman: 'solomon sulaiman suleiman suleman suleyman',
  tawakkul: 'tawakul tawakkal',
  tawbah: 'tauba taubah',
  'the prophet': 'muhammad muhammed mohammad mohammed mohamed',
  umar: 'omar omer umer',
  yaqub: 'jacob yaqoob yakub',
  yunus: 'jonah younus younes',
  yusuf: 'joseph yousuf yousef youssef yousaf',
  zakariyya: 'zechariah zakariya zakaria zakariyyah',
  zayd: 'zaid',
  zaynab: 'zainab zeynep',
};

const AS_WRITTEN = new Map(
  Object.entries(ALSO_TYPED).flatMap(([written, others]) =>
    others.split(' ').map(typed => [typed, written] as const),
  ),
);

/** Typed around a name, as in "the story of prophet Musa", but seldom on its card. */
const FRAMING = new Set(
  'about hazrat nabi of pbuh prophet stories story the'.split(' '),
);

/** Each word that a piece must hold, as the spellings that it may have there. */
export function termsOf(query: string): string[][] {
  const words = fold(query).split(' ').filter(Boolean);
  const telling = words.filter(word => !FRAMING.has(word));
  return (telling.length > 0 ? telling : words.slice(-1)).map(word => [
    word,
    AS_WRITTEN.get(word) ?? word,
  ]);
}
