import type {WithoutSingulars} from '../languages';

const en = {
  fields: {},
  errors: {},
  termList: {
    sp: {
      term: 'SP',
      text: 'Short for a rebreather’s setpoint, in bar.',
    },
  },
  concerns: {
    otu: 'Over 850 OTU a day',
    range: 'Outside supported range',
    gas: 'Not enough gas',
    minimumGas: 'Under minimum gas',
    ppO2: 'ppO₂ out of limits',
    cns: 'CNS over 100\u00a0%',
  },
  chart: {
    ceiling: 'Ceiling',
    profile:
      'Dive profile to {{depth}}, surfacing after {{time}}. The deepest ceiling is {{ceiling}}.',
    heat: 'Heat map of the 16 compartments through the dive. The highest gradient is {{peak}}.',
    bars: 'Gradient of each compartment, fastest first: {{values}}.',
    trip: 'Dives, tissue loading and CNS through the trip. Loading peaks at {{loading}} and CNS at {{cns}}.',
    tripKey:
      'Solid: tissue loading, from rested (0\u00a0%) to the model’s limit (100\u00a0%). Dashed: CNS. Nights are shaded.',
    toSurface: 'To surface',
    profiles: 'The profiles of these plans, one over another: {{names}}.',
  },
  tissues: {
    title: 'Tissues',
    open: 'Open the profile and tissues',
    earlier: 'A minute earlier',
    later: 'A minute later',
    ppO2: 'ppO₂',
    gfNow: 'GF now',
    gfAllowed: 'GF limit',
    atSurfacing: 'At surfacing',
    hint: 'Drag along the chart to read any moment. Compartment 1 is the fastest and 16 the slowest. In the heat map, blue is under ambient pressure, and brighter orange is further over it.',
  },
  whatIf: {
    title: 'What if',
    longer: '{{time}} longer',
    deeper: '{{depth}} deeper',
    both: 'Longer and deeper',
    lost: '{{gas}} lost',
    holds: 'Gas and ppO₂ hold',
    openSlate: 'Open the slate',
    plan: 'Plan',
    bothHead: 'Both',
    stageLost: '{{gas}} stage lost',
    oneLost: 'One {{gas}} lost',
    bailoutLost: 'Bailout {{gas}} lost',
    lowSetpoint: 'On the low setpoint',
    stretchedTable: 'Longer or deeper',
    bailoutTable: 'Bailout',
    failuresTable: 'If something fails',
  },
  longest: {
    title: 'Longest bottom time',
    about: 'The most that every diver’s gas, minimum gas and CNS allow.',
    aboutLevels:
      'The most at level 1 that every diver’s gas, minimum gas and CNS allow.',
    cap: 'Also cap the run time',
    limitedBy: 'Limited by {{limit}}.',
    none: 'No bottom time fits',
    gas: 'gas',
    minimumGas: 'minimum gas',
    otu: 'the day’s OTU',
    cns: 'CNS',
    runTime: 'the run time',
    range: 'the supported range',
  },
  shortest: {
    title: 'Shortest surface interval',
    about:
      'The interval from which this dive needs no stops, and stays so with any longer one.',
    cap: 'Allow stops, within a run time',
    none: 'No interval is enough',
    noneText:
      'Even fully rested, this dive misses the goal. Make it shorter or shallower.',
  },
  sideBySide: {
    key: 'Minutes at the stop, then run time.',
    setpoint: 'SP\u00a0{{setpoint}}',
  },
};

