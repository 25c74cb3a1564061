import type {WithoutSingulars} from '../languages';

const en = {
  fields: {},
  errors: {},
  termList: {},
  warnings: {
    crossedLine: {
      title: 'GF line crossed',
      text: 'By {{over}}: GF {{gf}} at {{depth}}, where the line allows {{limit}}.',
      surface: 'By {{over}}: surfaced at GF {{gf}}, with GF high {{limit}}.',
    },
    overMValue: {
      title: 'Over the model’s limit',
      text: 'GF {{gf}} is past the model’s own limit of 100. Watch for signs of decompression sickness, and get medical advice before diving again.',
    },
    afterOverMValue: {
      title: 'After a dive over the model’s limit',
      text: 'A dive in the 48\u00a0h before this one reached GF {{gf}}. The model does not hold after that.',
    },
    overlap: {
      title: 'A diver is still under water',
      text: 'Their dive before ends {{time}} after this one starts. Start later.',
    },
    overfill: {
      title: 'Overfilled cylinder: {{gas}}',
      text: '{{start}} is well over its working pressure of {{working}}.',
    },
    pastTurn: {
      title: 'Too long for the turn rule',
      text: 'The bottom phase takes {{used}} of back gas, and the rule allows {{allowed}} for the way out and back.',
    },
    setpointHigh: {
      title: 'Setpoint over the ppO₂ limit',
    },
    diluentRich: {
      title: 'Diluent richer than the setpoint',
      text: 'The diluent alone gives {{ppO2}}\u00a0bar at {{depth}}, so the loop cannot hold {{setpoint}}\u00a0bar there.',
    },
    noBailout: {
      title: 'No bailout gas',
      text: 'Add a cylinder that you can breathe on open circuit if the loop fails.',
    },
    bailoutShort: {
      title: 'Not enough bailout: {{gas}}',
    },
    bailoutUnderReserve: {
      title: '{{gas}} ends under the reserve on bailout',
    },
    bailoutUnbreathable: {
      title: 'No breathable bailout gas at {{depth}}',
      text: '{{gas}} gives a ppO₂ of {{ppO2}}\u00a0bar there. Add a bailout gas for that depth.',
    },
    bailoutOutOfRange: {
      title: 'No bailout plan from {{depth}}',
    },
    bailoutStops: {
      title: 'Stops on bailout',
      text: 'The dive needs no stops on the loop, but a bailout from {{depth}} does.',
    },
    bailoutCns: {
      title: 'High oxygen exposure on bailout',
    },
    scrubber: {
      title: 'Longer than the scrubber lasts',
      text: 'The dive takes {{time}}, and one fill lasts {{limit}}.',
    },
    outOfRange: {
      title: 'Plan outside supported range',
      tooLong:
        'The stops or the ascent would take more than 300\u00a0min. Shorten the dive or add a deco gas.',
      noStopDepth: 'No stop depth fits this dive at these gradient factors.',
      overLine:
        'A tissue would go over the GF line on the way up, as after a switch to far more helium.',
    },
    ppO2High: {
      title: 'Too deep for {{gas}}',
      text: 'ppO₂ is {{ppO2}}\u00a0bar at {{depth}}, over the limit of {{limit}}\u00a0bar.',
    },
    hypoxic: {
      title: '{{gas}} is hypoxic on the way',
      text: 'ppO₂ is only {{ppO2}}\u00a0bar at {{depth}}, where the plan breathes it. Carry a gas with more oxygen for that depth.',
    },
    hypoxicAtSurface: {
      diluent:
        'ppO₂ is only {{ppO2}}\u00a0bar there. Do not flush the loop with it, or breathe it, in shallow water.',
      title: '{{gas}} is hypoxic at the surface',
      danger:
        'ppO₂ is only {{ppO2}}\u00a0bar there. Mark a deco gas as your travel gas.',
      caution:
        'ppO₂ is only {{ppO2}}\u00a0bar there. Descend on the travel gas, as planned.',
    },
    gasShort: {
      title: 'Not enough gas: {{gas}}',
      text: 'Needs {{used}}, and {{available}} is available.',
    },
    underReserve: {
      title: '{{gas}} ends under the reserve',
      text: 'The gauge would read {{end}}, and the reserve is {{reserve}}. At high pressure a cylinder holds less than its volume times its pressure.',
    },
    minimumGas: {
      overFill:
        'A direct ascent from {{depth}} with a buddy who is out of gas needs more than the whole fill.',
      title: 'Too little to share: {{gas}}',
      text: 'A direct ascent from {{depth}} with a buddy who is out of gas needs {{needed}}, and the plan leaves {{planned}} there.',
    },
    cns: {
      title: 'High oxygen exposure',
      text: 'CNS reaches {{cns}}, which is over {{limit}}.',
    },
    otu: {
      title: 'High oxygen dose for the day',
      text: 'The day’s dives add up to {{otu}} OTU, which is over {{limit}}.',
    },
    density: {
      title: '{{gas}} is dense',
      recommended: '{{density}} at {{depth}}, over the recommended {{limit}}.',
      maximum: '{{density}} at {{depth}}, over the maximum of {{limit}}.',
    },
    narcosis: {
      title: '{{gas}} is narcotic',
      text: 'END is {{end}} at {{depth}}, which is over {{limit}}.',
    },
    counterDiffusion: {
      title: 'Nitrogen jumps at the switch to {{gas}}',
      text: 'At {{depth}} nitrogen rises by {{rise}}, more than a fifth of helium’s fall of {{fall}}.',
    },
    unusedGas: {
      title: '{{gas}} is never used',
      notRicher: 'It has no more oxygen than the bottom gas.',
      tooRich: 'Its ppO₂ limit or switch depth allows it at none of the stops.',
      outranked: 'Wherever it is allowed, another gas is a better choice.',
    },
    fastAscent: {
      title: 'Fast ascent',
      text: '{{rate}} is faster than {{limit}}.',
    },
    noDirectAscent: {
      title: 'No direct ascent from an earlier level',
      text: 'Going straight up at the end of the {{depth}} level would need stops.',
    },
    startsOverLine: {
      title: 'Over GF high before the dive',
      text: 'Tissues are at GF {{gf}} on entering the water, over your GF high of {{limit}}. Wait longer at the surface.',
    },
    noBreakGas: {
      title: 'No gas for an oxygen break',
      text: 'The stops stay on oxygen for {{time}} without a break. Carry a leaner gas that is breathable there.',
    },
    zeroInterval: {
      title: 'No surface interval',
      text: 'This dive starts as soon as the one before it ends.',
    },
  },
};

