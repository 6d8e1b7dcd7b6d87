// GeoNames lists every Turkish district, but does not mark, or even hold, the seat of each.
import {fold} from '../../src/model/folding';
import {readDistricts, readTowns} from './towns';

interface District {
  /** GeoNames' id of the district itself. */
  id: number;
  name: string;
  regionCode: string;
  /** GeoNames' name for its seat. */
  seat: string;
  /** Unknown for a part of the province's own city, such as Kadıköy. */
  position?: {lat: number; lng: number};
}

/** Central districts, whose seat is the province's, and a tribal area. */
const NOT_WANTED = /(Merkez|Bölgesi)$/;

/** Seats that GeoNames has under an older name, or that of one quarter. */
const SEATS: Record<string, string> = {
  Aziziye: 'Ilıca',
  Başiskele: 'Kullar',
  Dilovası: 'Diliskelesi',
  Ergene: 'Marmaracık',
  Kahramankazan: 'Kazan',
  Pülümür: 'Pulumer',
  Seydikemer: 'Kemer',
  Tuzla: 'İçmeler',
  Üzümlü: 'Cimin',
};

/** Outlying seats that the packages lack or misfile. The positions are from GeoNames' postal codes. */
const POSITIONS: Record<string, District['position']> = {
  Avcılar: {lat: 40.983, lng: 28.723},
  Bahçe: {lat: 37.197, lng: 36.577},
  Beydağ: {lat: 38.086, lng: 28.208},
  Beykoz: {lat: 41.144, lng: 29.091},
  Demirköy: {lat: 41.824, lng: 27.765},
  Derecik: {lat: 37.075, lng: 44.317},
  Güzelbahçe: {lat: 38.36, lng: 26.887},
  Kartal: {lat: 40.905, lng: 29.189},
  Köyceğiz: {lat: 36.922, lng: 28.718},
  Sarıyer: {lat: 41.167, lng: 29.05},
  Sincan: {lat: 39.972, lng: 32.584},
};

const tidy = (name: string): string =>
  name
    .replace(/ İlçesi$| District$| \/ .*/, '')
    .replace('Şemdinni', 'Şemdinli');

export function turkishDistricts(): District[] {
  const towns = readTowns().filter(town => town.country === 'TR');
  return readDistricts()
    .filter(({code}) => code.startsWith('TR.'))
    .map(district => {
      const [, regionCode, id] = district.code.split('.');
      const name = tidy(district.name);
      const seat = SEATS[name] ?? name;
      const town = towns.find(
        each => each.admin2 === id && fold(each.name) === fold(seat),
      );
      const position = town
        ? {lat: Number(town.lat), lng: Number(town.lng)}
        : POSITIONS[name];
      return {id: Number(id), name, regionCode, seat, position};
    })
    .filter(({name}) => !NOT_WANTED.test(name));
}