const fr: typeof en = {
  fields: {},
  errors: {},
  termList: {
    sp: {
      term: 'SP',
      text: 'Abréviation du setpoint d’un recycleur, en bar.',
    },
  },
  concerns: {
    otu: 'Plus de 850 OTU par jour',
    range: 'Hors du domaine pris en charge',
    gas: 'Gaz insuffisant',
    minimumGas: 'Sous le gaz minimum',
    ppO2: 'PpO₂ hors limites',
    cns: 'SNC supérieur à 100\u00a0%',
  },
  chart: {
    ceiling: 'Plafond',
    profile:
      'Profil de plongée jusqu’à {{depth}}, avec sortie après {{time}}. Le plafond le plus profond est à {{ceiling}}.',
    heat: 'Carte de chaleur des 16 compartiments au cours de la plongée. Le gradient le plus élevé est de {{peak}}.',
    bars: 'Gradient de chaque compartiment, du plus rapide au plus lent\u00a0: {{values}}.',
    trip: 'Plongées, charge des tissus et SNC au cours du voyage. La charge culmine à {{loading}} et le SNC à {{cns}}.',
    tripKey:
      'Trait plein\u00a0: charge des tissus, de l’état désaturé (0\u00a0%) à la limite du modèle (100\u00a0%). Tirets\u00a0: SNC. Les nuits sont grisées.',
    toSurface: 'Remontée',
    profiles: 'Les profils de ces plans, superposés\u00a0: {{names}}.',
  },
  tissues: {
    title: 'Tissus',
    open: 'Ouvrir le profil et les tissus',
    earlier: 'Une minute plus tôt',
    later: 'Une minute plus tard',
    ppO2: 'PpO₂',
    gfNow: 'GF actuel',
    gfAllowed: 'GF limite',
    atSurfacing: 'À l’arrivée en surface',
    hint: 'Faites glisser le doigt sur le graphique pour lire chaque instant. Le compartiment 1 est le plus rapide et le 16 le plus lent. Sur la carte de chaleur, le bleu est sous la pression ambiante\u00a0; plus l’orange est vif, plus elle est dépassée.',
  },
  whatIf: {
    title: 'Et si…',
    longer: '{{time}} de plus',
    deeper: '{{depth}} plus profond',
    both: 'Plus long et plus profond',
    lost: '{{gas}} perdu',
    holds: 'Gaz et PpO₂ corrects',
    openSlate: 'Ouvrir l’ardoise',
    plan: 'Plan',
    bothHead: 'Les deux',
    stageLost: 'Relais {{gas}} perdu',
    oneLost: 'Un bloc {{gas}} perdu',
    bailoutLost: 'Bailout {{gas}} perdu',
    lowSetpoint: 'Au setpoint bas',
    stretchedTable: 'Plus long ou plus profond',
    bailoutTable: 'Bailout',
    failuresTable: 'En cas de panne',
  },
  longest: {
    title: 'Temps de fond maximal',
    about:
      'Le maximum que permettent le gaz, le gaz minimum et le SNC de chaque plongeur.',
    aboutLevels:
      'Le maximum au niveau 1 que permettent le gaz, le gaz minimum et le SNC de chaque plongeur.',
    cap: 'Limiter aussi le runtime',
    limitedBy: 'Limité par {{limit}}.',
    none: 'Aucun temps de fond ne convient',
    gas: 'le gaz',
    minimumGas: 'le gaz minimum',
    otu: 'les OTU du jour',
    cns: 'le SNC',
    runTime: 'le runtime',
    range: 'le domaine pris en charge',
  },
  shortest: {
    title: 'Intervalle de surface minimal',
    about:
      'L’intervalle à partir duquel cette plongée est sans palier, et le reste avec tout intervalle plus long.',
    cap: 'Autoriser des paliers, avec un runtime limité',
    none: 'Aucun intervalle ne suffit',
    noneText:
      'Même après une désaturation complète, cette plongée n’atteint pas l’objectif. Réduisez sa durée ou sa profondeur.',
  },
  sideBySide: {
    key: 'Minutes au palier, puis runtime.',
    setpoint: 'SP\u00a0{{setpoint}}',
  },
};