const fr: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  warnings: {
    crossedLine: {
      title: 'Droite des GF dépassée',
      text: 'De {{over}}\u00a0: GF {{gf}} à {{depth}}, où elle autorise {{limit}}.',
      surface:
        'De {{over}}\u00a0: sortie à GF {{gf}}, pour un GF haut de {{limit}}.',
    },
    overMValue: {
      title: 'Limite du modèle dépassée',
      text: 'GF {{gf}} dépasse la limite du modèle, 100. Surveillez tout signe d’accident de décompression et demandez un avis médical avant de replonger.',
    },
    afterOverMValue: {
      title: 'Après un dépassement de la limite du modèle',
      text: 'Une plongée des 48\u00a0h précédentes a atteint GF {{gf}}. Le modèle n’est plus valable ensuite.',
    },
    overlap: {
      title: 'Un plongeur est encore sous l’eau',
      text: 'Sa plongée précédente finit {{time}} après le début de celle-ci. Partez plus tard.',
    },
    overfill: {
      title: 'Bloc surgonflé\u00a0: {{gas}}',
      text: '{{start}} dépasse nettement sa pression de service de {{working}}.',
    },
    pastTurn: {
      title: 'Trop long pour la règle de demi-tour',
      text: 'La phase au fond consomme {{used}} du bloc principal, et la règle autorise {{allowed}} pour l’aller et le retour.',
    },
    setpointHigh: {
      title: 'Setpoint au-delà de la limite de PpO₂',
    },
    diluentRich: {
      title: 'Diluant plus riche que le setpoint',
      text: 'Le diluant seul donne {{ppO2}}\u00a0bar à {{depth}}\u00a0: la boucle ne peut pas y tenir {{setpoint}}\u00a0bar.',
    },
    noBailout: {
      title: 'Aucun gaz de bailout',
      text: 'Ajoutez un bloc respirable en circuit ouvert en cas de panne de la boucle.',
    },
    bailoutShort: {
      title: 'Bailout insuffisant\u00a0: {{gas}}',
    },
    bailoutUnderReserve: {
      title: '{{gas}}\u00a0: finit sous la réserve en bailout',
    },
    bailoutUnbreathable: {
      title: 'Aucun bailout respirable à {{depth}}',
      text: '{{gas}} y donne une PpO₂ de {{ppO2}}\u00a0bar. Ajoutez un gaz de bailout pour cette profondeur.',
    },
    bailoutOutOfRange: {
      title: 'Aucun plan de bailout depuis {{depth}}',
    },
    bailoutStops: {
      title: 'Paliers en bailout',
      text: 'La plongée est sans palier sur la boucle, mais un bailout depuis {{depth}} en exige.',
    },
    bailoutCns: {
      title: 'Forte exposition à l’oxygène en bailout',
    },
    scrubber: {
      title: 'Plus long que l’autonomie de la chaux',
      text: 'La plongée dure {{time}}, et une charge de chaux tient {{limit}}.',
    },
    outOfRange: {
      title: 'Plan hors du domaine pris en charge',
      tooLong:
        'Les paliers ou la remontée dureraient plus de 300\u00a0min. Raccourcissez la plongée ou ajoutez un gaz de déco.',
      noStopDepth:
        'Aucune profondeur de palier ne convient à cette plongée avec ces facteurs de gradient.',
      overLine:
        'Un tissu dépasserait la droite des GF pendant la remontée, comme après le passage à un gaz bien plus riche en hélium.',
    },
    ppO2High: {
      title: '{{gas}}\u00a0: profondeur excessive',
      text: 'La PpO₂ est de {{ppO2}}\u00a0bar à {{depth}}, au-delà de la limite de {{limit}}\u00a0bar.',
    },
    hypoxic: {
      title: '{{gas}}\u00a0: hypoxique en cours de plongée',
      text: 'La PpO₂ n’est que de {{ppO2}}\u00a0bar à {{depth}}, où le plan prévoit de respirer ce gaz. Emportez un gaz plus riche en oxygène pour cette profondeur.',
    },
    hypoxicAtSurface: {
      diluent:
        'La PpO₂ n’y est que de {{ppO2}}\u00a0bar. Près de la surface, ne le respirez pas et ne rincez pas la boucle avec.',
      title: '{{gas}}\u00a0: hypoxique en surface',
      danger:
        'La PpO₂ n’y est que de {{ppO2}}\u00a0bar. Désignez un gaz de déco comme gaz de transit.',
      caution:
        'La PpO₂ n’y est que de {{ppO2}}\u00a0bar. Descendez sur le gaz de transit, comme prévu.',
    },
    gasShort: {
      title: 'Gaz insuffisant\u00a0: {{gas}}',
      text: 'Il faut {{used}}, pour un volume disponible de {{available}}.',
    },
    underReserve: {
      title: '{{gas}}\u00a0: finit sous la réserve',
      text: 'Le manomètre indiquerait {{end}}, pour une réserve de {{reserve}}. À haute pression, un bloc contient moins que son volume multiplié par sa pression.',
    },
    minimumGas: {
      overFill:
        'Une remontée directe depuis {{depth}} avec un binôme en panne de gaz demande plus que tout le contenu du bloc.',
      title: 'Trop peu pour partager\u00a0: {{gas}}',
      text: 'Une remontée directe depuis {{depth}} avec un binôme en panne de gaz demande {{needed}}, et le plan y laisse {{planned}}.',
    },
    cns: {
      title: 'Forte exposition à l’oxygène',
      text: 'Le SNC atteint {{cns}}, soit plus de {{limit}}.',
    },
    otu: {
      title: 'Forte dose d’oxygène sur la journée',
      text: 'Les plongées du jour totalisent {{otu}} OTU, soit plus de {{limit}}.',
    },
    density: {
      title: '{{gas}}\u00a0: densité élevée',
      recommended:
        '{{density}} à {{depth}}, au-delà des {{limit}} recommandés.',
      maximum: '{{density}} à {{depth}}, au-delà du maximum de {{limit}}.',
    },
    narcosis: {
      title: '{{gas}}\u00a0: effet narcotique',
      text: 'À {{depth}}, l’END est de {{end}}, soit plus de {{limit}}.',
    },
    counterDiffusion: {
      title: 'Saut d’azote au passage sur {{gas}}',
      text: 'À {{depth}}, l’azote augmente de {{rise}}, soit plus d’un cinquième de la baisse d’hélium, qui est de {{fall}}.',
    },
    unusedGas: {
      title: '{{gas}}\u00a0: jamais utilisé',
      notRicher: 'Il ne contient pas davantage d’oxygène que le gaz de fond.',
      tooRich:
        'Sa limite de PpO₂ ou sa profondeur de changement ne l’autorise à aucun palier.',
      outranked:
        'Partout où il est autorisé, un autre gaz est un meilleur choix.',
    },
    fastAscent: {
      title: 'Remontée rapide',
      text: 'La vitesse de {{rate}} dépasse {{limit}}.',
    },
    noDirectAscent: {
      title: 'Pas de remontée directe depuis un niveau précédent',
      text: 'Remonter directement à la fin du niveau à {{depth}} exigerait des paliers.',
    },
    startsOverLine: {
      title: 'GF haut dépassé avant la plongée',
      text: 'À la mise à l’eau, les tissus sont à un GF de {{gf}}, au-dessus de votre GF haut de {{limit}}. Attendez plus longtemps en surface.',
    },
    noBreakGas: {
      title: 'Aucun gaz pour une pause d’oxygène',
      text: 'Les paliers restent à l’oxygène pendant {{time}} sans pause. Emportez un gaz moins riche et respirable à cette profondeur.',
    },
    zeroInterval: {
      title: 'Pas d’intervalle de surface',
      text: 'Cette plongée commence dès la fin de la précédente.',
    },
  },
};

