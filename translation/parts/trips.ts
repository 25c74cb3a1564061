import type {WithoutSingulars} from '../languages';

const en = {
  fields: {},
  errors: {},
  termList: {},
  trips: {
    title: 'Trips',
    empty: 'No trips yet',
    emptyText:
      'A trip holds one dive or a week of them, and carries your tissue loading from each to the next.',
    create: 'Create trip',
    new: 'New trip',
    edit: 'Edit trip',
    duplicate: 'Duplicate trip',
    refill: 'Apply profiles to dives',
    refillText:
      'Replaces the gases, cylinders, SAC and gradient factors of the ticked dives with those in their divers’ profiles. This cannot be undone.',
    replace: 'Replace',
    otherMixes: '{{name}} (its mixes would change)',
    handOver: 'Send to another phone',
    delete: 'Delete trip',
    deleteText:
      'This deletes the trip with all that it holds ({{dives}}) and cannot be undone.',
    namePlaceholder: 'Such as Red Sea liveaboard',
    count_one: '{{count, number}} trip',
    count_other: '{{count, number}} trips',
    exportAll: 'Export all dives',
    unknown: 'Missing trip',
    unfinished: 'A dive has changes that are not saved.',
  },
  trip: {
    startDate: 'Start date',
    startTime: 'First dive starts',
    surfacePressure: 'Surface pressure',
    peakCns: 'Peak CNS',
    acclimatised:
      'Plans assume that the divers are acclimatised to this elevation.',
    arrived:
      'Plans assume arrival from {{elevation}}, {{hours}} before the first dive.',
    notAcclimatised: 'Arrived from another elevation',
    setArrival: 'Set arrival',
    uncounted:
      'The trip “{{name}}” has a dive less than 48\u00a0h earlier. Its tissue loading is not counted.',
    empty: 'No dives yet',
    emptyText: 'Add the first dive to see its stops, run time and gas.',
    addDive: 'Add dive',
    lost: 'This dive is missing from storage',
    lostText:
      'Later dives have no plan until you restore it from a backup or delete it.',
    repeat: 'Repeat',
    repeatNamed: 'Repeat {{day}}',
    repeatText:
      'Adds days to the end of the trip, with the same dives, start time and surface intervals.',
    daysToAdd: 'Days to add',
    whole: 'Whole trip',
    partial: 'These figures stop before the first dive that has no plan.',
    oxygen: 'Oxygen by day',
    otuOver: '{{day}}: {{otu}} OTU is over {{limit}} a day.',
  },
  flying: {
    title: 'Earliest time to fly',
    single: '{{hours}} after a single no-stop dive.',
    repetitive: '{{hours}} after repetitive or multi-day diving.',
    stops:
      '{{hours}} after the last dive that needs decompression. DAN asks for at least 24\u00a0h; this is the cautious figure.',
    unknown: 'Not known while a dive has no plan.',
    source:
      'From the published guidelines of Divers Alert Network (DAN), not from the tissue model.',
  },
};