const de: typeof en = {
  fields: {},
  errors: {},
  termList: {
    sp: {
      term: 'SP',
      text: 'Kurz für den Setpoint eines Kreislaufgeräts, in bar.',
    },
  },
  concerns: {
    otu: 'Über 850 OTU am Tag',
    range: 'Außerhalb des unterstützten Bereichs',
    gas: 'Zu wenig Gas',
    minimumGas: 'Unter Mindestgas',
    ppO2: 'ppO₂ außerhalb der Limits',
    cns: 'CNS über 100\u00a0%',
  },
  chart: {
    ceiling: 'Ceiling',
    profile:
      'Tauchprofil bis {{depth}}, Auftauchen nach {{time}}. Das tiefste Ceiling liegt bei {{ceiling}}.',
    heat: 'Heatmap der 16 Kompartimente im Verlauf des Tauchgangs. Der höchste Gradient beträgt {{peak}}.',
    bars: 'Gradient je Kompartiment, das schnellste zuerst: {{values}}.',
    trip: 'Tauchgänge, Gewebesättigung und CNS im Verlauf der Reise. Die Sättigung erreicht in der Spitze {{loading}}, der CNS-Wert {{cns}}.',
    tripKey:
      'Durchgezogen: Gewebesättigung, von entsättigt (0\u00a0%) bis zur Modellgrenze (100\u00a0%). Gestrichelt: CNS. Nächte sind schattiert.',
    toSurface: 'Bis oben',
    profiles: 'Die Profile dieser Pläne, übereinandergelegt: {{names}}.',
  },
  tissues: {
    title: 'Gewebe',
    open: 'Profil und Gewebe öffnen',
    earlier: 'Eine Minute früher',
    later: 'Eine Minute später',
    ppO2: 'ppO₂',
    gfNow: 'GF aktuell',
    gfAllowed: 'GF-Limit',
    atSurfacing: 'Beim Auftauchen',
    hint: 'Ziehe über das Diagramm, um jeden Zeitpunkt abzulesen. Kompartiment 1 ist das schnellste, 16 das langsamste. In der Heatmap liegt Blau unter dem Umgebungsdruck; je heller das Orange, desto weiter darüber.',
  },
  whatIf: {
    title: 'Was wäre, wenn',
    longer: '{{time}} länger',
    deeper: '{{depth}} tiefer',
    both: 'Länger und tiefer',
    lost: '{{gas}} fällt aus',
    holds: 'Gas und ppO₂ im Rahmen',
    openSlate: 'Schreibtafel öffnen',
    plan: 'Plan',
    bothHead: 'Beides',
    stageLost: 'Stage {{gas}} fällt aus',
    oneLost: 'Eine Flasche {{gas}} fällt aus',
    bailoutLost: 'Bailout {{gas}} fällt aus',
    lowSetpoint: 'Auf niedrigem Setpoint',
    stretchedTable: 'Länger oder tiefer',
    bailoutTable: 'Bailout',
    failuresTable: 'Bei einem Ausfall',
  },
  longest: {
    title: 'Längste Grundzeit',
    about:
      'Das Maximum, das Gas, Mindestgas und CNS bei jedem Taucher zulassen.',
    aboutLevels:
      'Das Maximum auf Level 1, das Gas, Mindestgas und CNS bei jedem Taucher zulassen.',
    cap: 'Auch die Laufzeit begrenzen',
    limitedBy: 'Begrenzt durch {{limit}}.',
    none: 'Keine Grundzeit passt',
    gas: 'den Gasvorrat',
    minimumGas: 'das Mindestgas',
    otu: 'die OTU des Tages',
    cns: 'den CNS-Wert',
    runTime: 'die Laufzeit',
    range: 'den unterstützten Bereich',
  },
  shortest: {
    title: 'Kürzeste Oberflächenpause',
    about:
      'Die Pause, ab der dieser Tauchgang ohne Dekostopps auskommt. Das gilt auch für jede längere Pause.',
    cap: 'Stopps zulassen, mit begrenzter Laufzeit',
    none: 'Keine Pause reicht aus',
    noneText:
      'Selbst nach völliger Entsättigung verfehlt dieser Tauchgang das Ziel. Plane ihn kürzer oder flacher.',
  },
  sideBySide: {
    key: 'Minuten am Stopp, dann Laufzeit.',
    setpoint: 'SP\u00a0{{setpoint}}',
  },
};