const de: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  warnings: {
    crossedLine: {
      title: 'GF-Linie überschritten',
      text: 'Um {{over}}: GF {{gf}} auf {{depth}}, erlaubt sind dort {{limit}}.',
      surface: 'Um {{over}}: aufgetaucht mit GF {{gf}}, bei GF High {{limit}}.',
    },
    overMValue: {
      title: 'Über der Modellgrenze',
      text: 'GF {{gf}} liegt über der Modellgrenze von 100. Achte auf Anzeichen der Dekompressionskrankheit und hol vor dem nächsten Tauchgang ärztlichen Rat ein.',
    },
    afterOverMValue: {
      title: 'Nach einem Tauchgang über der Modellgrenze',
      text: 'Ein Tauchgang in den 48\u00a0h davor erreichte GF {{gf}}. Danach gilt das Modell nicht mehr.',
    },
    overlap: {
      title: 'Ein Taucher ist noch unter Wasser',
      text: 'Sein voriger Tauchgang endet erst {{time}} nach dem Start dieses Tauchgangs. Starte später.',
    },
    overfill: {
      title: 'Überfüllte Flasche: {{gas}}',
      text: '{{start}} liegt deutlich über ihrem Betriebsdruck von {{working}}.',
    },
    pastTurn: {
      title: 'Zu lang für die Umkehrregel',
      text: 'Die Grundphase braucht {{used}} Rückengas; die Regel erlaubt {{allowed}} für Hin- und Rückweg.',
    },
    setpointHigh: {
      title: 'Setpoint über dem ppO₂-Limit',
    },
    diluentRich: {
      title: 'Diluent reicher als der Setpoint',
      text: 'Das Diluent allein ergibt auf {{depth}} schon {{ppO2}}\u00a0bar. Der Kreislauf kann dort {{setpoint}}\u00a0bar nicht halten.',
    },
    noBailout: {
      title: 'Kein Bailout-Gas',
      text: 'Füge eine Flasche hinzu, die du offen atmen kannst, wenn der Kreislauf ausfällt.',
    },
    bailoutShort: {
      title: 'Zu wenig Bailout: {{gas}}',
    },
    bailoutUnderReserve: {
      title: '{{gas}} endet im Bailout unter der Reserve',
    },
    bailoutUnbreathable: {
      title: 'Kein atembares Bailout-Gas auf {{depth}}',
      text: '{{gas}} ergibt dort einen ppO₂ von {{ppO2}}\u00a0bar. Füge ein Bailout-Gas für diese Tiefe hinzu.',
    },
    bailoutOutOfRange: {
      title: 'Kein Bailout-Plan ab {{depth}}',
    },
    bailoutStops: {
      title: 'Stopps im Bailout',
      text: 'Im Kreislauf braucht der Tauchgang keine Stopps, ein Bailout ab {{depth}} aber schon.',
    },
    bailoutCns: {
      title: 'Hohe Sauerstoffbelastung im Bailout',
    },
    scrubber: {
      title: 'Länger als der Atemkalk hält',
      text: 'Der Tauchgang dauert {{time}}, eine Füllung hält {{limit}}.',
    },
    outOfRange: {
      title: 'Plan außerhalb des unterstützten Bereichs',
      tooLong:
        'Die Stopps oder der Aufstieg würden länger als 300\u00a0min dauern. Verkürze den Tauchgang oder füge ein Dekogas hinzu.',
      noStopDepth:
        'Mit diesen Gradientenfaktoren passt keine Stopptiefe zu diesem Tauchgang.',
      overLine:
        'Ein Gewebe würde beim Aufstieg die GF-Linie überschreiten, etwa nach einem Wechsel auf deutlich mehr Helium.',
    },
    ppO2High: {
      title: 'Zu tief für {{gas}}',
      text: 'Der ppO₂ beträgt auf {{depth}} Tiefe {{ppO2}}\u00a0bar und liegt über dem Limit von {{limit}}\u00a0bar.',
    },
    hypoxic: {
      title: '{{gas}} ist unterwegs hypoxisch',
      text: 'Auf {{depth}}, wo es laut Plan geatmet wird, beträgt der ppO₂ nur {{ppO2}}\u00a0bar. Nimm für diese Tiefe ein sauerstoffreicheres Gas mit.',
    },
    hypoxicAtSurface: {
      diluent:
        'Der ppO₂ beträgt dort nur {{ppO2}}\u00a0bar. Atme es im Flachen nicht und spüle den Kreislauf dort nicht damit.',
      title: '{{gas}} ist an der Oberfläche hypoxisch',
      danger:
        'Der ppO₂ beträgt dort nur {{ppO2}}\u00a0bar. Markiere ein Dekogas als dein Reisegas.',
      caution:
        'Der ppO₂ beträgt dort nur {{ppO2}}\u00a0bar. Tauche wie geplant mit dem Reisegas ab.',
    },
    gasShort: {
      title: 'Zu wenig Gas: {{gas}}',
      text: 'Nötig sind {{used}}, verfügbar sind {{available}}.',
    },
    underReserve: {
      title: '{{gas}} endet unter der Reserve',
      text: 'Das Finimeter würde {{end}} anzeigen, die Reserve beträgt {{reserve}}. Bei hohem Druck enthält eine Flasche weniger als Volumen mal Druck.',
    },
    minimumGas: {
      overFill:
        'Ein direkter Aufstieg ab {{depth}} mit einem Buddy ohne Gas braucht mehr als die ganze Füllung.',
      title: 'Zu wenig für zwei: {{gas}}',
      text: 'Ein direkter Aufstieg ab {{depth}} mit einem Buddy ohne Gas braucht {{needed}}; laut Plan bleiben dort {{planned}}.',
    },
    cns: {
      title: 'Hohe Sauerstoffbelastung',
      text: 'Der CNS-Wert erreicht {{cns}} und liegt damit über {{limit}}.',
    },
    otu: {
      title: 'Hohe Sauerstoffdosis für den Tag',
      text: 'Die Tauchgänge des Tages ergeben {{otu}} OTU und damit mehr als {{limit}}.',
    },
    density: {
      title: 'Hohe Gasdichte: {{gas}}',
      recommended:
        '{{density}} auf {{depth}}, mehr als die empfohlenen {{limit}}.',
      maximum: '{{density}} auf {{depth}}, mehr als das Maximum von {{limit}}.',
    },
    narcosis: {
      title: '{{gas}} wirkt narkotisch',
      text: 'Auf {{depth}} beträgt die END {{end}} und liegt damit über {{limit}}.',
    },
    counterDiffusion: {
      title: 'Stickstoffsprung beim Wechsel auf {{gas}}',
      text: 'Auf {{depth}} steigt der Stickstoffanteil um {{rise}}. Das ist mehr als ein Fünftel des Heliumrückgangs von {{fall}}.',
    },
    unusedGas: {
      title: '{{gas}} wird nie verwendet',
      notRicher: 'Es enthält nicht mehr Sauerstoff als das Grundgas.',
      tooRich:
        'Sein ppO₂-Limit oder seine Wechseltiefe lässt es bei keinem Stopp zu.',
      outranked:
        'Überall, wo es zulässig ist, ist ein anderes Gas die bessere Wahl.',
    },
    fastAscent: {
      title: 'Schneller Aufstieg',
      text: '{{rate}} ist schneller als {{limit}}.',
    },
    noDirectAscent: {
      title: 'Kein direkter Aufstieg von einem früheren Level',
      text: 'Ein direkter Aufstieg am Ende des Levels auf {{depth}} würde Dekostopps erfordern.',
    },
    startsOverLine: {
      title: 'Schon vor dem Tauchgang über GF High',
      text: 'Beim Abtauchen liegen die Gewebe bei GF {{gf}} und damit über deinem GF High von {{limit}}. Warte länger an der Oberfläche.',
    },
    noBreakGas: {
      title: 'Kein Gas für eine Sauerstoffpause',
      text: 'Die Stopps bleiben {{time}} ohne Pause auf Sauerstoff. Nimm ein sauerstoffärmeres Gas mit, das dort atembar ist.',
    },
    zeroInterval: {
      title: 'Keine Oberflächenpause',
      text: 'Dieser Tauchgang beginnt, sobald der vorherige endet.',
    },
  },
};

