import type {WithoutSingulars} from '../languages';

const en = {
  fields: {},
  errors: {},
  termList: {},
  share: {
    open: 'Share card',
    card: 'Card',
    plan: 'Plan',
    slate: 'Slate',
    image: 'Share',
    asText: 'Share as text',
    toPhotos: 'Save to photos',
    saved: 'Saved to photos',
    refused: 'No permission to save photos',
    refusedText: 'Allow it in the phone’s settings, or use Share instead.',
    failed: 'Could not share or save the card',
  },
  card: {
    gauges: '{{gas}}: start {{start}}, turn {{turn}}, minimum {{minimum}}',
    minimum: '{{gas}}: start {{start}}, minimum {{minimum}}',
    sharedSchedule:
      'One schedule for the team. The gases in the table are those of “{{name}}”.',
    ownSchedule:
      'This table is only for “{{name}}”. Each diver has their own schedule.',
    firstDive: 'First dive: no earlier dives are counted.',
    repetitive:
      'Dive {{number}} of the trip, after a surface interval of {{interval}}.',
    model: 'Bühlmann ZHL-16C. Bottom time includes the descent.',
    slateKey: 'Columns: depth ({{unit}}), stop (min), run time (min).',
  },
};

const fr: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  share: {
    open: 'Fiche',
    card: 'Fiche',
    plan: 'Plan',
    slate: 'Ardoise',
    image: 'Partager',
    asText: 'Partager le texte',
    toPhotos: 'Vers Photos',
    saved: 'Fiche ajoutée aux photos',
    refused: 'Enregistrement de photos non autorisé',
    refusedText:
      'Autorisez-le dans les réglages du téléphone, ou utilisez plutôt «\u00a0Partager\u00a0».',
    failed: 'Impossible de partager ou d’enregistrer la fiche',
  },
  card: {
    gauges:
      '{{gas}}\u00a0: départ {{start}}, demi-tour {{turn}}, minimum {{minimum}}',
    minimum: '{{gas}}\u00a0: départ {{start}}, minimum {{minimum}}',
    sharedSchedule:
      'Un plan commun à l’équipe. Les gaz de la table sont ceux de «\u00a0{{name}}\u00a0».',
    ownSchedule:
      'Cette table ne vaut que pour «\u00a0{{name}}\u00a0». Chaque plongeur a son propre plan.',
    firstDive:
      'Première plongée\u00a0: aucune plongée précédente n’est prise en compte.',
    repetitive:
      'Plongée {{number}} du voyage, après un intervalle de surface de {{interval}}.',
    model: 'Bühlmann ZHL-16C. Le temps de fond comprend la descente.',
    slateKey:
      'Colonnes\u00a0: profondeur ({{unit}}), palier (min), runtime (min).',
  },
};

const de: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  share: {
    open: 'Teilen',
    card: 'Karte',
    plan: 'Plan',
    slate: 'Schreibtafel',
    image: 'Teilen',
    asText: 'Als Text teilen',
    toPhotos: 'In Fotos sichern',
    saved: 'In Fotos gesichert',
    refused: 'Keine Berechtigung zum Sichern von Fotos',
    refusedText:
      'Erlaube es in den Einstellungen des Handys oder nutze stattdessen „Teilen“.',
    failed: 'Die Karte ließ sich nicht teilen oder sichern',
  },
  card: {
    gauges: '{{gas}}: Start {{start}}, Umkehr {{turn}}, Minimum {{minimum}}',
    minimum: '{{gas}}: Start {{start}}, Minimum {{minimum}}',
    sharedSchedule:
      'Ein Plan für das Team. Die Tabelle zeigt die Gase von „{{name}}“.',
    ownSchedule:
      'Diese Tabelle gilt nur für „{{name}}“. Jeder Taucher hat seinen eigenen Plan.',
    firstDive:
      'Erster Tauchgang: Es sind keine früheren Tauchgänge eingerechnet.',
    repetitive:
      'Tauchgang {{number}} der Reise, nach einer Oberflächenpause von {{interval}}.',
    model: 'Bühlmann ZHL-16C. Die Grundzeit schließt den Abstieg ein.',
    slateKey: 'Spalten: Tiefe ({{unit}}), Stopp (min), Laufzeit (min).',
  },
};