const es: typeof en = {
  fields: {},
  errors: {},
  termList: {
    sp: {
      term: 'SP',
      text: 'Abreviatura del setpoint de un rebreather, en bar.',
    },
  },
  concerns: {
    otu: 'Más de 850 OTU al día',
    range: 'Fuera del rango admitido',
    gas: 'Gas insuficiente',
    minimumGas: 'Bajo el gas mínimo',
    ppO2: 'ppO₂ fuera de límites',
    cns: 'SNC superior al 100\u00a0%',
  },
  chart: {
    ceiling: 'Techo',
    profile:
      'Perfil de inmersión hasta {{depth}}, con llegada a superficie tras {{time}}. El techo más profundo está a {{ceiling}}.',
    heat: 'Mapa de calor de los 16 compartimentos durante la inmersión. El gradiente más alto es del {{peak}}.',
    bars: 'Gradiente de cada compartimento, del más rápido al más lento: {{values}}.',
    trip: 'Inmersiones, carga de tejidos y SNC durante el viaje. La carga alcanza un máximo del {{loading}} y el SNC, del {{cns}}.',
    tripKey:
      'Línea continua: carga de tejidos, desde desaturados (0\u00a0%) hasta el límite del modelo (100\u00a0%). Discontinua: SNC. Las noches están sombreadas.',
    toSurface: 'A superficie',
    profiles: 'Los perfiles de estos planes, superpuestos: {{names}}.',
  },
  tissues: {
    title: 'Tejidos',
    open: 'Abrir el perfil y los tejidos',
    earlier: 'Un minuto antes',
    later: 'Un minuto después',
    ppO2: 'ppO₂',
    gfNow: 'GF actual',
    gfAllowed: 'GF límite',
    atSurfacing: 'Al emerger',
    hint: 'Arrastra por el gráfico para leer cualquier momento. El compartimento 1 es el más rápido y el 16, el más lento. En el mapa de calor, el azul está por debajo de la presión ambiente; cuanto más vivo el naranja, más por encima.',
  },
  whatIf: {
    title: '¿Y si…?',
    longer: '{{time}} más',
    deeper: '{{depth}} más profunda',
    both: 'Más larga y profunda',
    lost: '{{gas}} perdido',
    holds: 'Gas y ppO₂ correctos',
    openSlate: 'Abrir la pizarra',
    plan: 'Plan',
    bothHead: 'Ambos',
    stageLost: 'Etapa de {{gas}} perdida',
    oneLost: 'Una botella de {{gas}} perdida',
    bailoutLost: 'Bailout {{gas}} perdido',
    lowSetpoint: 'Con el setpoint bajo',
    stretchedTable: 'Más larga o más profunda',
    bailoutTable: 'Bailout',
    failuresTable: 'Si algo falla',
  },
  longest: {
    title: 'Tiempo de fondo máximo',
    about:
      'El máximo que permiten el gas, el gas mínimo y el SNC de cada buceador.',
    aboutLevels:
      'El máximo en el nivel 1 que permiten el gas, el gas mínimo y el SNC de cada buceador.',
    cap: 'Limitar también el tiempo acumulado',
    limitedBy: 'Limitado por {{limit}}.',
    none: 'Ningún tiempo de fondo sirve',
    gas: 'el gas',
    minimumGas: 'el gas mínimo',
    otu: 'las OTU del día',
    cns: 'el SNC',
    runTime: 'el tiempo acumulado',
    range: 'el rango admitido',
  },
  shortest: {
    title: 'Intervalo de superficie mínimo',
    about:
      'El intervalo a partir del cual esta inmersión no necesita paradas, tampoco con ninguno más largo.',
    cap: 'Permitir paradas, con un tiempo acumulado máximo',
    none: 'Ningún intervalo es suficiente',
    noneText:
      'Ni siquiera tras una desaturación completa cumple esta inmersión el objetivo. Hazla más corta o menos profunda.',
  },
  sideBySide: {
    key: 'Minutos en la parada y, después, tiempo acumulado.',
    setpoint: 'SP\u00a0{{setpoint}}',
  },
};