const es: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  warnings: {
    crossedLine: {
      title: 'Línea de GF superada',
      text: 'En {{over}}: GF {{gf}} a {{depth}}, donde la línea permite {{limit}}.',
      surface:
        'En {{over}}: salida con GF {{gf}}, para un GF alto de {{limit}}.',
    },
    overMValue: {
      title: 'Límite del modelo superado',
      text: 'GF {{gf}} supera el límite del modelo, 100. Vigila los síntomas de enfermedad descompresiva y consulta a un médico antes de volver a bucear.',
    },
    afterOverMValue: {
      title: 'Tras superar el límite del modelo',
      text: 'Una inmersión de las 48\u00a0h anteriores llegó a GF {{gf}}. Después de eso el modelo ya no es válido.',
    },
    overlap: {
      title: 'Un buceador sigue bajo el agua',
      text: 'Su inmersión anterior termina {{time}} después de que empiece esta. Empieza más tarde.',
    },
    overfill: {
      title: 'Botella sobrecargada: {{gas}}',
      text: '{{start}} supera con creces su presión de trabajo de {{working}}.',
    },
    pastTurn: {
      title: 'Demasiado larga para la regla de retorno',
      text: 'La fase de fondo gasta {{used}} de la botella principal, y la regla permite {{allowed}} para la ida y la vuelta.',
    },
    setpointHigh: {
      title: 'Setpoint por encima del límite de ppO₂',
    },
    diluentRich: {
      title: 'Diluyente más rico que el setpoint',
      text: 'El diluyente por sí solo da {{ppO2}}\u00a0bar a {{depth}}, así que el circuito no puede mantener {{setpoint}}\u00a0bar allí.',
    },
    noBailout: {
      title: 'Sin gas de bailout',
      text: 'Añade una botella que puedas respirar en circuito abierto si falla el rebreather.',
    },
    bailoutShort: {
      title: 'Bailout insuficiente: {{gas}}',
    },
    bailoutUnderReserve: {
      title: '{{gas}} acaba por debajo de la reserva en bailout',
    },
    bailoutUnbreathable: {
      title: 'Sin bailout respirable a {{depth}}',
      text: '{{gas}} da allí una ppO₂ de {{ppO2}}\u00a0bar. Añade un gas de bailout para esa profundidad.',
    },
    bailoutOutOfRange: {
      title: 'Sin plan de bailout desde {{depth}}',
    },
    bailoutStops: {
      title: 'Paradas en bailout',
      text: 'La inmersión no necesita paradas en circuito cerrado, pero un bailout desde {{depth}} sí.',
    },
    bailoutCns: {
      title: 'Alta exposición al oxígeno en bailout',
    },
    scrubber: {
      title: 'Más larga de lo que dura el absorbente',
      text: 'La inmersión dura {{time}}, y una carga dura {{limit}}.',
    },
    outOfRange: {
      title: 'Plan fuera del rango admitido',
      tooLong:
        'Las paradas o el ascenso durarían más de 300\u00a0min. Acorta la inmersión o añade un gas de deco.',
      noStopDepth:
        'Ninguna profundidad de parada sirve para esta inmersión con estos factores de gradiente.',
      overLine:
        'Un tejido superaría la línea de GF durante el ascenso, como ocurre tras cambiar a un gas con mucho más helio.',
    },
    ppO2High: {
      title: 'Demasiado profundo para {{gas}}',
      text: 'La ppO₂ es de {{ppO2}}\u00a0bar a {{depth}} y supera el límite de {{limit}}\u00a0bar.',
    },
    hypoxic: {
      title: '{{gas}}: hipóxico durante la inmersión',
      text: 'La ppO₂ es de solo {{ppO2}}\u00a0bar a {{depth}}, donde el plan prevé respirarlo. Lleva un gas más rico en oxígeno para esa profundidad.',
    },
    hypoxicAtSurface: {
      diluent:
        'La ppO₂ allí es de solo {{ppO2}}\u00a0bar. A poca profundidad, no lo respires ni laves el circuito con él.',
      title: '{{gas}}: hipóxico en superficie',
      danger:
        'Allí la ppO₂ es de solo {{ppO2}}\u00a0bar. Marca un gas de deco como tu gas de viaje.',
      caution:
        'Allí la ppO₂ es de solo {{ppO2}}\u00a0bar. Desciende con el gas de viaje, según el plan.',
    },
    gasShort: {
      title: 'Gas insuficiente: {{gas}}',
      text: 'Hacen falta {{used}} y hay {{available}} disponibles.',
    },
    underReserve: {
      title: '{{gas}}: termina por debajo de la reserva',
      text: 'El manómetro marcaría {{end}}, y la reserva es de {{reserve}}. A alta presión, una botella contiene menos que su volumen multiplicado por su presión.',
    },
    minimumGas: {
      overFill:
        'Un ascenso directo desde {{depth}} con un compañero sin gas necesita más que la carga completa.',
      title: 'Insuficiente para compartir: {{gas}}',
      text: 'Un ascenso directo desde {{depth}} con un compañero sin gas necesita {{needed}}, y el plan deja {{planned}} allí.',
    },
    cns: {
      title: 'Alta exposición al oxígeno',
      text: 'El SNC llega al {{cns}} y supera el {{limit}}.',
    },
    otu: {
      title: 'Dosis diaria de oxígeno alta',
      text: 'Las inmersiones del día suman {{otu}} OTU, más de {{limit}}.',
    },
    density: {
      title: '{{gas}}: densidad alta',
      recommended:
        '{{density}} a {{depth}}, más que los {{limit}} recomendados.',
      maximum: '{{density}} a {{depth}}, más que el máximo de {{limit}}.',
    },
    narcosis: {
      title: '{{gas}}: efecto narcótico',
      text: 'A {{depth}}, la END es de {{end}} y supera los {{limit}}.',
    },
    counterDiffusion: {
      title: 'Salto de nitrógeno al cambiar a {{gas}}',
      text: 'A {{depth}} el nitrógeno sube un {{rise}}, más de un quinto de la caída del helio, que es del {{fall}}.',
    },
    unusedGas: {
      title: '{{gas}}: no se usa nunca',
      notRicher: 'No tiene más oxígeno que el gas de fondo.',
      tooRich:
        'Su límite de ppO₂ o su profundidad de cambio no lo permite en ninguna parada.',
      outranked: 'Allí donde está permitido, siempre hay otro gas mejor.',
    },
    fastAscent: {
      title: 'Ascenso rápido',
      text: '{{rate}} es más rápido que {{limit}}.',
    },
    noDirectAscent: {
      title: 'Sin ascenso directo desde un nivel anterior',
      text: 'Subir directamente al final del nivel de {{depth}} exigiría paradas.',
    },
    startsOverLine: {
      title: 'GF alto superado antes de la inmersión',
      text: 'Al entrar en el agua, los tejidos están a un GF de {{gf}}, por encima de tu GF alto de {{limit}}. Espera más en superficie.',
    },
    noBreakGas: {
      title: 'Sin gas para una pausa del oxígeno',
      text: 'Las paradas siguen con oxígeno durante {{time}} sin pausa. Lleva un gas menos rico que sea respirable a esa profundidad.',
    },
    zeroInterval: {
      title: 'Sin intervalo de superficie',
      text: 'Esta inmersión empieza en cuanto termina la anterior.',
    },
  },
};