const es: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  share: {
    open: 'Ficha',
    card: 'Ficha',
    plan: 'Plan',
    slate: 'Pizarra',
    image: 'Compartir',
    asText: 'Compartir texto',
    toPhotos: 'Guardar foto',
    saved: 'Guardada en fotos',
    refused: 'Sin permiso para guardar fotos',
    refusedText: 'Permítelo en los ajustes del teléfono o usa «Compartir».',
    failed: 'No se ha podido compartir o guardar la ficha',
  },
  card: {
    gauges: '{{gas}}: inicio {{start}}, retorno {{turn}}, mínimo {{minimum}}',
    minimum: '{{gas}}: inicio {{start}}, mínimo {{minimum}}',
    sharedSchedule:
      'Un plan común para el equipo. Los gases de la tabla son los de «{{name}}».',
    ownSchedule:
      'Esta tabla es solo para «{{name}}». Cada buceador tiene su propio plan.',
    firstDive:
      'Primera inmersión: no se tiene en cuenta ninguna inmersión anterior.',
    repetitive:
      'Inmersión {{number}} del viaje, tras un intervalo de superficie de {{interval}}.',
    model: 'Bühlmann ZHL-16C. El tiempo de fondo incluye el descenso.',
    slateKey:
      'Columnas: profundidad ({{unit}}), parada (min), tiempo acumulado (min).',
  },
};

const it: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  share: {
    open: 'Scheda',
    card: 'Scheda',
    plan: 'Piano',
    slate: 'Lavagnetta',
    image: 'Condividi',
    asText: 'Condividi testo',
    toPhotos: 'Salva in Foto',
    saved: 'Salvata in Foto',
    refused: 'Manca il permesso di salvare foto',
    refusedText:
      'Concedilo nelle impostazioni del telefono, oppure usa «Condividi».',
    failed: 'Impossibile condividere o salvare la scheda',
  },
  card: {
    gauges: '{{gas}}: inizio {{start}}, rientro {{turn}}, minimo {{minimum}}',
    minimum: '{{gas}}: inizio {{start}}, minimo {{minimum}}',
    sharedSchedule:
      'Un piano unico per il team. I gas in tabella sono quelli di «{{name}}».',
    ownSchedule:
      'Questa tabella vale solo per «{{name}}». Ogni subacqueo ha il proprio piano.',
    firstDive: 'Prima immersione: nessuna immersione precedente è conteggiata.',
    repetitive:
      'Immersione {{number}} del viaggio, dopo un intervallo di superficie di {{interval}}.',
    model: 'Bühlmann ZHL-16C. Il tempo di fondo include la discesa.',
    slateKey: 'Colonne: profondità ({{unit}}), tappa (min), runtime (min).',
  },
};

const ja: WithoutSingulars<typeof en> = {
  fields: {},
  errors: {},
  termList: {},
  share: {
    open: '共有',
    card: 'カード',
    plan: 'プラン',
    slate: 'スレート',
    image: '共有',
    asText: 'テキスト共有',
    toPhotos: '写真に保存',
    saved: '写真に保存しました',
    refused: '写真を保存する権限がありません',
    refusedText: '端末の設定で許可するか、代わりに「共有」を使ってください。',
    failed: 'カードを共有または保存できませんでした',
  },
  card: {
    gauges: '{{gas}}：開始{{start}}、折り返し{{turn}}、ミニマム{{minimum}}',
    minimum: '{{gas}}：開始{{start}}、ミニマム{{minimum}}',
    sharedSchedule:
      'チーム共通のスケジュールです。表のガスは「{{name}}」のものです。',
    ownSchedule:
      'この表は「{{name}}」専用です。ダイバーごとに個別のスケジュールがあります。',
    firstDive: '1本目：先行ダイブは計算に含まれていません。',
    repetitive:
      'ツアーの{{number}}本目で、直前の水面休息時間は{{interval}}です。',
    model: 'Bühlmann ZHL-16C。ボトムタイムは潜降時間を含みます。',
    slateKey: '左から深度（{{unit}}）、停止（分）、ランタイム（分）です。',
  },
};

export const print = {en, fr, de, es, it, ja};