const fr: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  trips: {
    title: 'Voyages',
    empty: 'Pas encore de voyage',
    emptyText:
      'Un voyage contient une plongée ou toute une semaine de plongées, et reporte la charge de vos tissus de l’une à la suivante.',
    create: 'Créer un voyage',
    new: 'Nouveau voyage',
    edit: 'Modifier le voyage',
    duplicate: 'Dupliquer le voyage',
    refill: 'Réappliquer les profils aux plongées',
    refillText:
      'Remplace les gaz, les blocs, le SAC et les facteurs de gradient des plongées cochées par ceux des profils de leurs plongeurs. Cette action est irréversible.',
    replace: 'Remplacer',
    otherMixes: '{{name}} (ses mélanges changeraient)',
    handOver: 'Envoyer à un autre téléphone',
    delete: 'Supprimer le voyage',
    deleteText:
      'Le voyage et tout son contenu ({{dives}}) seront supprimés. Cette action est irréversible.',
    namePlaceholder: 'Ex.\u00a0: croisière en mer Rouge',
    count_one: '{{count, number}} voyage',
    count_other: '{{count, number}} voyages',
    exportAll: 'Exporter toutes les plongées',
    unknown: 'Voyage introuvable',
    unfinished: 'Une plongée a des modifications non enregistrées.',
  },
  trip: {
    startDate: 'Date de début',
    startTime: 'Première plongée à',
    surfacePressure: 'Pression atm.',
    peakCns: 'SNC max.',
    acclimatised:
      'Les plans supposent que les plongeurs sont acclimatés à cette altitude.',
    arrived:
      'Les plans supposent une arrivée depuis {{elevation}} d’altitude, {{hours}} avant la première plongée.',
    notAcclimatised: 'Arrivée d’une autre altitude',
    setArrival: 'Définir l’arrivée',
    uncounted:
      'Le voyage «\u00a0{{name}}\u00a0» comporte une plongée moins de 48\u00a0h plus tôt. La charge des tissus qui en résulte n’est pas prise en compte.',
    empty: 'Pas encore de plongée',
    emptyText:
      'Ajoutez la première plongée pour voir ses paliers, son runtime et ses gaz.',
    addDive: 'Ajouter une plongée',
    lost: 'Cette plongée est absente du stockage',
    lostText:
      'Les plongées suivantes restent sans plan tant que vous ne l’avez pas restaurée depuis une sauvegarde ou supprimée.',
    repeat: 'Répéter',
    repeatNamed: 'Répéter la journée du {{day}}',
    repeatText:
      'Ajoute des jours à la fin du voyage, avec les mêmes plongées, la même heure de départ et les mêmes intervalles de surface.',
    daysToAdd: 'Jours à ajouter',
    whole: 'Tout le voyage',
    partial: 'Ces chiffres s’arrêtent avant la première plongée sans plan.',
    oxygen: 'Oxygène par jour',
    otuOver: '{{day}}\u00a0: {{otu}} OTU, soit plus de {{limit}} par jour.',
  },
  flying: {
    title: 'Pas d’avion avant',
    single: '{{hours}} après une plongée unique sans palier.',
    repetitive:
      '{{hours}} après des plongées successives ou sur plusieurs jours.',
    stops:
      '{{hours}} après la dernière plongée avec décompression. DAN demande au moins 24\u00a0h, et cette valeur est plus prudente.',
    unknown: 'Délai inconnu tant qu’une plongée n’a pas de plan.',
    source:
      'D’après les recommandations publiées par Divers Alert Network (DAN), et non d’après le modèle des tissus.',
  },
};

