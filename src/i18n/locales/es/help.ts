import type { Translated } from '@wardline/domain/locales/languages'
import type { help as english } from '../en/help'

export const help: Translated<typeof english> = {
    statuses: {
        asked: 'Aviso enviado',
        shown: 'En pantalla',
        unanswered: 'No responde',
        unreached: 'Sin recibir',
        on_the_way: 'En camino',
        arrived: 'Ha llegado',
        declined: 'No puede ir',
        stood_down: 'Aviso anulado',
        resolved: 'Aviso anulado',
        own_emergency: 'SOS propio',
        other_emergency: 'En otro aviso',
        cut_off: 'Sin sesión',
    },
    setbacks: {
        unanswered: '{{name}} no ha respondido',
        unreached: 'El aviso no le ha llegado a {{name}}',
        declined: '{{name}} no puede ir',
        own_emergency: '{{name}} no acude, por su propio SOS',
        other_emergency: '{{name}} ha ido a otra emergencia',
        cut_off: 'No se ha podido localizar a {{name}} en la aplicación',
    },
    coming: {
        on_the_way: '{{name}} está en camino',
        away: '{{name}} está a {{distance}}',
        arrived: '{{name}} ha llegado',
        stood_down: '{{name}} ya no está ayudando',
        wasAway: 'Estaba a {{distance}} {{ago}}',
    },
    desk: {
        title: 'Enviar ayuda',
        find: 'Buscar por nombre',
        search: 'Nombre del vigilante',
        noMatch:
            'No se puede enviar a ningún vigilante con ese nombre. No aparecen quienes tienen su propia emergencia.',
        send: 'Enviar',
        sendName: 'Enviar a {{name}}',
        askAgain: 'Avisar de nuevo',
        standDown: 'Anular el aviso',
        call: 'Llamar a {{name}}',
        message: 'Escribir a {{name}}',
        prompt: 'Llámale o envía a otra persona.',
        helping: 'Ayudando a {{name}}',
        askedAgo: 'Aviso {{ago}}',
        unlocated: 'Distancia desconocida',
        offPatrol: 'No está de ronda',
        nobodyOnPatrol: 'No hay nadie más de ronda.',
        nobodyLocated: 'No se conoce la posición de ningún otro vigilante.',
        noDestination: 'Sin posición, no se sabe quién está más cerca.',
        notAsked: 'Puede que no se haya avisado a {{name}}. {{reason}}',
        markers: {
            on_the_way: '{{name}} · en camino',
            arrived: '{{name}} · ha llegado',
        },
        resolveWarning_one:
            '{{names}} sigue en camino. Al resolver se anula su aviso.',
        resolveWarning_other:
            'Siguen en camino: {{names}}. Al resolver se anulan sus avisos.',
    },
    phone: {
        title: 'Piden ayuda',
        endedTitle: 'Aviso de ayuda',
        headlines: {
            asked: '{{name}} necesita ayuda',
            on_the_way: 'Ve a ayudar a {{name}}',
            arrived: 'Estás con {{name}}',
        },
        askedBy: '{{name}} te pide que vayas.',
        alreadyHelping:
            'Estás ayudando a {{name}}. Si aceptas este aviso, se le informará, y también a la central.',
        way: '{{distance}} al {{direction}}',
        you: 'Tú',
        note: '«{{note}}»',
        accept: 'Voy en camino',
        decline: 'No puedo ir',
        arrive: 'He llegado',
        stop: {
            label: 'Tengo que dejarlo',
            title: '¿Dejar de ayudar a {{name}}?',
            text: 'Se informará a la central y a {{name}}.',
            confirm: 'Dejar de ayudar',
        },
        sharing: {
            on: 'Tu posición se comparte hasta que la central anule el aviso.',
            whileOpen:
                'Tu posición se comparte hasta que la central anule el aviso. Mantén la aplicación abierta.',
            waiting:
                'Tu posición se comparte, pero la central no tiene ninguna reciente.',
            off: 'La ubicación está desactivada: la central no ve dónde estás.',
        },
        unsent: 'Tu respuesta aún no ha llegado a la central. La aplicación lo sigue intentando.',
        noticeUnshared:
            'Estás ayudando a {{name}}. La central no tiene una posición tuya reciente.',
        notice: 'Estás ayudando a {{name}}. Tu posición se comparte.',
        endings: {
            unchecked: 'Esperando noticias de la central',
            none: 'Nadie te está pidiendo ayuda',
            declined: 'Has dicho que no puedes ir',
            stood_down: 'La central ha anulado el aviso',
            resolved: 'La emergencia ha terminado. El aviso queda anulado',
            own_emergency: 'Tu propio SOS ha puesto fin al aviso de ayuda',
            other_emergency: 'Has ido a otra emergencia',
            cut_off: 'El aviso de ayuda ha terminado',
            unknown: 'El aviso de ayuda ha terminado',
        },
        endedHint:
            'No tienes que hacer nada más. Tu posición no se comparte por este aviso.',
        noneHint: 'Si la central te necesita, tu teléfono sonará.',
    },
    record: {
        paused: 'En pausa para ayudar a {{name}} en una emergencia',
        sentBy: 'A petición de {{name}}',
        until: 'Fin: {{time}}',
    },
}
