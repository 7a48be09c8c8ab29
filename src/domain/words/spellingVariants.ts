const OUR_STEMS =
  'arb|ard|arm|behavi|cand|clam|col|demean|endeav|fav|ferv|flav|glam|harb|hon|hum|lab|neighb|od|parl|ranc|rig|rum|sav|savi|splend|succ|tum|val|vap|vig';
const RE_STEMS = 'calib|cent|fib|lit|lust|meag|met|och|sab|scept|somb|spect|theat';
const DOUBLE_L_STEMS =
  'cancel|channel|chisel|counsel|dial|dishevel|duel|equal|fuel|funnel|grovel|gruel|jewel|label|level|libel|marshal|marvel|medal|model|panel|pedal|quarrel|ravel|revel|rival|shovel|shrivel|signal|snorkel|spiral|swivel|total|tranquil|tunnel|wool';

/** Parts of British words and their American forms. A part also matches inside derived words. */
const AMERICAN_BY_BRITISH = new Map(
  Object.entries({
    acknowledgement: 'acknowledgment',
    aeroplane: 'airplane',
    ageing: 'aging',
    aluminium: 'aluminum',
    anaem: 'anem',
    anaesth: 'anesth',
    analogue: 'analog',
    artefact: 'artifact',
    catalogue: 'catalog',
    cheque: 'check',
    chilli: 'chili',
    cosi: 'cozi',
    cosy: 'cozy',
    defence: 'defense',
    dialogue: 'dialog',
    diarrhoea: 'diarrhea',
    doughnut: 'donut',
    draught: 'draft',
    faec: 'fec',
    foet: 'fet',
    grey: 'gray',
    gynaec: 'gynec',
    haem: 'hem',
    jewellery: 'jewelry',
    judgement: 'judgment',
    kerb: 'curb',
    leukaem: 'leukem',
    licence: 'license',

    likeable: 'likable',
    sizeable: 'sizable',
    racquet: 'racket',
    adaptor: 'adapter',
    adviser: 'advisor',
    cognisan: 'cognizan',
    enquir: 'inquir',
    manoeuvred: 'maneuvered',
    manoeuvring: 'maneuvering',
    manoeuvre: 'maneuver',
    mould: 'mold',
    moult: 'molt',
    moustache: 'mustache',
    oesophag: 'esophag',
    oestrogen: 'estrogen',
    offence: 'offense',
    omelette: 'omelet',
    paed: 'ped',
    palaeo: 'paleo',
    plough: 'plow',
    practis: 'practic',
    pretence: 'pretense',
    programme: 'program',
    pyjama: 'pajama',
    sceptic: 'skeptic',
    speciality: 'specialty',
    storey: 'story',
    sulph: 'sulf',
    tyre: 'tire',
    whisky: 'whiskey',
    yoghurt: 'yogurt',
  }),
);

const BRITISH_PART = new RegExp([...AMERICAN_BY_BRITISH.keys()].join('|'), 'g');
const SUFFIX_RULES: readonly [pattern: RegExp, replacement: string][] = [
  [new RegExp(`(${OUR_STEMS})our`, 'g'), '$1or'],
  [new RegExp(`(${RE_STEMS})red\\b`, 'g'), '$1ered'],
  [new RegExp(`(${RE_STEMS})re`, 'g'), '$1er'],
  [new RegExp(`(${DOUBLE_L_STEMS})l(?=[eio])`, 'g'), '$1'],
  [/(appal|distil|enrol|enthral|fulfil|instal|instil|skil|wil)(?=ment|ful|s?\b)/g, '$1l'],
  [/([a-z]{2}[^aeou\s][iy])s(?=(?:e[ds]?|ers?|ing(?:ly)?|abl[ey]|ation(?:s|al)?)\b)/g, '$1z'],
  [/\bmum(s|my)?\b/g, 'mom$1'],
  [/\b(math|(?:to|back|after|up|down|on)ward)s\b/g, '$1'],
  [/\baxe\b/g, 'ax'],
  [/\b(burn|dream|lean|learn|spoil)t\b/g, '$1ed'],
  [/\b(smel|spel|spil)t\b/g, '$1led'],
];

/**
 * Maps the British and American spellings of lowercase `text` to one form. The result is for
 * comparison only: the -ise rule also turns "surprise" into "surprize".
 */
export function convertToAmericanSpelling(text: string): string {
  return SUFFIX_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(BRITISH_PART, (part) => AMERICAN_BY_BRITISH.get(part) ?? part),
  );
}
