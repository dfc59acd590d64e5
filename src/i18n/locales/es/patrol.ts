import type { Translated } from '@wardline/domain/locales/languages'
import type { patrol as english } from '../en/patrol'

export const patrol: Translated<typeof english> = {
    list: {
        title: 'Rondas por hacer',
        refresh: 'Actualizar',
        toDo: 'Por hacer',
        now: 'Ahora',
        later: 'Más tarde',
        tomorrow: 'Mañana',
        others: 'Ya no son tuyas',
        done: 'Hechas',
        empty: 'No hay rondas programadas',
        emptyHint: 'Las rondas aparecen aquí en cuanto te las asignan.',
        staleHint:
            'Puede que esta lista no esté al día. Conéctate para ver las rondas nuevas.',
    },
    history: {
        empty: 'Aún no hay rondas pasadas',
        emptyHint: 'Cada ronda se guarda aquí cuando termina.',
    },
    window: {
        left: 'cierra en {{span}}',
        opens: 'se abre a las {{time}}',
    },
    round: {
        title: 'Ronda',
        start: 'Iniciar ronda',
        opensAt: 'Podrás empezar a las {{time}}, dentro de {{span}}.',
        busy: 'Termina {{name}} antes de iniciar otra ronda.',
        openOther: 'Abrirla',
        closing_one:
            'Esta ronda cierra a las {{time}}. Verifica u omite antes el último punto, o constará como no visitado.',
        closing_other:
            'Esta ronda cierra a las {{time}}. Verifica u omite antes los {{count}} puntos que quedan, o constarán como no visitados.',
        occurrence: 'Incidencia',
        message: 'Mensaje',
        verify: 'Verificar {{name}}',
        verifyAfterAll: 'Verificarlo ahora',
        finishEarly: 'Terminar antes de tiempo',
        review: 'Revisar y entregar',
        seeSummary: 'Ver el resumen',
    },
    outcome: {
        taken: 'Iniciada por {{names}}, así que no tienes que hacerla. Si es un error, escribe a la central.',
        walked: 'Hecha por {{names}}. No cuenta como ronda tuya.',
        reassigned:
            'Esta ronda se ha asignado a {{names}}, así que no tienes que hacerla.',
        withdrawn:
            'Esta ronda se ha retirado del horario, así que no tienes que hacerla.',
        missed: 'Nadie inició esta ronda antes de que cerrara a las {{time}}. Escribe a la central, que puede enviarte a una ronda extra.',
        incomplete_one:
            'Esta ronda cerró a las {{time}} con {{count}} punto pendiente. Escribe a la central para explicar por qué.',
        incomplete_other:
            'Esta ronda cerró a las {{time}} con {{count}} puntos pendientes. Escribe a la central para explicar por qué.',
    },
    location: {
        deniedTitle: 'Permite la ubicación para empezar',
        deniedHint:
            'La ronda registra por dónde caminas, desde que la inicias hasta que la entregas. Permite en los ajustes que Wardline use tu ubicación.',
        approximateTitle: 'Activa la ubicación precisa',
        approximateHint:
            'Una ubicación aproximada no acredita un punto de control. Activa en los ajustes la ubicación precisa para Wardline.',
        always: {
            title: 'Ubicación con el teléfono bloqueado',
            text: 'Wardline recoge tu ubicación incluso con la aplicación cerrada o sin usar, para que tu central siga tu ronda y te encuentre en una emergencia.\n\nCon la aplicación cerrada, solo se comparte durante una ronda, durante tu SOS y mientras acudes a ayudar a alguien.',
            onAndroid: 'Elige a continuación «Permitir siempre».',
            onIos: 'Elige a continuación «Cambiar a Permitir siempre».',
            agree: 'Continuar',
            decline: 'Empezar sin permitirlo',
        },
        openSettings: 'Abrir ajustes',
        inBrowser:
            'Pulsa el icono junto a la dirección de esta página y permite ahí la ubicación.',
        background: 'El seguimiento se pausa con Wardline en segundo plano.',
        lost: 'La ubicación precisa está desactivada y tu recorrido no se registra.',
        keepOpen:
            'El navegador solo registra con esta página a la vista. Mantenla abierta.',
    },
    visit: {
        settled: '{{status}} a las {{time}}',
        away: 'A {{distance}}',
        dueIn: 'Siguiente en {{span}}',
        closesIn: 'La ronda cierra en {{span}}',
        overdue: '{{span}} de retraso',
        reference: 'Referencia',
        referenceOf: 'Foto de referencia de {{name}}',
        taken: 'Foto hecha',
        takenOf: 'Foto hecha en {{name}}',
        tagMatched: 'Se ha leído la etiqueta registrada',
        you: 'Tú',
    },
    verify: {
        title: 'Punto {{seq}} de {{total}}',
        previous: {
            verified: '{{name}}: verificado',
            skipped: '{{name}}: omitido',
        },
        tag: {
            reading: {
                title: 'Acerca el teléfono a la etiqueta',
                hint: 'Mantenlo quieto hasta que vibre',
                row: 'Esperando la etiqueta',
            },
            stopped: {
                title: 'Ve a la etiqueta',
                hint: 'Léela cuando llegues',
                row: 'Aún sin leer',
            },
            failed: {
                title: 'No se ha podido leer la etiqueta',
                hint: 'Apoya el teléfono sobre ella y prueba otra vez',
                row: 'Aún sin leer',
            },
            off: {
                title: 'El NFC está desactivado',
                hint: 'Actívalo para leer la etiqueta de este punto',
                row: 'Necesita NFC',
            },
            absent: {
                title: 'Este dispositivo no lee etiquetas',
                hint: 'Omite este punto e indica el motivo',
                row: 'Necesita NFC',
            },
        },
        tagPrompt: 'Acerca el teléfono a la etiqueta de {{name}}',
        scan: 'Leer la etiqueta',
        turnOnNfc: 'Activar el NFC',
        wrongTag: 'Etiqueta incorrecta',
        wrongTagHint: 'Esta no es la etiqueta registrada para {{name}}',
        otherTagHint: 'Esta etiqueta es de {{name}}',
        wrongTagRow: 'Se ha leído otra etiqueta',
        verifyOther: 'Pasar a verificar {{name}}',
        photoTitle: 'Fotografía el punto de control',
        photoHint: 'Encuádralo como en esta foto de referencia',
        photoHintAlone: 'La foto lleva la hora y tu posición',
        takePhoto: 'Abrir la cámara',
        photoDue: 'Aún sin hacer',
        photoTaken: 'Hecha',
        reviewTitle: '¿Se ve bien la foto?',
        reviewHint: 'Al confirmar queda en el registro',
        retake: 'Repetir la foto',
        again: {
            nfc: 'Vuelve a leer la etiqueta',
            photo: 'Repite la foto',
            too_far:
                'Estabas demasiado lejos. Acércate antes a menos de {{distance}} del punto',
            too_old: 'Hay que confirmarla en menos de {{span}}',
        },
        radius: 'radio {{distance}}',
        finding: 'Buscando tu posición',
        position: {
            none: { chip: 'Dentro', hint: 'Estás en el punto de control' },
            no_fix: {
                chip: 'Sin señal',
                hint: 'Comprueba que la ubicación está activada y sal a cielo abierto',
            },
            weak_fix: {
                chip: 'Débil',
                hint: 'Señal GPS débil, sal a cielo abierto',
            },
            stale_fix: {
                chip: 'Antigua',
                hint: 'Tu posición es antigua. Espera a una nueva',
            },
            mocked_fix: {
                chip: 'Simulada',
                hint: 'Esta posición viene de una aplicación de ubicación simulada. Desactívala',
            },
            out_of_range: {
                chip: 'Lejos',
                hint: 'Acércate a menos de {{distance}} para confirmar',
            },
        },
        confirm: 'Confirmar',
        saving: 'Guardando',
        notSaved: 'No se ha guardado',
        notSavedHint: 'Lo que has registrado sigue aquí',
    },
    skip: {
        open: 'Omitir con motivo',
        title: 'Omitir {{name}}',
        hint: 'La central ve tu motivo, que queda en el registro de la ronda.',
        remaining_one: 'Este punto necesita un motivo antes de entregar.',
        remaining_other:
            '{{count}} puntos necesitan cada uno un motivo antes de entregar.',
        reason: 'Motivo',
        usual: 'Motivos habituales',
        action: 'Omitir',
        andSubmit: 'Omitir y entregar',
        reasons: {
            blocked: 'Paso cerrado',
            unsafe: 'Zona insegura',
            nfc: 'Etiqueta ilegible',
            photo: 'Falla la cámara',
            geo: 'Sin señal GPS',
        },
    },
    summary: {
        title: 'Resumen de ronda',
        verified: 'Verificados',
        skipped: 'Omitidos',
        missed: 'No visitados',
        distance: 'Distancia',
        duration: 'Duración',
        checkpoints: 'Puntos de control',
        ready: 'Lista para entregar',
        stillPending_one:
            'Queda {{count}} punto pendiente. Al entregar se te pedirá un motivo.',
        stillPending_other:
            'Quedan {{count}} puntos pendientes. Al entregar se te pedirá un motivo para cada uno.',
        locks: 'Tras entregar, las incidencias y los mensajes ya no se pueden cambiar.',
        submit: 'Entregar ronda',
        toRounds: 'Volver a las rondas',
        syncedLate:
            'Enviada con retraso: terminó el {{ended}} según el teléfono y se recibió el {{received}}.',
        delivery: {
            waiting:
                'Parte de esta ronda sigue en este teléfono, pendiente de envío.',
            refused: 'El servidor no ha aceptado parte de esta ronda.',
        },
        seeSync: 'Detalles',
    },
}
