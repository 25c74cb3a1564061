import type {WithoutSingulars} from '../languages';

const en = {
  fields: {},
  errors: {},
  termList: {},
  safety: {
    title: 'Before you plan',
    text: 'Plans are estimates. They do not replace training or a dive computer.',
    more: 'No model rules out decompression sickness. Check each plan against a second source, analyse your gases and dive within your training.',
    action: 'I understand',
  },
  openFailed: {
    title: 'Cannot open your data',
    text: 'Your trips are still on this phone.',
    more: 'The phone’s storage may be full. Free some space, then try again.',
    action: 'Try again',
  },
  crash: {
    title: 'Something went wrong',
    text: 'Your saved trips are safe.',
    more: 'If you were editing a dive, you can go on with it from the trips list.',
    action: 'Back to trips',
  },
  storage: {
    saveFailed: 'Could not save',
    saveFailedText:
      'Nothing was changed. Check that the phone has free space, then try again.',
    cannotRead: 'Could not be read: {{collection}}',
    unreadable:
      'Shotline has started these afresh and kept the damaged file as {{file}}. If you have a backup, open it.',
    newer:
      'A newer version of Shotline saved this data, and it is left as it is. Update the app to use it.',
    collections: {
      quickPlan: 'quick plan',
      trips: 'trips',
      dives: 'dives',
      divers: 'divers',
      gases: 'gas mixes',
      settings: 'settings',
    },
  },
  backup: {
    title: 'Backup and hand-over',
    about:
      'Your data lives only on this phone. Keep a copy as a file, or pass a trip to a buddy’s Shotline.',
    sendTitle: 'Send',
    everything: 'All trips and divers',
    send: 'Share as a file',
    openTitle: 'Receive',
    openText:
      'You see what a file holds before it is added. Nothing here is overwritten.',
    open: 'Open a file',
    holds: 'In this file',
    add: 'Add',
    new: 'will be added',
    present: 'already here',
    copy: 'differs from yours, so added as a copy',
    restored: 'missing dives will be restored',
    nothingNew: 'Everything in this file is already here.',
    otherSettings:
      'The sender plans with ppO₂ limits of {{bottom}} and {{deco}}\u00a0bar and a last stop at {{lastStop}}. Your settings differ, so your plans may too.',
    refused: 'The file was not opened',
    tooLarge: 'The file is over the limit of 20 MB. Send one trip at a time.',
    unreadable: 'It is empty or cannot be read.',
    foreign: 'It is not a Shotline file.',
    damaged: 'It is damaged or incomplete.',
    newer: 'It comes from a newer version of Shotline. Update the app first.',
  },
};

const fr: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  safety: {
    title: 'Avant de planifier',
    text: 'Les plans sont des estimations. Ils ne remplacent ni une formation ni un ordinateur de plongée.',
    more: 'Aucun modèle n’exclut l’accident de décompression. Vérifiez chaque plan avec une seconde source, analysez vos gaz et plongez dans les limites de votre formation.',
    action: 'J’ai compris',
  },
  openFailed: {
    title: 'Impossible d’ouvrir vos données',
    text: 'Vos voyages sont toujours sur ce téléphone.',
    more: 'Le stockage du téléphone est peut-être plein. Libérez de l’espace, puis réessayez.',
    action: 'Réessayer',
  },
  crash: {
    title: 'Un problème est survenu',
    text: 'Vos voyages enregistrés sont intacts.',
    more: 'Si vous étiez en train de modifier une plongée, vous pouvez la reprendre depuis la liste des voyages.',
    action: 'Retour aux voyages',
  },
  storage: {
    saveFailed: 'Enregistrement impossible',
    saveFailedText:
      'Rien n’a été modifié. Vérifiez qu’il reste de l’espace sur le téléphone, puis réessayez.',
    cannotRead: 'Lecture impossible\u00a0: {{collection}}',
    unreadable:
      'Shotline a réinitialisé ces données et conservé le fichier endommagé sous le nom {{file}}. Si vous avez une sauvegarde, ouvrez-la.',
    newer:
      'Ces données, enregistrées par une version plus récente de Shotline, sont laissées telles quelles. Mettez l’application à jour pour les utiliser.',
    collections: {
      quickPlan: 'plan rapide',
      trips: 'voyages',
      dives: 'plongées',
      divers: 'plongeurs',
      gases: 'mélanges',
      settings: 'réglages',
    },
  },
  backup: {
    title: 'Sauvegarde et transfert',
    about:
      'Vos données ne se trouvent que sur ce téléphone. Gardez-en une copie dans un fichier, ou transmettez un voyage à l’application Shotline d’un binôme.',
    sendTitle: 'Envoyer',
    everything: 'Tous les voyages et plongeurs',
    send: 'Partager en fichier',
    openTitle: 'Recevoir',
    openText:
      'Vous voyez le contenu d’un fichier avant son ajout. Rien n’est écrasé ici.',
    open: 'Ouvrir un fichier',
    holds: 'Dans ce fichier',
    add: 'Ajouter',
    new: 'sera ajouté',
    present: 'déjà présent',
    copy: 'diffère du vôtre, donc ajouté comme copie',
    restored: 'les plongées manquantes seront restaurées',
    nothingNew: 'Tout le contenu de ce fichier est déjà présent.',
    otherSettings:
      'L’expéditeur planifie avec des limites de PpO₂ de {{bottom}} et {{deco}}\u00a0bar et un dernier palier à {{lastStop}}. Vos réglages diffèrent\u00a0: vos plans peuvent donc différer aussi.',
    refused: 'Le fichier n’a pas été ouvert',
    tooLarge:
      'Le fichier dépasse la limite de 20 Mo. Envoyez un voyage à la fois.',
    unreadable: 'Il est vide ou illisible.',
    foreign: 'Ce n’est pas un fichier Shotline.',
    damaged: 'Il est endommagé ou incomplet.',
    newer:
      'Il provient d’une version plus récente de Shotline. Mettez d’abord l’application à jour.',
  },
};

