import { alertLog } from '@wardline/domain/locales/es/alertLog'
import { CAUSE_SENTENCES } from '@wardline/domain/locales/causes'
import type { Translated } from '@wardline/domain/locales/languages'
import type { causes as english } from '../en/causes'

export const causes: Translated<typeof english> = {
    sentences: CAUSE_SENTENCES.es,
    brief: alertLog.raised_for,
    toPatroller: {
        operator: '{{operator}} ha declarado esta emergencia para ti.',
        inactivity:
            'La central no recibió a tiempo tu respuesta a «¿Estás bien?».',
        desk: '{{operator}} no recibió a tiempo tu respuesta a «¿Estás bien?».',
        timer: 'Tu temporizador de seguridad se agotó.',
    },
    since: 'Declarada {{ago}}',
    notice: 'Se ha declarado una emergencia para ti',
    saidOk: 'El vigilante dice que está bien',
    saidOkNotice:
        '{{name}} dice que está bien. Compruébalo antes de resolverla.',
    ok: {
        mistake: 'Estoy bien',
        mistakeTitle: '¿Avisar a la central de que estás bien?',
        mistakeWaiting: 'Se avisará a la central de que estás bien.',
        mistakeTold:
            'La central tiene tu «Estoy bien». Solo ella puede resolverla.',
    },
    resolveDialog: {
        pressTaken:
            'Ha llegado otro aviso para {{name}} mientras escribías, y {{operator}} lo ha atendido.',
        pressedAgain:
            'Ha llegado otro aviso para {{name}} mientras escribías. Atiéndelo antes de resolverla.',
    },
    raise: {
        action: 'Declarar emergencia',
        title: 'Declarar una emergencia para {{name}}',
        text: 'Suena en todos los puestos, como un SOS. Su teléfono sigue en silencio, muestra la emergencia y envía su posición.',
        label: 'Qué ha pasado',
        hint: 'Pueden leerlo el vigilante y quien acuda a ayudar.',
        open: 'Ver la emergencia',
        joined: '{{name}} ya tiene una emergencia. Tu nota se ha añadido a ella.',
    },
}
