// Where two other sources agree that the dump is wrong, by GeoNames' id. See docs/cities.md.
// A row stays even once the dump is right, since profiles still hold what they were given.

/** Mostly a town's population filed under a hamlet of its name, which is then listed in its place. */
export const POSITIONS: Record<number, {lat: number; lng: number}> = {
  142496: {lat: 33.456, lng: 49.456}, // Aznā, IR
  227592: {lat: -0.879, lng: 30.264}, // Ntungamo, UG
  309610: {lat: 39.971, lng: 44.177}, // Karakoyunlu, TR
  460433: {lat: 56.946, lng: 24.175}, // Dārzciems, LV
  501215: {lat: 50.198, lng: 39.567}, // Rossosh’, RU
  831165: {lat: 53.204, lng: 45.192}, // Zarechnyy, RU
  1164076: {lat: 33.364, lng: 70.548}, // Thal, PK
  1175082: {lat: 33.855, lng: 72.394}, // Kamra, PK
  1177397: {lat: 32.293, lng: 72.191}, // Hadali, PK
  1179255: {lat: 29.293, lng: 70.452}, // Fazilpur, PK
  1277940: {lat: 27.099, lng: 84.09}, // Bagaha, IN
  1319364: {lat: 21.292, lng: 99.608}, // Kēng Tung, MM
  1332083: {lat: 29.998, lng: 73.253}, // Bahawalnagar, PK
  1494276: {lat: 61.001, lng: 71.892}, // Poykovskiy, RU
  1526797: {lat: 51.994, lng: 70.947}, // Akkol’, KZ
  1607615: {lat: 18.031, lng: 103.71}, // Phon Charoen, TH
  1649881: {lat: -6.908, lng: 109.73}, // Batang, ID
  1650234: {lat: -7.369, lng: 108.533}, // Banjar, ID
  1650460: {lat: -8.273, lng: 113.539}, // Balung, ID
  1688017: {lat: 17.367, lng: 120.481}, // Santa Maria, PH
  1689498: {lat: 13.699, lng: 123.518}, // San Jose, PH
  1696683: {lat: 7.057, lng: 124.701}, // Pagaluñgan, PH
  1715812: {lat: 9.945, lng: 124.223}, // Danao, PH
  1731959: {lat: 16.323, lng: 120.367}, // Agoo, PH
  1808770: {lat: 35.732, lng: 114.286}, // Hebi, CN
  1853486: {lat: 35.36, lng: 138.987}, // Ōyama, JP
  2111749: {lat: 36.457, lng: 140.487}, // Naka, JP
  2129324: {lat: 42.908, lng: 143.356}, // Makubetsu, JP
  2332121: {lat: 6.446, lng: 3.477}, // Lekki, NG
  2337490: {lat: 7.983, lng: 4.65}, // Inisa, NG
  3105805: {lat: 41.111, lng: 1.148}, // Vilaseca, ES
  3345432: {lat: 53.283, lng: -3.05}, // Neston, GB
  3385467: {lat: -6.789, lng: -39.296}, // Várzea Alegre, BR
  3385980: {lat: -6.747, lng: -51.161}, // Tucumã, BR
  3388991: {lat: -6.485, lng: -37.449}, // São Bento, BR
  3389557: {lat: -3.963, lng: -45.658}, // Santa Luzia, BR
  3396601: {lat: -4.56, lng: -45.132}, // Lago da Pedra, BR
  3400617: {lat: -6.556, lng: -47.441}, // Estreito, BR
  3403941: {lat: -9.397, lng: -36.154}, // Cajueiro, BR
  3445307: {lat: -12.96, lng: -38.609}, // Vera Cruz, BR
  3447473: {lat: -9.472, lng: -40.802}, // Sobradinho, BR
  3448742: {lat: -27.615, lng: -48.628}, // São José, BR
  3456483: {lat: -12.626, lng: -38.99}, // Muritiba, BR
  3463762: {lat: -29.502, lng: -51.966}, // Estrela, BR
  3665202: {lat: -10.176, lng: -59.449}, // Aripuanã, BR
  3665951: {lat: 4.612, lng: -72.928}, // Villanueva, CO
  3669188: {lat: 7.478, lng: -73.923}, // San Pablo, CO
  3678405: {lat: 4.63, lng: -74.463}, // La Mesa, CO
  4502434: {lat: 40.098, lng: -74.358}, // Jackson, US
  5406421: {lat: 34.098, lng: -117.924}, // Vincent, US
  6137781: {lat: 45.4, lng: -73.582}, // Sainte-Catherine, CA
  6853140: {lat: 58.637, lng: 59.802}, // Lesnoy, RU
};

export const TIME_ZONES: Record<number, string> = {
  1513331: 'Asia/Tashkent', // Quvasoy
  1515007: 'Asia/Ulaanbaatar', // Uliastay
  1516393: 'Asia/Ulaanbaatar', // Altai
  3514868: 'America/Matamoros', // Valle Hermoso
  3520271: 'America/Matamoros', // Ciudad Río Bravo
  3530590: 'America/Matamoros', // Ciudad Miguel Alemán
  3662075: 'America/Eirunepe', // Tabatinga
  3874997: 'America/Coyhaique', // Puerto Aysén
  3894426: 'America/Coyhaique', // Coyhaique
  3995050: 'America/Matamoros', // Nava
  4018761: 'America/Matamoros', // Allende
  4029308: 'America/Bahia_Banderas', // San José del Valle
  4266307: 'America/Indiana/Vincennes', // Vincennes
};
