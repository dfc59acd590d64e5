import { COMPASS_NAMES } from '@wardline/domain/locales/compass'
import type { Translated } from '@wardline/domain/locales/languages'
import type { alerts as english } from '../en/alerts'

export const alerts: Translated<typeof english> = {
    somebody: 'Un vigilante',
    titles: {
        late_checkpoint: 'Retraso en {{checkpoint}}',
        missed_round: 'No realizada: {{round}}',
        high_occurrence: 'Incidencia grave: {{category}}',
        nfc_mismatch: 'Etiqueta incorrecta en {{checkpoint}}',
        incomplete_round: 'Incompleta: {{round}}',
    },
    sentences: {
        emergency: '{{name}} pulsó SOS a las {{time}}.',
        late_checkpoint:
            '{{name}} debía llegar a {{checkpoint}} y no verificó ningún punto en los {{minutes}} min posteriores a las {{time}}.',
        missed_round:
            'Nadie inició {{round}} entre las {{start}} y las {{end}}.',
        high_occurrence: '{{name}} informó: «{{description}}»',
        nfc_mismatch:
            '{{name}} leyó en {{checkpoint}} una etiqueta que no es la registrada allí.',
        tagOfAnother:
            '{{name}} leyó la etiqueta de {{other}} al verificar {{checkpoint}}.',
        incomplete_round:
            '{{round}} terminó con {{missed}} de {{total}} puntos de control sin visitar.',
        lost_contact:
            'El teléfono de {{name}} dejó de responder a las {{time}}, durante {{round}}.',
        mostly_skipped:
            '{{name}} omitió más de la mitad de los puntos de control de {{round}}.',
        mocked_position:
            'El teléfono de {{name}} envió posiciones de una aplicación de ubicación simulada durante {{round}}. No mueven el marcador ni verifican ningún punto.',
        unreadable:
            'Generada a las {{time}}. Sus detalles requieren una versión más reciente de Wardline.',
    },
    selfResolutions: {
        startedInTime: 'La ronda se inició a tiempo y se envió con retraso.',
        completedInTime:
            'La ronda se completó a tiempo y se envió con retraso.',
        notLate:
            'El vigilante llegó a tiempo y las pruebas se enviaron con retraso.',
        verifiedAfterAll:
            'Después se verificó al menos la mitad de los puntos de control.',
        contactRestored: 'El teléfono volvió a responder.',
    },
    location: {
        unknown: 'Posición desconocida',
        unknownAt: '{{site}}, posición desconocida',
        at: 'en {{checkpoint}}',
        near: '{{distance}} al {{direction}} de {{checkpoint}}',
    },
    directions: COMPASS_NAMES.es,
    inbox: {
        status: 'Estado',
        allStatuses: 'Todos los estados',
        unresolved: 'Sin resolver',
        type: 'Tipo',
        allTypes: 'Todos los tipos',
        counts: {
            open: 'Abiertas',
            acknowledged: 'Atendidas',
            resolved: 'Resueltas en 24\u00A0h',
        },
        clearTitle: 'No hay alertas pendientes',
        clearHint:
            'Las emergencias, los retrasos, las etiquetas incorrectas y las rondas no realizadas aparecen aquí al momento.',
        seeHistory: 'Ver alertas anteriores',
        noMatchTitle: 'Ninguna alerta coincide',
        noMatchHint: 'Prueba con otro estado, tipo o recinto.',
        clearFilters: 'Quitar los filtros',
        chooseTitle: 'Ninguna alerta que mostrar',
        chooseHint: 'Las pruebas y el registro de una alerta se abren aquí.',
    },
    bulk: {
        begin: 'Seleccionar varias',
        end: 'Dejar de seleccionar',
        all: 'Todas',
        none: 'Ninguna',
        count_one: '{{count}} seleccionada',
        count_other: '{{count}} seleccionadas',
        hint: 'Las emergencias se atienden de una en una.',
        limit: 'Se pueden gestionar hasta {{count}} alertas a la vez',
        resolveTitle_one: 'Resolver {{count}} alerta',
        resolveTitle_other: 'Resolver {{count}} alertas',
        acknowledged_one: '{{count}} alerta atendida',
        acknowledged_other: '{{count}} alertas atendidas',
        resolved_one: '{{count}} alerta resuelta',
        resolved_other: '{{count}} alertas resueltas',
        othersFirst: '{{done}}. Ya gestionadas por {{names}}: {{others}}',
    },
    actions: {
        acknowledge: 'Atender',
        resolve: 'Resolver',
        resolveWithNote: 'Resolver con una nota',
        call: 'Llamar',
        callName: 'Llamar a {{name}}',
        message: 'Escribir',
        messagePatroller: 'Escribir al vigilante',
        saveAsNote: 'Guardar como nota',
        stillOnIt: 'Sigo en ello',
        openRound: 'Abrir la ronda',
        notAcknowledged: 'No se ha atendido. {{reason}}',
        couldNotCall:
            'Este dispositivo no puede llamar. Marca {{number}} en un teléfono.',
        copy: 'Copiar {{what}}',
        copied: 'Copiado',
        couldNotCopy: 'No se ha podido copiar',
    },
    resolveDialog: {
        title: 'Resolver esta alerta',
        emergencyTitle: 'Resolver la emergencia de {{name}}',
        label: 'Qué se ha hecho',
        hint: 'Se guarda para siempre, y una alerta resuelta no se puede reabrir.',
        done: 'Alerta resuelta',
        noteHint:
            'Todos los puestos la ven en el registro, y se guarda para siempre.',
        refused: 'No se ha resuelto. {{reason}}',
        tooLate: '{{reason}} Lo que has escrito aún puede ir a su registro.',
        pressTaken:
            '{{name}} ha vuelto a pulsar SOS mientras escribías, y {{operator}} lo ha atendido.',
        pressedAgain:
            '{{name}} ha vuelto a pulsar SOS mientras escribías. Atiende el nuevo aviso antes de resolver la emergencia.',
    },
    drafts: {
        resolution: 'Borrador de lo que se ha hecho',
        discard: 'Descartar el borrador',
    },
    details: {
        pageTitle: 'Alerta',
        outsideRound: 'Fuera de ronda',
        takenOverBy: '{{name}} tomó el relevo a las {{time}}',
        acknowledgedBy: 'Atendida por {{name}} a las {{time}}',
        resolvedBy: 'Resuelta por {{name}} a las {{time}}',
        resolvedItself: 'Se resolvió sola a las {{time}}',
        takenBy: 'La atiende {{name}}',
        mistake:
            '{{name}} dice que la envió por error. Confírmalo antes de resolverla.',
        reminder:
            'No se ha anotado nada en {{minutes}} minutos. Añade una nota o resuélvela.',
        noPositionHint: 'Aparecerá aquí en cuanto el teléfono la obtenga.',
        accuracy: '±{{distance}}',
        updated: 'actualizada {{ago}}',
        coordinates: 'las coordenadas',
        address: 'la dirección',
        phone: 'el teléfono',
        phoneOf: 'Teléfono de {{name}}',
        noPhone: 'Sin número de teléfono',
        noPhoneHint: 'Envíale un mensaje.',
        noPosition: 'Aún sin posición',
        quoted: '«{{text}}»',
        away: 'a {{distance}}',
        instructions: 'Instrucciones del recinto',
    },
    evidence: {
        title: 'Pruebas',
        photo: 'Foto {{number}} de la incidencia',
        noCheckpoint: 'Ningún punto de control',
        facts: {
            round: 'Ronda',
            checkpoint: 'Punto de control',
            gapBegan: 'Contado desde',
            gapAllowed: 'Tiempo permitido',
            window: 'Franja',
            assigned: 'Asignada a',
            category: 'Categoría',
            severity: 'Gravedad',
            editedTo: 'Texto nuevo',
            expectedTag: 'Etiqueta registrada',
            readTag: 'Etiqueta leída',
            tagOwner: 'Esa etiqueta es de',
            missed: 'No visitados',
            skipped: 'Omitidos',
            skipReasons: 'Motivos indicados',
            firstMocked: 'Primera posición simulada',
            lastContact: 'Último contacto',
        },
    },
}