const de: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  trips: {
    title: 'Reisen',
    empty: 'Noch keine Reisen',
    emptyText:
      'Eine Reise umfasst einen Tauchgang oder eine ganze Tauchwoche und überträgt deine Gewebesättigung von einem zum nächsten.',
    create: 'Reise anlegen',
    new: 'Neue Reise',
    edit: 'Reise bearbeiten',
    duplicate: 'Reise duplizieren',
    refill: 'Profile in Tauchgänge laden',
    refillText:
      'Ersetzt Gase, Flaschen, AMV und Gradientenfaktoren der angehakten Tauchgänge durch die Werte aus den Profilen ihrer Taucher. Das lässt sich nicht rückgängig machen.',
    replace: 'Ersetzen',
    otherMixes: '{{name}} (Gemische würden sich ändern)',
    handOver: 'An anderes Handy senden',
    delete: 'Reise löschen',
    deleteText:
      'Die Reise wird mit ihrem gesamten Inhalt ({{dives}}) gelöscht. Das lässt sich nicht rückgängig machen.',
    namePlaceholder: 'z. B. Tauchsafari Rotes Meer',
    count_one: '{{count, number}} Reise',
    count_other: '{{count, number}} Reisen',
    exportAll: 'Alle Tauchgänge exportieren',
    unknown: 'Fehlende Reise',
    unfinished: 'Ein Tauchgang hat ungespeicherte Änderungen.',
  },
  trip: {
    startDate: 'Startdatum',
    startTime: 'Erster Abstieg um',
    surfacePressure: 'Luftdruck',
    peakCns: 'Max. CNS',
    acclimatised:
      'Die Pläne setzen voraus, dass die Taucher an diese Höhe akklimatisiert sind.',
    arrived:
      'Die Pläne setzen eine Ankunft aus {{elevation}} Höhe voraus, {{hours}} vor dem ersten Tauchgang.',
    notAcclimatised: 'Aus anderer Höhe angereist',
    setArrival: 'Ankunft festlegen',
    uncounted:
      'Die Reise „{{name}}“ enthält einen Tauchgang weniger als 48\u00a0h zuvor. Seine Gewebesättigung ist nicht eingerechnet.',
    empty: 'Noch keine Tauchgänge',
    emptyText:
      'Füge den ersten Tauchgang hinzu, um Stopps, Laufzeit und Gasbedarf zu sehen.',
    addDive: 'Tauchgang hinzufügen',
    lost: 'Dieser Tauchgang fehlt im Speicher',
    lostText:
      'Spätere Tauchgänge haben keinen Plan, bis du ihn aus einem Backup wiederherstellst oder ihn löschst.',
    repeat: 'Wiederholen',
    repeatNamed: '{{day}} wiederholen',
    repeatText:
      'Hängt Tage mit denselben Tauchgängen, derselben Startzeit und denselben Oberflächenpausen ans Ende der Reise an.',
    daysToAdd: 'Zusätzliche Tage',
    whole: 'Ganze Reise',
    partial: 'Diese Werte enden vor dem ersten Tauchgang ohne Plan.',
    oxygen: 'Sauerstoff pro Tag',
    otuOver: '{{day}}: {{otu}} OTU sind mehr als {{limit}} pro Tag.',
  },
  flying: {
    title: 'Frühester Abflug',
    single: '{{hours}} nach einem einzelnen Nullzeittauchgang.',
    repetitive:
      '{{hours}} nach Wiederholungs\u00adtauchgängen oder mehrtägigem Tauchen.',
    stops:
      '{{hours}} nach dem letzten dekopflichtigen Tauchgang. DAN verlangt mindestens 24\u00a0h; dies ist der vorsichtige Wert.',
    unknown: 'Unbekannt, solange ein Tauchgang keinen Plan hat.',
    source:
      'Nach den veröffentlichten Richtlinien des Divers Alert Network (DAN), nicht nach dem Gewebemodell.',
  },
};

const es: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  trips: {
    title: 'Viajes',
    empty: 'Aún no hay viajes',
    emptyText:
      'Un viaje reúne una inmersión o toda una semana de ellas, y traslada la carga de tus tejidos de cada una a la siguiente.',
    create: 'Crear viaje',
    new: 'Nuevo viaje',
    edit: 'Editar viaje',
    duplicate: 'Duplicar viaje',
    refill: 'Aplicar perfiles a las inmersiones',
    refillText:
      'Sustituye los gases, las botellas, el CAS y los factores de gradiente de las inmersiones marcadas por los de los perfiles de sus buceadores. No se puede deshacer.',
    replace: 'Sustituir',
    otherMixes: '{{name}} (sus mezclas cambiarían)',
    handOver: 'Enviar a otro teléfono',
    delete: 'Eliminar viaje',
    deleteText:
      'Se eliminará el viaje con todo su contenido ({{dives}}). No se puede deshacer.',
    namePlaceholder: 'P. ej., vida a bordo mar Rojo',
    count_one: '{{count, number}} viaje',
    count_other: '{{count, number}} viajes',
    exportAll: 'Exportar todas las inmersiones',
    unknown: 'Viaje no encontrado',
    unfinished: 'Una inmersión tiene cambios sin guardar.',
  },
  trip: {
    startDate: 'Fecha de inicio',
    startTime: 'Hora 1.ª inmersión',
    surfacePressure: 'Presión atm.',
    peakCns: 'SNC máx.',
    acclimatised:
      'Los planes suponen que los buceadores están aclimatados a esta altitud.',
    arrived:
      'Los planes suponen una llegada desde {{elevation}} de altitud, {{hours}} antes de la primera inmersión.',
    notAcclimatised: 'Llegada desde otra altitud',
    setArrival: 'Indicar llegada',
    uncounted:
      'El viaje «{{name}}» tiene una inmersión menos de 48\u00a0h antes. Su carga de tejidos no se tiene en cuenta.',
    empty: 'Aún no hay inmersiones',
    emptyText:
      'Añade la primera inmersión para ver sus paradas, su tiempo acumulado y su gas.',
    addDive: 'Añadir inmersión',
    lost: 'Esta inmersión falta en el almacenamiento',
    lostText:
      'Las inmersiones posteriores no tendrán plan hasta que la restaures desde una copia de seguridad o la elimines.',
    repeat: 'Repetir',
    repeatNamed: 'Repetir la jornada del {{day}}',
    repeatText:
      'Añade días al final del viaje, con las mismas inmersiones, hora de inicio e intervalos de superficie.',
    daysToAdd: 'Días que añadir',
    whole: 'Todo el viaje',
    partial: 'Estas cifras terminan antes de la primera inmersión sin plan.',
    oxygen: 'Oxígeno por día',
    otuOver: '{{day}}: {{otu}} OTU, más de {{limit}} al día.',
  },
  flying: {
    title: 'No volar antes de',
    single: '{{hours}} tras una única inmersión sin paradas.',
    repetitive: '{{hours}} tras inmersiones sucesivas o varios días de buceo.',
    stops:
      '{{hours}} tras la última inmersión con descompresión. DAN pide al menos 24\u00a0h; esta es la cifra prudente.',
    unknown: 'No se sabe mientras haya una inmersión sin plan.',
    source:
      'Según las recomendaciones publicadas por Divers Alert Network (DAN), no según el modelo de tejidos.',
  },
};