const it: typeof en = {
  fields: {},
  errors: {},
  termList: {
    sp: {
      term: 'SP',
      text: 'Abbreviazione del setpoint di un rebreather, in bar.',
    },
  },
  concerns: {
    otu: 'Oltre 850 OTU al giorno',
    range: 'Fuori dai limiti supportati',
    gas: 'Gas insufficiente',
    minimumGas: 'Sotto il gas minimo',
    ppO2: 'ppO₂ fuori dai limiti',
    cns: 'CNS oltre il 100\u00a0%',
  },
  chart: {
    ceiling: 'Ceiling',
    profile:
      'Profilo dell’immersione fino a {{depth}}, con emersione dopo {{time}}. Il ceiling più profondo è a {{ceiling}}.',
    heat: 'Mappa di calore dei 16 compartimenti durante l’immersione. Il gradiente più alto è {{peak}}.',
    bars: 'Gradiente di ogni compartimento, dal più veloce al più lento: {{values}}.',
    trip: 'Immersioni, carico dei tessuti e CNS durante il viaggio. Il carico massimo è {{loading}} e il CNS massimo è {{cns}}.',
    tripKey:
      'Linea continua: carico dei tessuti, da desaturati (0\u00a0%) al limite del modello (100\u00a0%). Tratteggiata: CNS. Le notti sono ombreggiate.',
    toSurface: 'In superficie',
    profiles: 'I profili di questi piani, sovrapposti: {{names}}.',
  },
  tissues: {
    title: 'Tessuti',
    open: 'Apri il profilo e i tessuti',
    earlier: 'Un minuto prima',
    later: 'Un minuto dopo',
    ppO2: 'ppO₂',
    gfNow: 'GF attuale',
    gfAllowed: 'GF limite',
    atSurfacing: 'All’arrivo in superficie',
    hint: 'Trascina sul grafico per leggere qualsiasi istante. Il compartimento 1 è il più veloce e il 16 il più lento. Nella mappa di calore il blu è sotto la pressione ambiente; più l’arancione è acceso, più la supera.',
  },
  whatIf: {
    title: 'E se…',
    longer: '{{time}} in più',
    deeper: '{{depth}} più profonda',
    both: 'Più lunga e profonda',
    lost: 'Perdita di {{gas}}',
    holds: 'Gas e ppO₂ nei limiti',
    openSlate: 'Apri la lavagnetta',
    plan: 'Piano',
    bothHead: 'Tutti e due',
    stageLost: 'Perdita della stage di {{gas}}',
    oneLost: 'Perdita di una bombola di {{gas}}',
    bailoutLost: 'Perdita del bailout {{gas}}',
    lowSetpoint: 'Al setpoint basso',
    stretchedTable: 'Più lunga o più profonda',
    bailoutTable: 'Bailout',
    failuresTable: 'In caso di guasto',
  },
  longest: {
    title: 'Tempo di fondo massimo',
    about: 'Il massimo consentito da gas, gas minimo e CNS di ogni subacqueo.',
    aboutLevels:
      'Il massimo al livello 1 consentito da gas, gas minimo e CNS di ogni subacqueo.',
    cap: 'Limita anche il runtime',
    limitedBy: 'Fattore limitante: {{limit}}.',
    none: 'Nessun tempo di fondo è adatto',
    gas: 'il gas',
    minimumGas: 'il gas minimo',
    otu: 'le OTU del giorno',
    cns: 'il CNS',
    runTime: 'il runtime',
    range: 'i limiti supportati',
  },
  shortest: {
    title: 'Intervallo di superficie minimo',
    about:
      'L’intervallo a partire dal quale questa immersione non richiede tappe, nemmeno con qualsiasi intervallo più lungo.',
    cap: 'Consenti tappe, entro un runtime',
    none: 'Nessun intervallo è sufficiente',
    noneText:
      'Anche dopo una desaturazione completa, questa immersione non raggiunge l’obiettivo. Rendila più breve o meno profonda.',
  },
  sideBySide: {
    key: 'Minuti alla tappa, poi runtime.',
    setpoint: 'SP\u00a0{{setpoint}}',
  },
};

