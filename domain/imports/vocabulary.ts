import { foldText } from '../search';

/** What headers call things, in lower case and without accents. A further language is more words here. */
const WORDS = {
  name: 'name names nm nome nombre nom naam navn namn nimi nazwa nazev naziv nume ime nev adi nama isim label title bezeichnung libelle denominacion denominazione designation nosaukums pavadinimas название наименование имя назва ονομα 名称 名前 名 站名 地点名 観測所名 이름 지점명 الاسم',
  id: 'id ids uid uuid guid identifier identifiant identificador code cod cd codigo codi codice kod kode no nr num number nummer numero ref reference kennung indicativo код номер 编号 站号 番号',
  serial: 'eui deveui imei mac serial sn external',
  registry: 'usaf wban wmo icao wigos triplet flik abbr',
  lat: 'lat latitude latitud latitudine latitudo lattitude breite breitengrad breedte breedtegraad breddegrad leveysaste szerokosc sirka enlem lintang широта πλατος 纬度 緯度 위도 العرض',
  lon: 'lon lng long longitude longitud longitudine longtitude lange laenge langengrad laengengrad lengte lengtegraad lengdegrad længdegrad pituusaste długosc dlugosc delka boylam bujur долгота довгота μηκος 经度 經度 経度 경도 الطول',
  y: 'y northing north hochwert',
  x: 'x easting east rechtswert',
  geometry: 'wkt geometry geom shape boundary polygon',
  site: 'site sites farm ranch property estate orchard vineyard sitio finca predio fazenda propriedade standort betrieb hof ferme exploitation sito azienda bedrijf',
  station:
    'station stn sta facility plant gauge gage well bore asset point estacion estacao estacio stazione stasjon stacja stanice messstelle pegel poste станция станции',
  device:
    'device dev sensor probe logger node equipment instrument meter pump gerat geraet dispositivo appareil capteur sensore sonda sonde apparaat',
  area: 'area field paddock block plot zone parcel pivot unit talhao parcela parcelle perceel lote potrero campo schlag feld mark skifte',
  project: 'project projekt projet proyecto projeto progetto',
  location_label:
    'location locality town city municipality region district county state province ort ubicacion municipio provincia estado commune localite',
  use: 'use usage sector',
  timezone: 'timezone tz',
  notes:
    'note notes comment comments remarks description notas observaciones observacoes bemerkung bemerkungen remarques',
  type: 'type kind category tipo typ',
  template: 'template profile model vorlage plantilla modele modelo',
  groups: 'group groups gruppe gruppen grupo grupos groupe groupes gruppo groep',
  tags: 'tag tags labels keywords etiquetas',
  interval: 'interval intervall intervalo intervalle',
  radius: 'radius',
  purpose: 'purpose crop crops landuse variety cultivo cultura culture kultur frucht coltura gewas afgroede',
  /** Makes "Owner name" or "Postal code" about something other than the row itself. */
  other:
    'owner operator contact user client customer grower manufacturer agency network country postal zip post phone file layer folder source gateway object row line sequence date time status fuel huc fips app join',
  filler: 'the of a de del da do du la le el en d s dc vl tx sg va reporting expected geo gps decimal dec dd wgs',
};

export type Meaning = keyof typeof WORDS | 'unknown';

const MEANINGS = new Map(
  Object.entries(WORDS).flatMap(([meaning, words]) =>
    words.split(' ').map((word) => [foldText(word), meaning as Meaning]),
  ),
);
const LONGEST_HEADER = 80;

export function wordsOf(text: string): string[] {
  return foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/\p{L}+/gu) ?? [];
}

/** Reads "sitename" and "Stationsname" as two words. */
function meaningsOfWord(word: string): Meaning[] {
  const whole = MEANINGS.get(word) ?? MEANINGS.get(word.replace(/^(.{4,})s$/, '$1'));
  if (whole) return [whole];
  for (let cut = word.length - 2; cut >= 3; cut--) {
    const start = word.slice(0, cut);
    const [first, second] = [
      MEANINGS.get(start) ?? MEANINGS.get(start.replace(/[sen]$/, '')),
      MEANINGS.get(word.slice(cut)),
    ];
    if (first && second && second !== 'filler') return [first, second];
  }
  return ['unknown'];
}

export function meaningsOf(header: string): Set<Meaning> {
  if (header.length > LONGEST_HEADER) return new Set(['unknown']);
  const words = wordsOf(header)
    .join(' ')
    .replace(/\b(time|land) (zone|use)\b/, '$1$2')
    .split(' ');
  return new Set(words.flatMap(meaningsOfWord).filter((meaning) => meaning !== 'filler'));
}