const de: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  safety: {
    title: 'Bevor du planst',
    text: 'Pläne sind Schätzungen. Sie ersetzen weder eine Ausbildung noch einen Tauchcomputer.',
    more: 'Kein Modell schließt eine Dekompressions\u00adkrankheit aus. Prüfe jeden Plan anhand einer zweiten Quelle, analysiere deine Gase und tauche in den Grenzen deiner Ausbildung.',
    action: 'Ich habe verstanden',
  },
  openFailed: {
    title: 'Deine Daten lassen sich nicht öffnen',
    text: 'Deine Reisen sind noch auf diesem Handy.',
    more: 'Vielleicht ist der Speicher des Handys voll. Gib Speicherplatz frei und versuche es erneut.',
    action: 'Erneut versuchen',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    text: 'Deine gespeicherten Reisen bleiben erhalten.',
    more: 'Falls du gerade einen Tauchgang bearbeitet hast, kannst du von der Reiseliste aus damit weitermachen.',
    action: 'Zurück zu den Reisen',
  },
  storage: {
    saveFailed: 'Sichern fehlgeschlagen',
    saveFailedText:
      'Es wurde nichts geändert. Prüfe, ob auf dem Handy Speicherplatz frei ist, und versuche es erneut.',
    cannotRead: 'Nicht lesbar: {{collection}}',
    unreadable:
      'Shotline hat diese Daten zurückgesetzt und die beschädigte Datei als {{file}} aufbewahrt. Falls du ein Backup hast, öffne es.',
    newer:
      'Diese Daten stammen von einer neueren Shotline-Version und bleiben unverändert. Aktualisiere die App, um sie zu nutzen.',
    collections: {
      quickPlan: 'Schnellplan',
      trips: 'Reisen',
      dives: 'Tauchgänge',
      divers: 'Taucher',
      gases: 'Gasgemische',
      settings: 'Einstellungen',
    },
  },
  backup: {
    title: 'Backup und Weitergabe',
    about:
      'Deine Daten liegen nur auf diesem Handy. Bewahre eine Kopie als Datei auf oder gib eine Reise an die Shotline-App eines Buddys weiter.',
    sendTitle: 'Senden',
    everything: 'Alle Reisen und Taucher',
    send: 'Als Datei teilen',
    openTitle: 'Empfangen',
    openText:
      'Du siehst den Inhalt einer Datei, bevor er hinzugefügt wird. Hier wird nichts überschrieben.',
    open: 'Datei öffnen',
    holds: 'In dieser Datei',
    add: 'Hinzufügen',
    new: 'wird hinzugefügt',
    present: 'schon vorhanden',
    copy: 'weicht von deiner Version ab, wird daher als Kopie hinzugefügt',
    restored: 'fehlende Tauchgänge werden wiederhergestellt',
    nothingNew: 'Alles aus dieser Datei ist schon vorhanden.',
    otherSettings:
      'Der Absender plant mit ppO₂-Limits von {{bottom}} und {{deco}}\u00a0bar und einem letzten Stopp auf {{lastStop}}. Deine Einstellungen weichen ab, deine Pläne daher möglicherweise auch.',
    refused: 'Die Datei wurde nicht geöffnet',
    tooLarge:
      'Die Datei überschreitet das Limit von 20 MB. Sende die Reisen einzeln.',
    unreadable: 'Sie ist leer oder nicht lesbar.',
    foreign: 'Sie ist keine Shotline-Datei.',
    damaged: 'Sie ist beschädigt oder unvollständig.',
    newer:
      'Sie stammt von einer neueren Shotline-Version. Aktualisiere zuerst die App.',
  },
};