const it: typeof en = {
  fields: {},
  errors: {},
  termList: {},
  warnings: {
    crossedLine: {
      title: 'Linea dei GF superata',
      text: 'Di {{over}}: GF {{gf}} a {{depth}}, dove la linea consente {{limit}}.',
      surface: 'Di {{over}}: emersione a GF {{gf}}, con GF alto {{limit}}.',
    },
    overMValue: {
      title: 'Oltre il limite del modello',
      text: 'GF {{gf}} supera il limite del modello, 100. Fai attenzione ai sintomi di malattia da decompressione e senti un medico prima di immergerti di nuovo.',
    },
    afterOverMValue: {
      title: 'Dopo un’immersione oltre il limite del modello',
      text: 'Un’immersione nelle 48\u00a0h precedenti ha raggiunto GF {{gf}}. Dopo, il modello non è più valido.',
    },
    overlap: {
      title: 'Un subacqueo è ancora sott’acqua',
      text: 'La sua immersione precedente finisce {{time}} dopo l’inizio di questa. Parti più tardi.',
    },
    overfill: {
      title: 'Bombola sovraccarica: {{gas}}',
      text: '{{start}} supera di molto la sua pressione di esercizio di {{working}}.',
    },
    pastTurn: {
      title: 'Troppo lunga per la regola di ritorno',
      text: 'La fase di fondo consuma {{used}} dalla bombola principale, e la regola consente {{allowed}} per andata e ritorno.',
    },
    setpointHigh: {
      title: 'Setpoint oltre il limite di ppO₂',
    },
    diluentRich: {
      title: 'Diluente più ricco del setpoint',
      text: 'Il solo diluente dà {{ppO2}}\u00a0bar a {{depth}}, quindi lì il circuito non può mantenere {{setpoint}}\u00a0bar.',
    },
    noBailout: {
      title: 'Nessun gas di bailout',
      text: 'Aggiungi una bombola da respirare in circuito aperto se il rebreather si guasta.',
    },
    bailoutShort: {
      title: 'Bailout insufficiente: {{gas}}',
    },
    bailoutUnderReserve: {
      title: '{{gas}} finisce sotto la riserva in bailout',
    },
    bailoutUnbreathable: {
      title: 'Nessun bailout respirabile a {{depth}}',
      text: 'Lì {{gas}} dà una ppO₂ di {{ppO2}}\u00a0bar. Aggiungi un gas di bailout per quella profondità.',
    },
    bailoutOutOfRange: {
      title: 'Nessun piano di bailout da {{depth}}',
    },
    bailoutStops: {
      title: 'Tappe in bailout',
      text: 'In circuito chiuso l’immersione non richiede tappe, ma un bailout da {{depth}} sì.',
    },
    bailoutCns: {
      title: 'Alta esposizione all’ossigeno in bailout',
    },
    scrubber: {
      title: 'Più lunga della durata della calce',
      text: 'L’immersione dura {{time}}, e una carica dura {{limit}}.',
    },
    outOfRange: {
      title: 'Piano fuori dai limiti supportati',
      tooLong:
        'Le tappe o la risalita durerebbero più di 300\u00a0min. Accorcia l’immersione o aggiungi una miscela deco.',
      noStopDepth:
        'Nessuna profondità di tappa è adatta a questa immersione con questi gradient factor.',
      overLine:
        'Un tessuto supererebbe la linea dei GF in risalita, come dopo il passaggio a un gas con molto più elio.',
    },
    ppO2High: {
      title: 'Profondità eccessiva per {{gas}}',
      text: 'La ppO₂ è di {{ppO2}}\u00a0bar a {{depth}}, oltre il limite di {{limit}}\u00a0bar.',
    },
    hypoxic: {
      title: '{{gas}}: miscela ipossica lungo il percorso',
      text: 'La ppO₂ è di soli {{ppO2}}\u00a0bar a {{depth}}, dove il piano prevede di respirarla. Porta un gas più ricco di ossigeno per quella profondità.',
    },
    hypoxicAtSurface: {
      diluent:
        'Lì la ppO₂ è di soli {{ppO2}}\u00a0bar. A bassa profondità non respirarlo e non usarlo per lavare il circuito.',
      title: '{{gas}}: miscela ipossica in superficie',
      danger:
        'Lì la ppO₂ è di soli {{ppO2}}\u00a0bar. Indica una miscela deco come gas di viaggio.',
      caution:
        'Lì la ppO₂ è di soli {{ppO2}}\u00a0bar. Scendi con il gas di viaggio, come da piano.',
    },
    gasShort: {
      title: 'Gas insufficiente: {{gas}}',
      text: 'Servono {{used}} e sono disponibili {{available}}.',
    },
    underReserve: {
      title: '{{gas}}: termina sotto la riserva',
      text: 'Il manometro segnerebbe {{end}}, e la riserva è di {{reserve}}. Ad alta pressione una bombola contiene meno del suo volume moltiplicato per la pressione.',
    },
    minimumGas: {
      overFill:
        'Una risalita diretta da {{depth}} con un compagno senza gas richiede più dell’intera carica.',
      title: 'Troppo poco da condividere: {{gas}}',
      text: 'Una risalita diretta da {{depth}} con un compagno senza gas richiede {{needed}}, e il piano ne lascia {{planned}}.',
    },
    cns: {
      title: 'Elevata esposizione all’ossigeno',
      text: 'Il CNS arriva a {{cns}}, cioè oltre {{limit}}.',
    },
    otu: {
      title: 'Dose giornaliera di ossigeno elevata',
      text: 'Le immersioni del giorno sommano {{otu}} OTU, cioè oltre {{limit}}.',
    },
    density: {
      title: '{{gas}}: densità elevata',
      recommended: '{{density}} a {{depth}}, oltre i {{limit}} raccomandati.',
      maximum: '{{density}} a {{depth}}, oltre il massimo di {{limit}}.',
    },
    narcosis: {
      title: '{{gas}}: effetto narcotico',
      text: 'A {{depth}} l’END è di {{end}}, cioè oltre {{limit}}.',
    },
    counterDiffusion: {
      title: 'Salto di azoto al passaggio a {{gas}}',
      text: 'A {{depth}} l’aumento dell’azoto è pari a {{rise}}, più di un quinto del calo dell’elio, pari a {{fall}}.',
    },
    unusedGas: {
      title: '{{gas}}: miscela mai usata',
      notRicher: 'Il suo ossigeno non supera quello della miscela di fondo.',
      tooRich:
        'Il suo limite di ppO₂ o la sua profondità di cambio non la consente in nessuna tappa.',
      outranked: 'Ovunque sia consentita, un altro gas è una scelta migliore.',
    },
    fastAscent: {
      title: 'Risalita veloce',
      text: 'La velocità di {{rate}} supera {{limit}}.',
    },
    noDirectAscent: {
      title: 'Nessuna risalita diretta da un livello precedente',
      text: 'Risalire direttamente alla fine del livello a {{depth}} richiederebbe delle tappe.',
    },
    startsOverLine: {
      title: 'GF alto superato prima dell’immersione',
      text: 'All’ingresso in acqua i tessuti sono a un GF di {{gf}}, oltre il tuo GF alto di {{limit}}. Attendi più a lungo in superficie.',
    },
    noBreakGas: {
      title: 'Nessun gas per una pausa dall’ossigeno',
      text: 'Le tappe restano in ossigeno per {{time}} senza pausa. Porta un gas meno ricco che sia respirabile a quella profondità.',
    },
    zeroInterval: {
      title: 'Nessun intervallo di superficie',
      text: 'Questa immersione inizia appena finisce la precedente.',
    },
  },
};

