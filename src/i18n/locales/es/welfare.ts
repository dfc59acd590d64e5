import type { Translated } from '@wardline/domain/locales/languages'
import type { welfare as english } from '../en/welfare'

export const welfare: Translated<typeof english> = {
    ok: 'Estoy bien',
    check: {
        title: 'Comprobación',
        question: '¿Estás bien?',
        reasons: {
            inactivity: 'No se ha detectado movimiento en {{minutes}} minutos.',
            desk: '{{operator}} lo pregunta desde la central.',
            timer: 'Tu temporizador se ha agotado.',
        },
        otherwise: 'Si no respondes, se avisa a la central.',
        uncounted: 'La cuenta atrás empieza al conectar con la central.',
    },
    timer: {
        title: 'Temporizador',
        intro: 'Ponlo antes de algo arriesgado. Si se agota y no respondes, se avisa a la central.',
        running:
            'Cuando se agote, este teléfono preguntará «¿Estás bien?». Si no respondes en 2 minutos, se avisa a la central.',
        usual: 'Duraciones habituales',
        length: '{{minutes}} min',
        minutes: 'Minutos',
        minutesHint: 'De {{min}} a {{max}}.',
        note: 'Qué vas a hacer',
        noteHint: 'Di dónde, para que puedan encontrarte.',
        withPosition: 'Tu posición se envía una vez, con el temporizador.',
        noPosition: 'El teléfono no tiene posición. Di dónde estás en la nota.',
        arm: 'Iniciar el temporizador',
        extend: 'Añadir {{minutes}} min',
        left: 'Temporizador: {{minutes}} min para el final',
        states: {
            armed: 'Activado. Avisa aunque se apague tu teléfono.',
            armTimer: 'Aún sin activar. La central no lo conoce.',
            extendTimer:
                'El tiempo añadido aún no se ha enviado. La central mantiene el final anterior.',
            answerCheck:
                'Tu «Estoy bien» aún no se ha enviado. Busca cobertura o puede que se avise a la central.',
        },
    },
    signOut: {
        title: '¿Terminar tu temporizador?',
        text: 'Sigue en marcha al cerrar la sesión. Este teléfono no preguntará si estás bien y se avisará a la central cuando se agote.',
        end: 'Terminarlo y salir',
        leave: 'Dejarlo en marcha',
        notEnded:
            'No hay conexión con la central, así que sigue en marcha. Reintentando.',
    },
    desk: {
        intro: 'Pregunta a un vigilante si está bien, o declara una emergencia para quien haya llamado. Sin respuesta en 2 minutos, es una emergencia.',
        search: 'Buscar un vigilante',
        nobody: 'Ningún vigilante',
        nobodyHint: 'Aquí aparecen los vigilantes activos, por nombre.',
        list: 'Temporizadores y comprobaciones',
        all: 'Ver los {{count}}',
        of: 'Estado de {{name}}',
        ask: '¿Está bien?',
        stages: {
            running: 'Temporizador en marcha',
            sent: 'Conectando con el teléfono',
            asking: 'Preguntando «¿Estás bien?»',
            unreachable: 'No se le pudo preguntar',
            not_asked: 'No se le pudo preguntar',
            ok: 'Respondió «Estoy bien»',
            unanswered: 'No respondió a tiempo',
            withdrawn: 'Ya no se le pregunta',
        },
        reasons: {
            inactivity: 'Sin señales de vida en {{minutes}} min',
            desk: 'Comprobación de {{operator}}',
            timer: 'Puesto para {{minutes}} min',
        },
    },
    setting: {
        label: 'Comprobar tras (minutos)',
        hint: 'Se pregunta «¿Estás bien?» a quien pase este tiempo de ronda sin pasos, mensajes ni movimiento. De {{min}} a {{max}}, o vacío para desactivarlo.',
    },
}