const es: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  safety: {
    title: 'Antes de planificar',
    text: 'Los planes son estimaciones. No sustituyen a la formación ni a un ordenador de buceo.',
    more: 'Ningún modelo descarta la enfermedad descompresiva. Comprueba cada plan con una segunda fuente, analiza tus gases y bucea dentro de los límites de tu formación.',
    action: 'Lo entiendo',
  },
  openFailed: {
    title: 'No se pueden abrir tus datos',
    text: 'Tus viajes siguen en este teléfono.',
    more: 'Puede que el almacenamiento del teléfono esté lleno. Libera espacio y vuelve a intentarlo.',
    action: 'Reintentar',
  },
  crash: {
    title: 'Algo ha salido mal',
    text: 'Tus viajes guardados están a salvo.',
    more: 'Si estabas editando una inmersión, puedes retomarla desde la lista de viajes.',
    action: 'Volver a los viajes',
  },
  storage: {
    saveFailed: 'No se ha podido guardar',
    saveFailedText:
      'No se ha cambiado nada. Comprueba que el teléfono tiene espacio libre y vuelve a intentarlo.',
    cannotRead: 'No se ha podido leer: {{collection}}',
    unreadable:
      'Shotline ha empezado estos datos de cero y ha conservado el archivo dañado como {{file}}. Si tienes una copia de seguridad, ábrela.',
    newer:
      'Estos datos se guardaron con una versión más reciente de Shotline y se dejan como están. Actualiza la app para usarlos.',
    collections: {
      quickPlan: 'plan rápido',
      trips: 'viajes',
      dives: 'inmersiones',
      divers: 'buceadores',
      gases: 'mezclas',
      settings: 'ajustes',
    },
  },
  backup: {
    title: 'Copia de seguridad y envío',
    about:
      'Tus datos solo están en este teléfono. Guarda una copia en un archivo o pasa un viaje al Shotline de un compañero.',
    sendTitle: 'Enviar',
    everything: 'Todos los viajes y buceadores',
    send: 'Compartir como archivo',
    openTitle: 'Recibir',
    openText:
      'Verás lo que contiene un archivo antes de añadirlo. Aquí no se sobrescribe nada.',
    open: 'Abrir un archivo',
    holds: 'En este archivo',
    add: 'Añadir',
    new: 'se añadirá',
    present: 'ya está aquí',
    copy: 'difiere del tuyo, así que se añade como copia',
    restored: 'se restaurarán las inmersiones que faltan',
    nothingNew: 'Todo lo que contiene este archivo ya está aquí.',
    otherSettings:
      'Quien lo envía planifica con límites de ppO₂ de {{bottom}} y {{deco}}\u00a0bar y una última parada a {{lastStop}}. Tus ajustes son distintos, así que tus planes también pueden serlo.',
    refused: 'No se ha abierto el archivo',
    tooLarge:
      'El archivo supera el límite de 20 MB. Envía los viajes de uno en uno.',
    unreadable: 'Está vacío o no se puede leer.',
    foreign: 'No es un archivo de Shotline.',
    damaged: 'Está dañado o incompleto.',
    newer:
      'Procede de una versión más reciente de Shotline. Actualiza primero la app.',
  },
};