const ja: WithoutSingulars<typeof en> = {
  fields: {},
  errors: {},
  termList: {},
  warnings: {
    crossedLine: {
      title: 'GFライン超過',
      text: '{{over}}の超過です。{{depth}}でGF {{gf}}（上限は{{limit}}）でした。',
      surface:
        '{{over}}の超過です。浮上時のGFは{{gf}}（GFハイは{{limit}}）でした。',
    },
    overMValue: {
      title: 'モデルの限界を超過',
      text: 'GF {{gf}}はモデルの限界100を超えています。減圧症の兆候に注意し、次に潜る前に医師に相談してください。',
    },
    afterOverMValue: {
      title: 'モデルの限界を超えたダイブの後です',
      text: '直前48時間のダイブがGF {{gf}}に達しました。その後はモデルが当てはまりません。',
    },
    overlap: {
      title: 'まだ潜水中のダイバーがいます',
      text: '前のダイブは、このダイブの開始から{{time}}後に終わります。開始を遅らせてください。',
    },
    overfill: {
      title: 'タンクの過充填：{{gas}}',
      text: '{{start}}は常用圧力の{{working}}を大きく超えています。',
    },
    pastTurn: {
      title: '引き返しルールに対して長すぎます',
      text: 'ボトムでメインタンクのガスを{{used}}使いますが、ルールで往復に使えるのは{{allowed}}です。',
    },
    setpointHigh: {
      title: 'セットポイントがppO2上限を超えています',
    },
    diluentRich: {
      title: 'ディルエントがセットポイントより高酸素です',
      text: '{{depth}}ではディルエントだけで{{ppO2}}\u00a0barになるため、{{setpoint}}\u00a0barを保てません。',
    },
    noBailout: {
      title: 'ベイルアウトガスがありません',
      text: 'ループが故障したときにオープンサーキットで呼吸できるタンクを追加してください。',
    },
    bailoutShort: {
      title: 'ベイルアウト不足：{{gas}}',
    },
    bailoutUnderReserve: {
      title: 'ベイルアウト時に{{gas}}が予備圧を下回ります',
    },
    bailoutUnbreathable: {
      title: '{{depth}}で呼吸できるベイルアウトガスがありません',
      text: 'その深度で{{gas}}のppO2は{{ppO2}}\u00a0barです。この深度用のベイルアウトガスを追加してください。',
    },
    bailoutOutOfRange: {
      title: '{{depth}}からのベイルアウトを計画できません',
    },
    bailoutStops: {
      title: 'ベイルアウト時は減圧停止が必要です',
      text: 'ループでは停止不要ですが、{{depth}}からのベイルアウトには停止が必要です。',
    },
    bailoutCns: {
      title: 'ベイルアウト時の酸素曝露が高くなります',
    },
    scrubber: {
      title: 'スクラバーの使用時間を超えます',
      text: 'ダイブは{{time}}かかりますが、1回の充填で使えるのは{{limit}}です。',
    },
    outOfRange: {
      title: 'プランが対応範囲外です',
      tooLong:
        '停止または浮上の時間が300分を超えます。ダイブを短くするか、減圧ガスを追加してください。',
      noStopDepth:
        'このグラディエントファクターでは、このダイブに合う停止深度がありません。',
      overLine:
        '浮上中に組織がGFラインを超えます。ヘリウムが大幅に多いガスへ切り替えた後などに起こります。',
    },
    ppO2High: {
      title: '{{gas}}には深すぎます',
      text: '{{depth}}でppO2が{{ppO2}} barになり、上限の{{limit}} barを超えます。',
    },
    hypoxic: {
      title: '{{gas}}は途中で低酸素になります',
      text: 'プランでこのガスを呼吸する{{depth}}では、ppO2が{{ppO2}} barしかありません。この深度用に、より酸素濃度の高いガスを携行してください。',
    },
    hypoxicAtSurface: {
      diluent:
        '水面でのppO2は{{ppO2}}\u00a0barしかありません。浅場では呼吸やループのフラッシュに使わないでください。',
      title: '{{gas}}は水面では低酸素です',
      danger:
        '水面でのppO2は{{ppO2}} barしかありません。減圧ガスの1つをトラベルガスに指定してください。',
      caution:
        '水面でのppO2は{{ppO2}} barしかありません。プランどおりトラベルガスで潜降してください。',
    },
    gasShort: {
      title: 'ガス不足：{{gas}}',
      text: '必要量は{{used}}ですが、使用可能量は{{available}}です。',
    },
    underReserve: {
      title: '{{gas}}の終了時の残圧が予備ガスを下回ります',
      text: '予備ガス{{reserve}}に対し、残圧計の表示は{{end}}になります。高圧では、タンク内のガス量は容積×圧力より少なくなります。',
    },
    minimumGas: {
      overFill:
        'ガス切れのバディと{{depth}}から直接浮上するには、充填量のすべてを使っても足りません。',
      title: '2人で分けるには不足：{{gas}}',
      text: 'ガス切れのバディと{{depth}}から直接浮上するには{{needed}}が必要ですが、プランではその時点で{{planned}}です。',
    },
    cns: {
      title: '酸素曝露量が多くなります',
      text: 'CNSが{{cns}}に達し、{{limit}}を超えます。',
    },
    otu: {
      title: '1日の酸素量が多くなります',
      text: 'この日のダイブの合計は{{otu}} OTUで、{{limit}}を超えます。',
    },
    density: {
      title: '{{gas}}の密度が高くなります',
      recommended:
        '{{depth}}で{{density}}になり、推奨値の{{limit}}を超えます。',
      maximum: '{{depth}}で{{density}}になり、上限の{{limit}}を超えます。',
    },
    narcosis: {
      title: '{{gas}}はガス酔いのおそれがあります',
      text: '{{depth}}でENDが{{end}}になり、{{limit}}を超えます。',
    },
    counterDiffusion: {
      title: '{{gas}}への切り替えで窒素が急増します',
      text: '{{depth}}で窒素が{{rise}}増え、ヘリウムの減少分（{{fall}}）の5分の1を超えます。',
    },
    unusedGas: {
      title: '{{gas}}は一度も使われません',
      notRicher: '酸素濃度がボトムガス以下です。',
      tooRich: 'ppO2上限または切り替え深度により、どの停止でも使えません。',
      outranked: '使えるどの深度でも、ほかのガスのほうが適しています。',
    },
    fastAscent: {
      title: '浮上速度が速くなっています',
      text: '{{rate}}は{{limit}}を超えています。',
    },
    noDirectAscent: {
      title: '途中のレベルからは直接浮上できません',
      text: '{{depth}}のレベルの終了時にそのまま浮上する場合は、減圧停止が必要です。',
    },
    startsOverLine: {
      title: '潜る前からGF Highを超えています',
      text: 'エントリー時の組織はGF {{gf}}で、GF Highの{{limit}}を超えています。水面でもっと長く休息してください。',
    },
    noBreakGas: {
      title: '酸素ブレイク用のガスがありません',
      text: '停止中、ブレイクなしで酸素を{{time}}呼吸し続けます。その深度で呼吸できる、酸素濃度の低いガスを携行してください。',
    },
    zeroInterval: {
      title: '水面休息時間がありません',
      text: 'このダイブは、前のダイブの終了と同時に始まります。',
    },
  },
};

export const engine = {en, fr, de, es, it, ja};
