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
    handOver: 'Send to another phone',
    delete: 'Delete trip',
    deleteText: 'This deletes the trip with all that it holds ({{dives}}).',
    namePlaceholder: 'Such as Red Sea liveaboard',
    count_one: '{{count, number}} trip',
    count_other: '{{count, number}} trips',
    exportAll: 'Export all dives',
    unknown: 'Missing trip',
    today: 'Today',
    earlier: 'Earlier trips',
    changed: 'Changed “{{name}}”',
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
    setArrival: 'Set arrival',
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
    chart:
      'Dives, tissue loading and CNS through the trip. Loading peaks at {{loading}} and CNS at {{cns}}.',
    chartKey:
      'Solid: tissue loading, from rested (0\u00a0%) to the model’s limit (100\u00a0%). Dashed: CNS. Nights are shaded.',
    arrival: 'At this elevation the divers are',
    isAcclimatised: 'Acclimatised',
    hasArrived: 'Just arrived',
    acclimatisedHint:
      'Right for divers who have been this high for two days or more.',
    invalid:
      'The trip’s elevation is outside the limits. Correct it to get its plans.',
    moved: 'Moved “{{name}}”',
    transfer: 'Move to another day or trip',
    move: 'Move',
    one: 'Trip',
    divedStay: 'A dive that was dived keeps its place.',
    noStopAfter: 'No-stop table after this dive',
    scrubber: 'Scrubber',
    repack: 'Repack the scrubber before this dive',
    addToDay: 'Add a dive to this day',
    repeatDay: 'Repeat this day',
    isOver: 'How did this dive go?',
    duplicated: 'Duplicated “{{name}}”',
    repeated: 'Repeated {{day}}',
    moveNamed: 'Move “{{name}}”',
    movesDived:
      'Dives that were already dived move too, and no longer count on their real day. To dive this trip again, duplicate it instead.',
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
    after: 'After diving',
    divesAgain:
      '“{{name}}” has a dive before then, so see its time to fly too.',
  },
  history: {
    countsTrip: 'Counts the dives of “{{name}}”.',
    markAlternative: 'Alternatives: only one is dived',
    alternative: '“{{name}}” is an alternative, so its dives are not counted.',
    startsTogether:
      '“{{name}}” starts at the same minute, so it is an alternative and is not counted.',
    countBoth: 'Both trips are dived',
    counts_one: 'Counts {{count}} earlier dive of “{{name}}”.',
    counts_other: 'Counts {{count}} earlier dives of “{{name}}”.',
    assumed_one:
      '{{name}}: not listed on {{count}} earlier dive, so taken to have dived it as its lead diver did, on {{gases}}.',
    assumed_other:
      '{{name}}: not listed on {{count}} earlier dives, so taken to have dived them as their lead diver did, on {{gases}}.',
    ownGases_one:
      '{{name}}: {{count}} earlier dive at its lead diver’s depths and times, on {{gases}}.',
    ownGases_other:
      '{{name}}: {{count}} earlier dives at their lead diver’s depths and times, on {{gases}}.',
    satOut_one: '{{name}}: sat out {{count}} earlier dive.',
    satOut_other: '{{name}}: sat out {{count}} earlier dives.',
    useOwnGases: 'On their own gases',
    useSatOut: 'Sat out',
    useAssumed: 'On the lead’s gases',
    lastSite:
      'The last dive was at an elevation of {{elevation}}, but this plan is for a lower site.',
  },
  noStopTable: {
    now: 'Now, after any recent dives',
    trimixOnly: 'The deepest rows are for trimix only.',
  },
  goingUp: {
    title: 'Going up afterwards',
    highest: 'Highest point',
    highestHint: 'Of the drive home, or of the night’s lodging.',
    after: 'After the dives of',
    departure: 'Earliest departure',
    to: 'Going up to {{elevation}}',
    model: 'Tissue model',
    guideline: 'Flying guideline',
    notApplied: 'Only for a climb of {{climb}} or more',
    never: 'No wait is enough',
    neverText:
      'Even rested tissues would pass GF high up there. Go up in stages.',
    notHigher: 'That is no higher than the dive site.',
    about:
      'The model’s time is the earliest from which every tissue of every diver stays within GF high at the highest point.',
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
    handOver: 'Envoyer à un autre téléphone',
    delete: 'Supprimer le voyage',
    deleteText: 'Le voyage sera supprimé avec tout son contenu ({{dives}}).',
    namePlaceholder: 'Ex.\u00a0: croisière en mer Rouge',
    count_one: '{{count, number}} voyage',
    count_other: '{{count, number}} voyages',
    exportAll: 'Exporter toutes les plongées',
    unknown: 'Voyage introuvable',
    today: 'Aujourd’hui',
    earlier: 'Voyages précédents',
    changed: '«\u00a0{{name}}\u00a0» modifié',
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
    setArrival: 'Définir l’arrivée',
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
    chart:
      'Plongées, charge des tissus et SNC au cours du voyage. La charge culmine à {{loading}} et le SNC à {{cns}}.',
    chartKey:
      'Trait plein\u00a0: charge des tissus, de l’état désaturé (0\u00a0%) à la limite du modèle (100\u00a0%). Tirets\u00a0: SNC. Les nuits sont grisées.',
    arrival: 'À cette altitude, les plongeurs sont',
    isAcclimatised: 'Acclimatés',
    hasArrived: 'Arrivés depuis peu',
    acclimatisedHint:
      'Convient à qui se trouve à cette altitude depuis deux jours ou plus.',
    invalid:
      'L’altitude du voyage est hors limites. Corrigez-la pour obtenir ses plans.',
    moved: 'Déplacement de «\u00a0{{name}}\u00a0»',
    transfer: 'Déplacer vers un autre jour ou voyage',
    move: 'Déplacer',
    one: 'Voyage',
    divedStay: 'Une plongée déjà faite garde sa place.',
    noStopAfter: 'Table sans déco après cette plongée',
    scrubber: 'Chaux',
    repack: 'Changez la chaux avant cette plongée',
    addToDay: 'Ajouter une plongée à cette journée',
    repeatDay: 'Répéter cette journée',
    isOver: 'Comment s’est passée cette plongée\u00a0?',
    duplicated: '«\u00a0{{name}}\u00a0» dupliquée',
    repeated: 'Journée répétée\u00a0: {{day}}',
    moveNamed: 'Déplacer «\u00a0{{name}}\u00a0»',
    movesDived:
      'Les plongées déjà faites sont déplacées aussi, et ne comptent plus à leur vraie date. Pour refaire ce voyage, dupliquez-le plutôt.',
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
    after: 'Après la plongée',
    divesAgain:
      '«\u00a0{{name}}\u00a0» comporte une plongée d’ici là\u00a0: voyez aussi son délai avant l’avion.',
  },
  history: {
    countsTrip: 'Compte les plongées de «\u00a0{{name}}\u00a0».',
    markAlternative: 'Alternatives\u00a0: un seul a lieu',
    alternative:
      '«\u00a0{{name}}\u00a0» est une alternative\u00a0: ses plongées ne sont pas comptées.',
    startsTogether:
      '«\u00a0{{name}}\u00a0» commence à la même minute\u00a0: c’est une alternative, qui n’est pas comptée.',
    countBoth: 'Les deux voyages ont lieu',
    counts_one:
      'Compte {{count}} plongée précédente de «\u00a0{{name}}\u00a0».',
    counts_other:
      'Compte {{count}} plongées précédentes de «\u00a0{{name}}\u00a0».',
    assumed_one:
      '{{name}}\u00a0: ne figure pas sur {{count}} plongée précédente, qui lui est comptée comme à son plongeur principal (gaz\u00a0: {{gases}}).',
    assumed_other:
      '{{name}}\u00a0: ne figure pas sur {{count}} plongées précédentes, qui lui sont comptées comme à leur plongeur principal (gaz\u00a0: {{gases}}).',
    ownGases_one:
      '{{name}}\u00a0: {{count}} plongée précédente aux profondeurs et durées du plongeur principal (gaz\u00a0: {{gases}}).',
    ownGases_other:
      '{{name}}\u00a0: {{count}} plongées précédentes aux profondeurs et durées du plongeur principal (gaz\u00a0: {{gases}}).',
    satOut_one:
      '{{name}}\u00a0: n’a pas participé à {{count}} plongée précédente.',
    satOut_other:
      '{{name}}\u00a0: n’a pas participé à {{count}} plongées précédentes.',
    useOwnGases: 'Avec ses propres gaz',
    useSatOut: 'N’a pas plongé',
    useAssumed: 'Avec les gaz du plongeur principal',
    lastSite:
      'La dernière plongée était à {{elevation}} d’altitude, mais ce plan vaut pour un site plus bas.',
  },
  noStopTable: {
    now: 'Maintenant, plongées récentes comprises',
    trimixOnly: 'Les lignes les plus profondes sont réservées au trimix.',
  },
  goingUp: {
    title: 'Monter en altitude ensuite',
    highest: 'Point le plus haut',
    highestHint: 'Du trajet de retour ou de l’hébergement pour la nuit.',
    after: 'Après les plongées du',
    departure: 'Départ au plus tôt',
    to: 'Montée à {{elevation}}',
    model: 'Modèle des tissus',
    guideline: 'Recommandation pour l’avion',
    notApplied: 'Seulement pour une montée de {{climb}} ou plus',
    never: 'Aucune attente ne suffit',
    neverText:
      'Même désaturés, les tissus y dépasseraient le GF haut. Montez par étapes.',
    notHigher: 'Ce n’est pas plus haut que le site de plongée.',
    about:
      'L’heure du modèle est la première à partir de laquelle tous les tissus de chaque plongeur restent sous le GF haut au point le plus haut.',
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
    handOver: 'An anderes Handy senden',
    delete: 'Reise löschen',
    deleteText:
      'Die Reise wird mit ihrem gesamten Inhalt gelöscht ({{dives}}).',
    namePlaceholder: 'z. B. Tauchsafari Rotes Meer',
    count_one: '{{count, number}} Reise',
    count_other: '{{count, number}} Reisen',
    exportAll: 'Alle Tauchgänge exportieren',
    unknown: 'Fehlende Reise',
    today: 'Heute',
    earlier: 'Frühere Reisen',
    changed: '„{{name}}“ geändert',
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
    setArrival: 'Ankunft festlegen',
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
    chart:
      'Tauchgänge, Gewebesättigung und CNS im Verlauf der Reise. Die Sättigung erreicht in der Spitze {{loading}}, der CNS-Wert {{cns}}.',
    chartKey:
      'Durchgezogen: Gewebesättigung, von entsättigt (0\u00a0%) bis zur Modellgrenze (100\u00a0%). Gestrichelt: CNS. Nächte sind schattiert.',
    arrival: 'In dieser Höhe sind die Taucher',
    isAcclimatised: 'Akklimatisiert',
    hasArrived: 'Gerade angereist',
    acclimatisedHint:
      'Passt, wenn sie seit mindestens zwei Tagen in dieser Höhe sind.',
    invalid:
      'Die Höhe der Reise liegt außerhalb der Grenzen. Korrigiere sie, um die Pläne zu erhalten.',
    moved: '„{{name}}“ verschoben',
    transfer: 'Auf anderen Tag oder andere Reise verschieben',
    move: 'Verschieben',
    one: 'Reise',
    divedStay: 'Ein bereits getauchter Tauchgang behält seinen Platz.',
    noStopAfter: 'Nullzeittabelle nach diesem Tauchgang',
    scrubber: 'Atemkalk',
    repack: 'Atemkalk vor diesem Tauchgang wechseln',
    addToDay: 'Tauchgang an diesem Tag hinzufügen',
    repeatDay: 'Diesen Tag wiederholen',
    isOver: 'Wie lief dieser Tauchgang?',
    duplicated: '„{{name}}“ dupliziert',
    repeated: '{{day}} wiederholt',
    moveNamed: '„{{name}}“ verschieben',
    movesDived:
      'Auch schon getauchte Tauchgänge werden verschoben und zählen nicht mehr an ihrem wirklichen Tag. Um die Reise noch einmal zu tauchen, dupliziere sie stattdessen.',
  },
  flying: {
    title: 'Frühester Abflug',
    single: '{{hours}} nach einem einzelnen Nullzeittauchgang.',
    repetitive:
      '{{hours}} nach Wiederholungs­tauchgängen oder mehrtägigem Tauchen.',
    stops:
      '{{hours}} nach dem letzten dekopflichtigen Tauchgang. DAN verlangt mindestens 24\u00a0h; dies ist der vorsichtige Wert.',
    unknown: 'Unbekannt, solange ein Tauchgang keinen Plan hat.',
    source:
      'Nach den veröffentlichten Richtlinien des Divers Alert Network (DAN), nicht nach dem Gewebemodell.',
    after: 'Nach dem Tauchen',
    divesAgain:
      '„{{name}}“ hat vorher noch einen Tauchgang. Beachte auch die Flugzeit dort.',
  },
  history: {
    countsTrip: 'Rechnet die Tauchgänge von „{{name}}“ mit.',
    markAlternative: 'Alternativen: nur eine findet statt',
    alternative: '„{{name}}“ ist eine Alternative und wird nicht mitgerechnet.',
    startsTogether:
      '„{{name}}“ beginnt zur selben Minute, gilt daher als Alternative und wird nicht mitgerechnet.',
    countBoth: 'Beide Reisen finden statt',
    counts_one: 'Rechnet {{count}} früheren Tauchgang von „{{name}}“ mit.',
    counts_other: 'Rechnet {{count}} frühere Tauchgänge von „{{name}}“ mit.',
    assumed_one:
      '{{name}}: bei {{count}} früheren Tauchgang nicht eingetragen. Er wird wie beim Haupttaucher angerechnet, mit {{gases}}.',
    assumed_other:
      '{{name}}: bei {{count}} früheren Tauchgängen nicht eingetragen. Sie werden wie beim Haupttaucher angerechnet, mit {{gases}}.',
    ownGases_one:
      '{{name}}: {{count}} früherer Tauchgang mit den Tiefen und Zeiten des Haupttauchers, mit {{gases}}.',
    ownGases_other:
      '{{name}}: {{count}} frühere Tauchgänge mit den Tiefen und Zeiten des Haupttauchers, mit {{gases}}.',
    satOut_one: '{{name}}: bei {{count}} früheren Tauchgang ausgesetzt.',
    satOut_other: '{{name}}: bei {{count}} früheren Tauchgängen ausgesetzt.',
    useOwnGases: 'Mit eigenen Gasen',
    useSatOut: 'Hat ausgesetzt',
    useAssumed: 'Mit den Gasen des Haupttauchers',
    lastSite:
      'Der letzte Tauchgang war auf {{elevation}} Höhe, dieser Plan gilt aber für einen tiefer gelegenen Ort.',
  },
  noStopTable: {
    now: 'Jetzt, mit allen Vortauchgängen',
    trimixOnly: 'Die tiefsten Zeilen gelten nur für Trimix.',
  },
  goingUp: {
    title: 'Danach in die Höhe',
    highest: 'Höchster Punkt',
    highestHint: 'Auf der Heimfahrt oder bei der Übernachtung.',
    after: 'Nach den Tauchgängen am',
    departure: 'Früheste Abfahrt',
    to: 'Hinauf auf {{elevation}}',
    model: 'Gewebemodell',
    guideline: 'Flugrichtlinie',
    notApplied: 'Erst ab {{climb}} Anstieg',
    never: 'Keine Wartezeit genügt',
    neverText:
      'Selbst entsättigte Gewebe lägen dort über GF High. Steige in Etappen auf.',
    notHigher: 'Das liegt nicht höher als der Tauchplatz.',
    about:
      'Die Zeit des Modells ist die früheste, ab der alle Gewebe aller Taucher am höchsten Punkt innerhalb von GF High bleiben.',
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
    handOver: 'Enviar a otro teléfono',
    delete: 'Eliminar viaje',
    deleteText: 'Se elimina el viaje con todo su contenido ({{dives}}).',
    namePlaceholder: 'P. ej., vida a bordo mar Rojo',
    count_one: '{{count, number}} viaje',
    count_other: '{{count, number}} viajes',
    exportAll: 'Exportar todas las inmersiones',
    unknown: 'Viaje no encontrado',
    today: 'Hoy',
    earlier: 'Viajes anteriores',
    changed: 'Se ha modificado «{{name}}»',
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
    setArrival: 'Indicar llegada',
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
    chart:
      'Inmersiones, carga de tejidos y SNC durante el viaje. La carga alcanza un máximo del {{loading}} y el SNC, del {{cns}}.',
    chartKey:
      'Línea continua: carga de tejidos, desde desaturados (0\u00a0%) hasta el límite del modelo (100\u00a0%). Discontinua: SNC. Las noches están sombreadas.',
    arrival: 'A esta altitud, los buceadores están',
    isAcclimatised: 'Aclimatados',
    hasArrived: 'Recién llegados',
    acclimatisedHint: 'Vale si llevan dos días o más a esta altitud.',
    invalid:
      'La altitud del viaje está fuera de los límites. Corrígela para obtener sus planes.',
    moved: 'Se ha movido «{{name}}»',
    transfer: 'Mover a otro día o viaje',
    move: 'Mover',
    one: 'Viaje',
    divedStay: 'Una inmersión ya realizada conserva su lugar.',
    noStopAfter: 'Tabla sin descompresión tras esta inmersión',
    scrubber: 'Absorbente',
    repack: 'Cambia el absorbente antes de esta inmersión',
    addToDay: 'Añadir una inmersión a este día',
    repeatDay: 'Repetir este día',
    isOver: '¿Cómo fue esta inmersión?',
    duplicated: 'Se ha duplicado «{{name}}»',
    repeated: 'Día repetido: {{day}}',
    moveNamed: 'Mover «{{name}}»',
    movesDived:
      'Las inmersiones ya realizadas también se mueven y dejan de contar en su día real. Para repetir este viaje, duplícalo.',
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
    after: 'Después de bucear',
    divesAgain:
      '«{{name}}» tiene una inmersión antes: mira también su hora para volar.',
  },
  history: {
    countsTrip: 'Cuenta las inmersiones de «{{name}}».',
    markAlternative: 'Alternativas: solo se hace uno',
    alternative:
      '«{{name}}» es una alternativa: sus inmersiones no se cuentan.',
    startsTogether:
      '«{{name}}» empieza en el mismo minuto: es una alternativa y no se cuenta.',
    countBoth: 'Se hacen los dos viajes',
    counts_one: 'Cuenta {{count}} inmersión anterior de «{{name}}».',
    counts_other: 'Cuenta {{count}} inmersiones anteriores de «{{name}}».',
    assumed_one:
      '{{name}}: no figura en {{count}} inmersión anterior; se supone que la hizo como su buceador principal, con {{gases}}.',
    assumed_other:
      '{{name}}: no figura en {{count}} inmersiones anteriores; se supone que las hizo como su buceador principal, con {{gases}}.',
    ownGases_one:
      '{{name}}: {{count}} inmersión anterior con las profundidades y los tiempos del buceador principal, con {{gases}}.',
    ownGases_other:
      '{{name}}: {{count}} inmersiones anteriores con las profundidades y los tiempos del buceador principal, con {{gases}}.',
    satOut_one: '{{name}}: no participó en {{count}} inmersión anterior.',
    satOut_other: '{{name}}: no participó en {{count}} inmersiones anteriores.',
    useOwnGases: 'Con sus propios gases',
    useSatOut: 'No buceó',
    useAssumed: 'Con los gases del buceador principal',
    lastSite:
      'La última inmersión fue a {{elevation}} de altitud, pero este plan es para un lugar más bajo.',
  },
  noStopTable: {
    now: 'Ahora, con el buceo reciente',
    trimixOnly: 'Las filas más profundas son solo para trimix.',
  },
  goingUp: {
    title: 'Subir de altitud después',
    highest: 'Punto más alto',
    highestHint: 'Del trayecto de vuelta o del alojamiento de esa noche.',
    after: 'Tras las inmersiones del',
    departure: 'Salida más temprana',
    to: 'Subida a {{elevation}}',
    model: 'Modelo de tejidos',
    guideline: 'Recomendación para volar',
    notApplied: 'Solo para una subida de {{climb}} o más',
    never: 'Ninguna espera basta',
    neverText:
      'Incluso desaturados, los tejidos superarían allí el GF alto. Sube por etapas.',
    notHigher: 'No está más alto que el lugar de buceo.',
    about:
      'La hora del modelo es la primera desde la que todos los tejidos de cada buceador quedan dentro del GF alto en el punto más alto.',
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
    handOver: 'Invia a un altro telefono',
    delete: 'Elimina viaggio',
    deleteText:
      'Il viaggio viene eliminato con tutto ciò che contiene ({{dives}}).',
    namePlaceholder: 'Es. crociera in Mar Rosso',
    count_one: '{{count, number}} viaggio',
    count_other: '{{count, number}} viaggi',
    exportAll: 'Esporta tutte le immersioni',
    unknown: 'Viaggio mancante',
    today: 'Oggi',
    earlier: 'Viaggi precedenti',
    changed: '«{{name}}» modificato',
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
    setArrival: 'Imposta l’arrivo',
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
    chart:
      'Immersioni, carico dei tessuti e CNS durante il viaggio. Il carico massimo è {{loading}} e il CNS massimo è {{cns}}.',
    chartKey:
      'Linea continua: carico dei tessuti, da desaturati (0\u00a0%) al limite del modello (100\u00a0%). Tratteggiata: CNS. Le notti sono ombreggiate.',
    arrival: 'A questa altitudine i subacquei sono',
    isAcclimatised: 'Acclimatati',
    hasArrived: 'Appena arrivati',
    acclimatisedHint: 'Vale se sono a questa altitudine da almeno due giorni.',
    invalid:
      'L’altitudine del viaggio è fuori dai limiti. Correggila per ottenere i piani.',
    moved: 'Spostamento di «{{name}}»',
    transfer: 'Sposta in un altro giorno o viaggio',
    move: 'Sposta',
    one: 'Viaggio',
    divedStay: 'Un’immersione già svolta mantiene il suo posto.',
    noStopAfter: 'Tabella della curva di sicurezza dopo questa immersione',
    scrubber: 'Calce sodata',
    repack: 'Cambia la calce sodata prima di questa immersione',
    addToDay: 'Aggiungi un’immersione a questo giorno',
    repeatDay: 'Ripeti questo giorno',
    isOver: 'Com’è andata questa immersione?',
    duplicated: '«{{name}}» duplicata',
    repeated: 'Giorno ripetuto: {{day}}',
    moveNamed: 'Sposta «{{name}}»',
    movesDived:
      'Si spostano anche le immersioni già fatte, che non contano più nel loro giorno reale. Per rifare questo viaggio, duplicalo.',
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
    after: 'Dopo le immersioni',
    divesAgain:
      '«{{name}}» ha un’immersione prima di allora: guarda anche la sua ora per volare.',
  },
  history: {
    countsTrip: 'Conta le immersioni di «{{name}}».',
    markAlternative: 'Alternative: se ne fa uno solo',
    alternative:
      '«{{name}}» è un’alternativa: le sue immersioni non vengono contate.',
    startsTogether:
      '«{{name}}» inizia nello stesso minuto: è un’alternativa e non viene contato.',
    countBoth: 'Si fanno entrambi i viaggi',
    counts_one: 'Conta {{count}} immersione precedente di «{{name}}».',
    counts_other: 'Conta {{count}} immersioni precedenti di «{{name}}».',
    assumed_one:
      '{{name}}: non figura in {{count}} immersione precedente; si presume che l’abbia svolta come il subacqueo principale, con {{gases}}.',
    assumed_other:
      '{{name}}: non figura in {{count}} immersioni precedenti; si presume che le abbia svolte come il subacqueo principale, con {{gases}}.',
    ownGases_one:
      '{{name}}: {{count}} immersione precedente con le profondità e i tempi del subacqueo principale, con {{gases}}.',
    ownGases_other:
      '{{name}}: {{count}} immersioni precedenti con le profondità e i tempi del subacqueo principale, con {{gases}}.',
    satOut_one: '{{name}}: ha saltato {{count}} immersione precedente.',
    satOut_other: '{{name}}: ha saltato {{count}} immersioni precedenti.',
    useOwnGases: 'Con le proprie miscele',
    useSatOut: 'Non ha partecipato',
    useAssumed: 'Con le miscele del sub principale',
    lastSite:
      'L’ultima immersione era a {{elevation}} di quota, ma questo piano vale per un sito più in basso.',
  },
  noStopTable: {
    now: 'Ora, con le immersioni recenti',
    trimixOnly: 'Le righe più profonde sono solo per il trimix.',
  },
  goingUp: {
    title: 'Salire di quota dopo',
    highest: 'Punto più alto',
    highestHint: 'Del viaggio di ritorno o dell’alloggio per la notte.',
    after: 'Dopo le immersioni di',
    departure: 'Prima partenza possibile',
    to: 'Salita a {{elevation}}',
    model: 'Modello dei tessuti',
    guideline: 'Linea guida per il volo',
    notApplied: 'Solo per una salita di almeno {{climb}}',
    never: 'Nessuna attesa basta',
    neverText:
      'Anche desaturati, lassù i tessuti supererebbero il GF alto. Sali a tappe.',
    notHigher: 'Non è più in alto del sito di immersione.',
    about:
      'L’ora del modello è la prima da cui tutti i tessuti di ogni subacqueo restano entro il GF alto nel punto più alto.',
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
    handOver: '別の端末に送る',
    delete: 'ツアーを削除',
    deleteText: 'ツアーとその内容（{{dives}}）をすべて削除します。',
    namePlaceholder: '例：紅海ダイブクルーズ',
    count_other: 'ツアー{{count, number}}件',
    exportAll: '全ダイブをエクスポート',
    unknown: '見つからないツアー',
    today: '今日',
    earlier: '過去のツアー',
    changed: '「{{name}}」を変更しました',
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
    setArrival: '到着を設定',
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
    chart:
      'ツアー全体のダイブ、組織のガス蓄積、CNSです。最大値はガス蓄積が{{loading}}、CNSが{{cns}}です。',
    chartKey:
      '実線：組織のガス蓄積。残留なし（0\u00a0%）からモデルの限界（100\u00a0%）まで。破線：CNS。影の部分は夜間です。',
    arrival: 'この標高でのダイバーの状態',
    isAcclimatised: '順応済み',
    hasArrived: '到着直後',
    acclimatisedHint: 'この標高に2日以上滞在している場合に当てはまります。',
    invalid: 'ツアーの標高が範囲外です。修正するとプランが表示されます。',
    moved: '「{{name}}」を移動しました',
    transfer: '別の日やツアーに移動',
    move: '移動',
    one: 'ツアー',
    divedStay: '実施済みのダイブの順番は変更できません。',
    noStopAfter: 'このダイブ後の無減圧限界表',
    scrubber: 'スクラバー',
    repack: 'このダイブの前にスクラバーを詰め替えてください',
    addToDay: 'この日にダイブを追加',
    repeatDay: 'この日を繰り返す',
    isOver: '実際のダイブはどうでしたか？',
    duplicated: '「{{name}}」を複製しました',
    repeated: '{{day}}を繰り返しました',
    moveNamed: '「{{name}}」を移動',
    movesDived:
      '潜水済みのダイブも移動し、実際の日付では計算されなくなります。同じツアーをもう一度計画する場合は、複製してください。',
  },
  flying: {
    title: '飛行機搭乗可能',
    single: '1本のみの無減圧ダイブから{{hours}}後です。',
    repetitive: '反復潜水または複数日の潜水から{{hours}}後です。',
    stops:
      '減圧が必要な最後のダイブから{{hours}}後です。DANの推奨は24時間以上で、これは安全側の値です。',
    unknown: 'プランのないダイブがある間は算出できません。',
    source:
      'Divers Alert Network（DAN）の公表ガイドラインに基づくもので、組織モデルによる計算ではありません。',
    after: 'ダイビングの後',
    divesAgain:
      'それまでに「{{name}}」のダイブがあります。そちらの搭乗可能時刻も確認してください。',
  },
  history: {
    countsTrip: '「{{name}}」のダイブを計算に含めています。',
    markAlternative: '代替案にする（潜るのは一方のみ）',
    alternative: '「{{name}}」は代替案のため、そのダイブは計算に含めません。',
    startsTogether:
      '「{{name}}」は開始時刻が同じため代替案とみなし、計算に含めません。',
    countBoth: '両方のツアーで潜る',
    counts_other: '「{{name}}」の先行ダイブ{{count}}本を計算に含めています。',
    assumed_other:
      '{{name}}：先行ダイブ{{count}}本で未登録のため、メインダイバーと同じ潜水を{{gases}}で行ったとみなします。',
    ownGases_other:
      '{{name}}：先行ダイブ{{count}}本を、メインダイバーと同じ深度と時間で{{gases}}を使って潜っています。',
    satOut_other: '{{name}}：先行ダイブ{{count}}本に不参加です。',
    useOwnGases: '自分のガスで潜った',
    useSatOut: '不参加だった',
    useAssumed: 'メインと同じガスで潜った',
    lastSite:
      '直前のダイブは標高{{elevation}}でしたが、このプランはそれより低い場所のものです。',
  },
  noStopTable: {
    now: '現在（直近のダイブを含む）',
    trimixOnly: '特に深い行はトライミックスのみです。',
  },
  goingUp: {
    title: 'ダイブ後の高所移動',
    highest: '最高地点',
    highestHint: '帰り道、またはその夜の宿泊地の標高です。',
    after: '対象のダイブ日',
    departure: '最も早い出発時刻',
    to: '{{elevation}}への移動',
    model: '組織モデル',
    guideline: '搭乗ガイドライン',
    notApplied: '{{climb}}以上の上昇にのみ適用',
    never: '待機しても足りません',
    neverText:
      '残留ガスがなくても、その標高ではGF Highを超えます。段階的に上がってください。',
    notHigher: 'ダイブサイトより高い標高を入力してください。',
    about:
      'モデルの時刻は、最高地点で全ダイバーのすべての組織がGF High以内に収まる最も早い時刻です。',
  },
};

export const trips = {en, fr, de, es, it, ja};
