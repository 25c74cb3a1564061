import type {WithoutSingulars} from '../languages';

const en = {
  fields: {},
  errors: {},
  termList: {},
  export: {
    title: 'Export',
    format: 'Format',
    uddf: 'The one for dive software: the whole profile, with every gas and cylinder.',
    csv: 'For spreadsheets: a row for each dive, with one cylinder and no profile. For dive software, choose UDDF.',
    scope: 'What to include',
    dive: 'This dive',
    trip: 'This trip',
    all: 'All trips',
    withEdits: 'As the planner shows it, with unsaved changes.',
    savedOnly: 'As saved, without unsaved changes.',
    about:
      'The lead diver’s plans, marked as planned, in English and metric units.',
    nothing: 'There is no dive with a plan to export.',
    leftOut: 'Left out, with no valid plan',
    action: 'Export file',
    progress: 'Exporting {{done}} of {{total}}…',
    failed: 'Export failed',
    failedText: 'Check that the phone has free space, then try again.',
  },
};

const fr: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  export: {
    title: 'Exporter',
    format: 'Format',
    uddf: 'Le format des logiciels de plongée\u00a0: le profil complet, avec chaque gaz et chaque bloc.',
    csv: 'Pour les tableurs\u00a0: une ligne par plongée, avec un seul bloc et sans profil. Pour un logiciel de plongée, choisissez UDDF.',
    scope: 'Contenu',
    dive: 'La plongée',
    trip: 'Le voyage',
    all: 'Tout',
    withEdits:
      'Telle qu’affichée dans le planificateur, avec les modifications non enregistrées.',
    savedOnly: 'La version enregistrée, sans les modifications en cours.',
    about:
      'Les plans du plongeur principal, marqués comme planifiés, en anglais et en unités métriques.',
    nothing: 'Il n’y a aucune plongée avec un plan à exporter.',
    leftOut: 'Omises, faute de plan valide',
    action: 'Exporter le fichier',
    progress: 'Export\u00a0: {{done}} sur {{total}}…',
    failed: 'Échec de l’export',
    failedText:
      'Vérifiez qu’il reste de l’espace sur le téléphone, puis réessayez.',
  },
};

const de: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  export: {
    title: 'Export',
    format: 'Format',
    uddf: 'Das Format für Tauchsoftware: das ganze Profil mit allen Gasen und Flaschen.',
    csv: 'Für Tabellenprogramme: eine Zeile pro Tauchgang, mit einer Flasche und ohne Profil. Wähle für Tauchsoftware UDDF.',
    scope: 'Umfang',
    dive: 'Tauchgang',
    trip: 'Reise',
    all: 'Alles',
    withEdits: 'Wie im Planer angezeigt, mit ungespeicherten Änderungen.',
    savedOnly: 'Wie gespeichert, ohne ungespeicherte Änderungen.',
    about:
      'Die Pläne des Haupttauchers, als geplant gekennzeichnet, auf Englisch und in metrischen Einheiten.',
    nothing: 'Es gibt keinen Tauchgang mit Plan zum Exportieren.',
    leftOut: 'Ausgelassen, da ohne gültigen Plan',
    action: 'Datei exportieren',
    progress: 'Export: {{done}} von {{total}}…',
    failed: 'Export fehlgeschlagen',
    failedText:
      'Prüfe, ob auf dem Handy Speicherplatz frei ist, und versuche es erneut.',
  },
};

const es: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  export: {
    title: 'Exportar',
    format: 'Formato',
    uddf: 'El indicado para software de buceo: el perfil completo, con todos los gases y botellas.',
    csv: 'Para hojas de cálculo: una fila por inmersión, con una sola botella y sin perfil. Para software de buceo, elige UDDF.',
    scope: 'Qué incluir',
    dive: 'Inmersión',
    trip: 'Viaje',
    all: 'Todo',
    withEdits:
      'Tal como la muestra el planificador, con los cambios sin guardar.',
    savedOnly: 'Tal como se guardó; no incluye los cambios sin guardar.',
    about:
      'Los planes del buceador principal, marcados como planificados, en inglés y en unidades métricas.',
    nothing: 'No hay ninguna inmersión con plan que exportar.',
    leftOut: 'Omitidas por no tener un plan válido',
    action: 'Exportar archivo',
    progress: 'Exportando {{done}} de {{total}}…',
    failed: 'Error al exportar',
    failedText:
      'Comprueba que el teléfono tiene espacio libre y vuelve a intentarlo.',
  },
};

const it: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  export: {
    title: 'Esporta',
    format: 'Formato',
    uddf: 'Quello per i software subacquei: il profilo completo, con tutti i gas e le bombole.',
    csv: 'Per i fogli di calcolo: una riga per immersione, con una sola bombola e senza profilo. Per i software subacquei scegli UDDF.',
    scope: 'Cosa includere',
    dive: 'Immersione',
    trip: 'Viaggio',
    all: 'Tutto',
    withEdits: 'Come appare nel pianificatore, con le modifiche non salvate.',
    savedOnly: 'La versione salvata, senza le modifiche non salvate.',
    about:
      'I piani del subacqueo principale, contrassegnati come pianificati, in inglese e in unità metriche.',
    nothing: 'Non c’è nessuna immersione con un piano da esportare.',
    leftOut: 'Escluse perché senza un piano valido',
    action: 'Esporta file',
    progress: 'Esportazione: {{done}} di {{total}}…',
    failed: 'Esportazione non riuscita',
    failedText: 'Controlla che il telefono abbia spazio libero, poi riprova.',
  },
};

const ja: WithoutSingulars<typeof en> = {
  fields: {},
  errors: {},
  termList: {},
  export: {
    title: 'エクスポート',
    format: '形式',
    uddf: 'ダイビングソフト向けです。プロファイル全体と、すべてのガスとタンクを含みます。',
    csv: '表計算ソフト向けです。1ダイブ1行で、タンクは1本のみ、プロファイルは含みません。ダイビングソフトにはUDDFを選んでください。',
    scope: '対象',
    dive: 'このダイブ',
    trip: 'このツアー',
    all: '全ツアー',
    withEdits: '計画画面の表示どおり、未保存の変更を含みます。',
    savedOnly: '保存済みの内容で、未保存の変更は含みません。',
    about:
      'メインダイバーのプランを、計画であることを明記して、英語とメートル法で出力します。',
    nothing: 'エクスポートできるプランのあるダイブがありません。',
    leftOut: '有効なプランがないため除外',
    action: 'ファイルをエクスポート',
    progress: 'エクスポート中（{{done}}/{{total}}）…',
    failed: 'エクスポートに失敗しました',
    failedText: '端末の空き容量を確認してから、もう一度お試しください。',
  },
};

export const logs = {en, fr, de, es, it, ja};
