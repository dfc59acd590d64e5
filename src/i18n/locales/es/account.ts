import type { Translated } from '@wardline/domain/locales/languages'
import type { account as english } from '../en/account'

export const account: Translated<typeof english> = {
    profile: {
        title: 'Perfil',
        edit: 'Editar perfil',
        name: 'Nombre',
        phone: 'Teléfono',
        phoneHint:
            'Opcional. La central llama a este número en una emergencia.',
        noPhone: 'Sin teléfono',
    },
    language: {
        title: 'Idioma',
        device: 'Del dispositivo',
        hint: 'Lo que elijas vale para este dispositivo y para tus correos. Idioma de tus correos: {{language}}.',
    },
    notifications: {
        title: 'Notificaciones',
        routine: 'Notificaciones ordinarias',
        routineAtDesk:
            'Un aviso sonoro para alertas y mensajes nuevos. Una emergencia o una alerta grave sin atender suenan siempre.',
        routineOnPatrol:
            'Para mensajes y para rondas nuevas o por empezar. Las comprobaciones y las peticiones de ayuda llegan siempre.',
        test: 'Probar notificaciones',
        testHint:
            'La prueba pasa por el servidor y hace sonar un momento la alarma real. Los avisos del servidor solo llegan con Wardline abierto o durante una ronda, un temporizador o un SOS.',
        arrived:
            'La prueba ha vuelto del servidor. Si no has oído la alarma, sube el volumen.',
        lost: 'La prueba no ha vuelto. Revisa la conexión y vuelve a intentarlo.',
        heldBack:
            'Este teléfono sigue en silencio hasta que se resuelva tu emergencia.',
    },
    passkeys: {
        title: 'Llaves de acceso',
        none: 'Aún no hay llaves de acceso',
        noneHint:
            'Entra con tu huella, tu cara o el bloqueo de pantalla, sin esperar un código.',
        unused: 'Añadida {{added}} · aún sin usar',
        used: 'Añadida {{added}} · último uso {{used}}',
        add: 'Añadir llave de acceso',
        addHint:
            'Quien pueda desbloquear este dispositivo podrá entrar con tu cuenta. No la añadas en un teléfono compartido.',
        name: 'Nombre de la llave',
        nameHint: 'Algo que la distinga, como «Teléfono del trabajo».',
        create: 'Crear llave',
        added: 'Llave de acceso añadida',
        cancelled:
            'No se creó ninguna llave. Vuelve a intentarlo y confirma cuando el dispositivo lo pida.',
        alreadyHere:
            'Este dispositivo ya tiene una llave de acceso de tu cuenta.',
        failed: 'Este dispositivo no pudo crear la llave. Comprueba que tiene bloqueo de pantalla.',
        unsupported: 'Este dispositivo no puede crear llaves de acceso.',
        removeNamed: 'Quitar {{name}}',
        removeTitle: '¿Quitar «{{name}}»?',
        removeHint:
            'Ya no servirá para entrar. Un código por correo funciona siempre.',
        remove: 'Quitar',
    },
    errorLog: {
        title: 'Registro de errores',
        empty: 'No hay errores registrados',
        emptyHint:
            'Si algo falla en este dispositivo, desde aquí podrás enviar los detalles al soporte técnico.',
        entries_one: '{{count}} entrada en este dispositivo',
        entries_other: '{{count}} entradas en este dispositivo',
        hint: 'Detalles para el soporte técnico, incluidos los cortes de conexión. No contiene nombres, mensajes, posiciones ni datos de acceso.',
        share: 'Compartir registro',
        fileName: 'Registro de errores de Wardline',
        notShared:
            'No se pudo compartir el registro. Comprueba que queda espacio en el dispositivo y vuelve a intentarlo.',
    },
    organisation: {
        title: 'Organización',
        open: 'Ajustes de la organización',
        openHint: 'Nombre, número de emergencias, supervisor y comprobaciones',
        identity: 'Nombre',
        name: 'Nombre de la organización',
        nameHint: 'Lo ve tu personal, también en las invitaciones.',
        emergencies: 'Emergencias',
        emergencyNumber: 'Número de emergencias',
        emergencyHint:
            'Los vigilantes lo marcan cuando un SOS no llega a la central o nadie lo atiende. Usa una línea atendida a todas horas.',
        lostContact: 'Minutos de silencio',
        lostContactHint:
            'De {{min}} a {{max}}. La central recibe una alerta cuando un teléfono en ronda lleva este tiempo sin dar señal.',
    },
    signOut: {
        blockedTitle: 'Tu SOS no se ha enviado',
        blockedHint:
            'No puedes cerrar sesión hasta que llegue al servidor. Ábrelo para ver qué lo impide o para llamar al número de emergencias.',
        seeSos: 'Abrir el SOS',
        emergencyTitle: '¿Cerrar sesión durante tu emergencia?',
        emergencyHint:
            'Tu emergencia seguirá abierta, pero este teléfono dejará de enviar tu posición. No verás los mensajes de la central ni podrás enviar otro SOS.',
        stay: 'Mantener la sesión',
        unsentTitle: '¿Cerrar sesión con envíos pendientes?',
        unsent_one:
            '{{count}} elemento no ha llegado al servidor. Se queda en este dispositivo y solo se enviará cuando vuelvas a entrar aquí.',
        unsent_other:
            '{{count}} elementos no han llegado al servidor. Se quedan en este dispositivo y solo se enviarán cuando vuelvas a entrar aquí.',
        anyway: 'Cerrar sesión igualmente',
    },
}