const it: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  trips: {
    title: 'Viaggi',
    empty: 'Ancora nessun viaggio',
    emptyText:
      'Un viaggio contiene un’immersione o un’intera settimana di immersioni, e riporta il carico dei tuoi tessuti da ciascuna alla successiva.',
    create: 'Crea viaggio',
    new: 'Nuovo viaggio',
    edit: 'Modifica viaggio',
    duplicate: 'Duplica viaggio',
    refill: 'Riapplica i profili alle immersioni',
    refillText:
      'Sostituisce gas, bombole, SAC e gradient factor delle immersioni selezionate con quelli dei profili dei loro subacquei. L’operazione non si può annullare.',
    replace: 'Sostituisci',
    otherMixes: '{{name}} (le miscele cambierebbero)',
    handOver: 'Invia a un altro telefono',
    delete: 'Elimina viaggio',
    deleteText:
      'Il viaggio sarà eliminato con tutto il suo contenuto ({{dives}}). L’operazione non si può annullare.',
    namePlaceholder: 'Es. crociera in Mar Rosso',
    count_one: '{{count, number}} viaggio',
    count_other: '{{count, number}} viaggi',
    exportAll: 'Esporta tutte le immersioni',
    unknown: 'Viaggio mancante',
    unfinished: 'Un’immersione ha modifiche non salvate.',
  },
  trip: {
    startDate: 'Data di inizio',
    startTime: 'Ora 1ª immersione',
    surfacePressure: 'Pressione atm.',
    peakCns: 'CNS max',
    acclimatised:
      'I piani presuppongono che i subacquei siano acclimatati a questa altitudine.',
    arrived:
      'I piani presuppongono l’arrivo da {{elevation}} di altitudine, con {{hours}} di anticipo sulla prima immersione.',
    notAcclimatised: 'Arrivo da un’altra altitudine',
    setArrival: 'Imposta l’arrivo',
    uncounted:
      'Il viaggio «{{name}}» ha un’immersione meno di 48\u00a0h prima. Il relativo carico dei tessuti non è conteggiato.',
    empty: 'Ancora nessuna immersione',
    emptyText: 'Aggiungi la prima immersione per vederne tappe, runtime e gas.',
    addDive: 'Aggiungi immersione',
    lost: 'Questa immersione manca dalla memoria',
    lostText:
      'Le immersioni successive restano senza piano finché non la ripristini da un backup o la elimini.',
    repeat: 'Ripeti',
    repeatNamed: 'Ripeti la giornata di {{day}}',
    repeatText:
      'Aggiunge giorni alla fine del viaggio, con le stesse immersioni, la stessa ora di inizio e gli stessi intervalli di superficie.',
    daysToAdd: 'Giorni da aggiungere',
    whole: 'Intero viaggio',
    partial:
      'Questi valori si fermano all’inizio della prima immersione senza piano.',
    oxygen: 'Ossigeno per giorno',
    otuOver: '{{day}}: {{otu}} OTU, più di {{limit}} al giorno.',
  },
  flying: {
    title: 'Non volare prima di',
    single: '{{hours}} dopo una singola immersione in curva di sicurezza.',
    repetitive: '{{hours}} dopo immersioni ripetitive o su più giorni.',
    stops:
      '{{hours}} dopo l’ultima immersione con decompressione. DAN chiede almeno 24\u00a0h; questo è il valore prudente.',
    unknown: 'Non determinabile finché un’immersione è senza piano.',
    source:
      'Dalle linee guida pubblicate da Divers Alert Network (DAN), non dal modello dei tessuti.',
  },
};