const it: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  safety: {
    title: 'Prima di pianificare',
    text: 'I piani sono stime. Non sostituiscono né l’addestramento né un computer subacqueo.',
    more: 'Nessun modello esclude la malattia da decompressione. Verifica ogni piano con una seconda fonte, analizza i tuoi gas e immergiti entro i limiti del tuo addestramento.',
    action: 'Ho capito',
  },
  openFailed: {
    title: 'Impossibile aprire i tuoi dati',
    text: 'I tuoi viaggi sono ancora su questo telefono.',
    more: 'La memoria del telefono potrebbe essere piena. Libera spazio, poi riprova.',
    action: 'Riprova',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    text: 'I viaggi salvati sono al sicuro.',
    more: 'Se stavi modificando un’immersione, puoi riprenderla dall’elenco dei viaggi.',
    action: 'Torna ai viaggi',
  },
  storage: {
    saveFailed: 'Impossibile salvare',
    saveFailedText:
      'Non è stato modificato nulla. Controlla che il telefono abbia spazio libero, poi riprova.',
    cannotRead: 'Impossibile leggere: {{collection}}',
    unreadable:
      'Shotline ha azzerato questi dati e ha conservato il file danneggiato come {{file}}. Se hai un backup, aprilo.',
    newer:
      'Questi dati sono stati salvati da una versione più recente di Shotline e restano come sono. Aggiorna l’app per usarli.',
    collections: {
      quickPlan: 'piano rapido',
      trips: 'viaggi',
      dives: 'immersioni',
      divers: 'subacquei',
      gases: 'miscele',
      settings: 'impostazioni',
    },
  },
  backup: {
    title: 'Backup e trasferimento',
    about:
      'I tuoi dati si trovano solo su questo telefono. Conservane una copia in un file, o passa un viaggio all’app Shotline di un compagno.',
    sendTitle: 'Invia',
    everything: 'Tutti i viaggi e i subacquei',
    send: 'Condividi come file',
    openTitle: 'Ricevi',
    openText:
      'Vedi che cosa contiene un file prima che venga aggiunto. Qui nulla viene sovrascritto.',
    open: 'Apri un file',
    holds: 'In questo file',
    add: 'Aggiungi',
    new: 'sarà aggiunto',
    present: 'già presente',
    copy: 'diverso dal tuo, quindi aggiunto come copia',
    restored: 'le immersioni mancanti saranno ripristinate',
    nothingNew: 'Tutto il contenuto di questo file è già presente.',
    otherSettings:
      'Il mittente pianifica con limiti di ppO₂ di {{bottom}} e {{deco}}\u00a0bar e l’ultima tappa a {{lastStop}}. Le tue impostazioni sono diverse, quindi potrebbero esserlo anche i tuoi piani.',
    refused: 'Il file non è stato aperto',
    tooLarge: 'Il file supera il limite di 20 MB. Invia un viaggio alla volta.',
    unreadable: 'È vuoto o illeggibile.',
    foreign: 'Non è un file di Shotline.',
    damaged: 'È danneggiato o incompleto.',
    newer:
      'Proviene da una versione più recente di Shotline. Prima aggiorna l’app.',
  },
};

const ja: WithoutSingulars<typeof en> = {
  fields: {},
  errors: {},
  termList: {},
  safety: {
    title: '計画を立てる前に',
    text: 'プランは推定値です。トレーニングやダイブコンピューターの代わりにはなりません。',
    more: 'どのモデルでも減圧症の可能性はなくなりません。プランは毎回別の情報源と照合し、ガスを分析し、受けたトレーニングの範囲内で潜ってください。',
    action: '理解しました',
  },
  openFailed: {
    title: 'データを開けません',
    text: 'ツアーはこの端末に残っています。',
    more: '端末の空き容量が不足している可能性があります。容量を空けてから、もう一度お試しください。',
    action: '再試行',
  },
  crash: {
    title: '問題が発生しました',
    text: '保存済みのツアーは無事です。',
    more: '編集中のダイブがあった場合は、ツアー一覧から再開できます。',
    action: 'ツアー一覧に戻る',
  },
  storage: {
    saveFailed: '保存できませんでした',
    saveFailedText:
      '何も変更されていません。端末の空き容量を確認してから、もう一度お試しください。',
    cannotRead: '読み込めませんでした：{{collection}}',
    unreadable:
      'Shotlineはこのデータを初期状態に戻し、破損したファイルを{{file}}として残しました。バックアップがあれば開いてください。',
    newer:
      'このデータは新しいバージョンのShotlineで保存されたもので、そのまま残してあります。使うにはアプリを更新してください。',
    collections: {
      quickPlan: 'クイックプラン',
      trips: 'ツアー',
      dives: 'ダイブ',
      divers: 'ダイバー',
      gases: 'ガス',
      settings: '設定',
    },
  },
  backup: {
    title: 'バックアップと受け渡し',
    about:
      'データはこの端末にのみ保存されています。コピーをファイルとして保管したり、バディのShotlineにツアーを渡したりできます。',
    sendTitle: '送る',
    everything: 'すべてのツアーとダイバー',
    send: 'ファイルで共有',
    openTitle: '受け取る',
    openText:
      '追加する前にファイルの内容を確認できます。この端末のデータは上書きされません。',
    open: 'ファイルを開く',
    holds: 'このファイルの内容',
    add: '追加',
    new: '追加されます',
    present: 'すでにあります',
    copy: '手元の内容と異なるため、コピーとして追加されます',
    restored: '欠けているダイブが復元されます',
    nothingNew: 'このファイルの内容は、すべてこの端末にあります。',
    otherSettings:
      '送信者はppO2上限{{bottom}} barと{{deco}}\u00a0bar、最終停止{{lastStop}}で計画しています。この端末の設定は異なるため、プランも異なる場合があります。',
    refused: 'ファイルを開けませんでした',
    tooLarge:
      'ファイルが上限の20 MBを超えています。ツアーを1件ずつ送ってください。',
    unreadable: '空のファイルか、読み込めないファイルです。',
    foreign: 'Shotlineのファイルではありません。',
    damaged: '破損しているか、不完全なファイルです。',
    newer:
      '新しいバージョンのShotlineで作成されています。先にアプリを更新してください。',
  },
};

export const storage = {en, fr, de, es, it, ja};
