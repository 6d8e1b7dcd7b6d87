// Which of GeoNames' regions and districts make up each authority's zones.
import type * as areas from '../../src/model/times/areas';

/** The first that names a town decides. Null is no zone: the town's own coordinates serve. */
export interface AreaMap<Area extends string = string> {
  /** By id, for a town whose district GeoNames lacks or has wrong, or that a zone cuts off. */
  towns?: Record<number, Area | null>;
  /** Each zone's codes, with spaces between. */
  districts?: Partial<Record<Area, string>>;
  regions?: Partial<Record<Area, string>>;
  /** Without this, a listed town that is left over stops the build. */
  elsewhere?: Area | null;
}

type MapOf<Name extends keyof typeof areas> = AreaMap<
  keyof (typeof areas)[Name] & string
>;

const MY: MapOf<'MALAYSIA'> = {
  towns: {
    1735168: 'SGR04', // Ampang
    1736458: 'SBH05', // Kudat
    1769612: 'SGR07', // Kampong Dungun
    7302815: 'WLY02', // Bandar Labuan
    11002069: 'KDH06', // Pantai Cenang
  },
  districts: {
    JHR02: '0102 0104 0105 0107',
    JHR03: '0103 0109',
    JHR04: '0101 0106 0108 0110',
    KDH01: '0203 0205',
    KDH02: '0204',
    KDH05: '0206',
    KDH06: '0207',
    KTN01: '0304 0307 0309',
    KTN02: '0302',
    NGS01: '0702 0707',
    NGS02: '0703',
    NGS03: '0704 0706',
    PHG02: '0805 0808',
    PHG03: '0804 0811',
    PHG04: '0801 0806 0809',
    PLS01: '1001',
    PRK01: '0901',
    PRK02: '0906 0907',
    PRK05: '0902 0909',
    PRK06: '0905 0908',
    SBH01: '1218',
    SBH03: '1211 1219',
    SBH04: '1222',
    SBH07: '1206 1213 1214 1217',
    SBH08: '1203',
    SBH09: '1201',
    SGR01: '1703',
    SGR02: '1701',
    SGR03: '1707',
    SGR04: '1702',
    SGR05: '1709',
    SGR06: '1708',
    SGR07: '1706',
    SGR08: '1704',
    SGR09: '1705',
    SWK03: '1312 1313',
    SWK05: '1316 1319',
    SWK06: '1305',
    SWK07: '1310',
    SWK08: '1320 1327',
    SWK09: '1324',
    SWK10: '1330',
    SWK12: '1311',
    TRG01: '1505 1506',
    TRG04: '1502 1504',
    WLY01: '0401 1601',
    WLY02: '0501',
  },
  regions: {MLK01: '04', PNG01: '09'},
};

/** With Bandung and Simalungun, the 56 regencies and cities that Kemenag treats as high ground. */
const HIGHLANDS = [
  '1106 1113 1117', // Aceh
  '1205 1206 1210 1211 1215 1216 1217', // North Sumatra
  '1303 1310 1374 1375', // West Sumatra
  '1501 1572 1673 1702 1708 1801', // The south of Sumatra
  '3205 3208 3217 3271 3272 3273 3277', // West Java
  '3307 3323 3373 3579', // Central and East Java
  '5304 5308 5312 5313', // East Nusa Tenggara
  '7102 7173 7318 7326 7603', // Sulawesi
  '9112 9402 9410 9411 9416 9417 9418 9430 9431 9432 9433 9434 9435 9436', // Papua
];

const ID: MapOf<'INDONESIA'> = {
  towns: {
    1633308: 'highlands', // Pagar Alam
    1650234: null, // Banjar
    1650460: 'jember', // Balung
  },
  districts: {
    highlands: HIGHLANDS.join(' '),
    bandung: '3204',
    banyuwangi: '3510',
    bengkalis: '1408',
    bengkayang: '6102',
    blora: '3316',
    cilacap: '3301',
    jember: '3509',
    ketapang: '6106',
    lamongan: '3524',
    langkat: '1213',
    malang: '3507',
    pandeglang: '3601',
    rajaAmpat: '9108',
    sambas: '6101',
    simalungun: '1209',
    situbondo: '3512',
    sukabumi: '3202',
    tanjungJabungTimur: '1506',
  },
  regions: {jakarta: '04'},
  elsewhere: null,
};

const LK: MapOf<'SRI_LANKA'> = {
  towns: {
    1226260: 'trincomalee',
    1237980: 'kurunegala',
    1242833: 'jaffna',
    1246294: 'galle',
  },
  districts: {
    batticaloa: '51 52',
    galle: '31 32',
    jaffna: '41',
    puttalam: '62',
    vavuniya: '43',
  },
  regions: {
    anuradhapura: '30',
    badulla: '35',
    colombo: '36',
    kandy: '29',
    ratnapura: '33',
  },
};

const AE: MapOf<'EMIRATES'> = {
  towns: {
    291580: 'madinatZayed',
    291696: 'eastCoast', // Khor Fakkan
    292231: 'eastCoast', // Dibba Al-Fujairah
    292239: 'eastCoast', // Dibba Al-Hisn
    292688: 'ruwais',
    292913: 'alAin',
    292953: 'dhaid',
  },
  regions: {
    abuDhabi: '01',
    ajman: '02',
    dubai: '03',
    fujairah: '04',
    rasAlKhaimah: '05',
    sharjah: '06',
    ummAlQuwain: '07',
  },
};

const JO: MapOf<'JORDAN'> = {
  towns: {
    248414: 'northernValley', // Kurayyimah
    250267: null, // Safi, by the Dead Sea
    250624: 'karak', // Qīr Moāv
    11428685: null, // Rukban, in the far east
  },
  regions: {
    amman: '02 16 17 23',
    aqaba: '21',
    irbid: '18',
    jerash: '20 22',
    karak: '09',
    maan: '19',
    mafraq: '15',
    tafilah: '12',
  },
};

const BN: MapOf<'BRUNEI'> = {
  regions: {belait: '01', muara: '02', tutong: '04'},
};
const GB: MapOf<'LONDON'> = {districts: {london: 'GLA'}, elsewhere: null};
const QA: MapOf<'QATAR'> = {elsewhere: 'qatar'};
const SG: MapOf<'SINGAPORE'> = {elsewhere: 'singapore'};

export const MAPS: Partial<Record<string, AreaMap>> = {
  AE,
  BN,
  GB,
  ID,
  JO,
  LK,
  MY,
  QA,
  SG,
};