const ja: WithoutSingulars<typeof en> = {
  fields: {},
  errors: {},
  termList: {},
  trips: {
    title: 'ツアー',
    empty: 'ツアーはまだありません',
    emptyText:
      'ツアーには1本から1週間分のダイブをまとめられ、組織のガス蓄積が次のダイブへ順に引き継がれます。',
    create: 'ツアーを作成',
    new: '新しいツアー',
    edit: 'ツアーを編集',
    duplicate: 'ツアーを複製',
    refill: 'プロフィールを一括再適用',
    refillText:
      '選択したダイブのガス、タンク、SAC、グラディエントファクターを、各ダイバーのプロフィールの値に置き換えます。元に戻すことはできません。',
    replace: '置き換える',
    otherMixes: '{{name}}（ガスの組成が変わります)',
    handOver: '別の端末に送る',
    delete: 'ツアーを削除',
    deleteText:
      'ツアーとその内容（{{dives}}）をすべて削除します。元に戻すことはできません。',
    namePlaceholder: '例：紅海ダイブクルーズ',
    count_other: 'ツアー{{count, number}}件',
    exportAll: '全ダイブをエクスポート',
    unknown: '見つからないツアー',
    unfinished: '変更が保存されていないダイブがあります。',
  },
  trip: {
    startDate: '開始日',
    startTime: '1本目の開始時刻',
    surfacePressure: '水面気圧',
    peakCns: '最大CNS',
    acclimatised:
      'プランは、ダイバーがこの標高に順応していることを前提としています。',
    arrived:
      'プランは、1本目の{{hours}}前に標高{{elevation}}の場所から到着することを前提としています。',
    notAcclimatised: '標高の異なる場所から到着',
    setArrival: '到着を設定',
    uncounted:
      'ツアー「{{name}}」に、間隔が48時間未満の先行ダイブがあります。その組織のガス蓄積は計算に含まれていません。',
    empty: 'ダイブはまだありません',
    emptyText:
      '最初のダイブを追加すると、停止、ランタイム、ガス量が表示されます。',
    addDive: 'ダイブを追加',
    lost: 'このダイブの保存データが見つかりません',
    lostText:
      'このダイブをバックアップから復元するか削除するまで、以降のダイブのプランは作成されません。',
    repeat: '繰り返す',
    repeatNamed: '{{day}}を繰り返す',
    repeatText:
      'ダイブ、開始時刻、水面休息時間が同じ日を、ツアーの最後に追加します。',
    daysToAdd: '追加する日数',
    whole: 'ツアー全体',
    partial: 'これらの数値は、プランのない最初のダイブの手前までのものです。',
    oxygen: '日別の酸素曝露',
    otuOver: '{{day}}：{{otu}} OTUで、1日あたり{{limit}}を超えています。',
  },
  flying: {
    title: '飛行機に乗れる最も早い日時',
    single: '1本のみの無減圧ダイブから{{hours}}後です。',
    repetitive: '反復潜水または複数日の潜水から{{hours}}後です。',
    stops:
      '減圧が必要な最後のダイブから{{hours}}後です。DANの推奨は24時間以上で、これは安全側の値です。',
    unknown: 'プランのないダイブがある間は算出できません。',
    source:
      'Divers Alert Network（DAN）の公表ガイドラインに基づくもので、組織モデルによる計算ではありません。',
  },
};

export const trips = {en, fr, de, es, it, ja};