const ja: WithoutSingulars<typeof en> = {
  fields: {},
  errors: {},
  termList: {
    sp: {
      term: 'SP',
      text: 'リブリーザーのセットポイントの略です。単位はbarです。',
    },
  },
  concerns: {
    otu: '1日850 OTU超',
    range: '対応範囲外',
    gas: 'ガス不足',
    minimumGas: 'ミニマムガス未満',
    ppO2: 'ppO2が許容範囲外',
    cns: 'CNSが100\u00a0%超',
  },
  chart: {
    ceiling: 'シーリング',
    profile:
      '{{depth}}まで潜り、{{time}}後に水面に到達するプロファイルです。最も深いシーリングは{{ceiling}}です。',
    heat: 'ダイブ中の16コンパートメントのヒートマップです。最大のグラディエントは{{peak}}です。',
    bars: '各コンパートメントのグラディエント（速い順）：{{values}}。',
    trip: 'ツアー全体のダイブ、組織のガス蓄積、CNSです。最大値はガス蓄積が{{loading}}、CNSが{{cns}}です。',
    tripKey:
      '実線：組織のガス蓄積。残留なし（0\u00a0%）からモデルの限界（100\u00a0%）まで。破線：CNS。影の部分は夜間です。',
    toSurface: '水面まで',
    profiles: '次のプランのプロファイルを重ねた図です：{{names}}。',
  },
  tissues: {
    title: '組織',
    open: 'プロファイルと組織を開く',
    earlier: '1分前',
    later: '1分後',
    ppO2: 'ppO2',
    gfNow: '現在のGF',
    gfAllowed: 'GF上限',
    atSurfacing: '水面到達時',
    hint: 'グラフをなぞると各時点の値を確認できます。コンパートメントは1が最も速く、16が最も遅い組織です。ヒートマップの青は環境圧未満を示し、オレンジが明るいほど環境圧を大きく上回ります。',
  },
  whatIf: {
    title: 'もしもの場合',
    longer: '{{time}}長い場合',
    deeper: '{{depth}}深い場合',
    both: '長く、深い場合',
    lost: '{{gas}}喪失時',
    holds: 'ガス量とppO2は範囲内',
    openSlate: 'スレートを開く',
    plan: 'プラン',
    bothHead: '両方',
    stageLost: '{{gas}}ステージ喪失時',
    oneLost: '{{gas}}を1本喪失時',
    bailoutLost: 'ベイルアウト{{gas}}喪失時',
    lowSetpoint: '低セットポイントのまま',
    stretchedTable: '長い場合・深い場合',
    bailoutTable: 'ベイルアウト',
    failuresTable: 'トラブル時',
  },
  longest: {
    title: '最長ボトムタイム',
    about: '全員のガス量、ミニマムガス、CNSが許容する最長の時間です。',
    aboutLevels:
      '全員のガス量、ミニマムガス、CNSが許容する、レベル1での最長の時間です。',
    cap: 'ランタイムにも上限を設ける',
    limitedBy: '{{limit}}により制限されます。',
    none: '条件に合うボトムタイムがありません',
    gas: 'ガス量',
    minimumGas: 'ミニマムガス',
    otu: '1日のOTU',
    cns: 'CNS',
    runTime: 'ランタイム',
    range: '対応範囲',
  },
  shortest: {
    title: '最短の水面休息時間',
    about: 'これ以上休息すれば、このダイブで常に減圧停止が不要になる時間です。',
    cap: 'ランタイム上限内で停止を許可',
    none: 'どれだけ休息しても足りません',
    noneText:
      '完全に休息しても、このダイブは条件を満たしません。時間を短くするか、深度を浅くしてください。',
  },
  sideBySide: {
    key: '停止時間（分）、ランタイムの順です。',
    setpoint: 'SP\u00a0{{setpoint}}',
  },
};

export const explore = {en, fr, de, es, it, ja};
