import type { Translated } from '@wardline/domain/locales/languages'
import type { people as english } from '../en/people'

export const people: Translated<typeof english> = {
    search: 'Buscar personas',
    counts: {
        patroller: 'Vigilantes',
        operator: 'Operadores',
        admin: 'Admins.',
    },
    accessStatuses: {
        active: 'Con acceso',
        invited: 'Pendiente',
        undelivered: 'No entregada',
        deactivated: 'Sin acceso',
    },
    roleHints: {
        patroller: 'Hace rondas, comunica incidencias y puede enviar un SOS.',
        operator:
            'Atiende la central, responde a las alertas y genera informes.',
        admin: 'Hace lo mismo que un operador y gestiona recintos, planes y personal.',
    },
    you: '{{name}} (tú)',
    noMatch: 'No hay coincidencias',
    noMatchHint: 'Prueba con parte de un nombre, una dirección o un rol.',
    alone: 'Por ahora solo estás tú',
    aloneHint:
        'Invita a vigilantes para hacer las rondas y a operadores para atender la central.',
    choose: 'Elige a alguien',
    chooseHint: 'Consulta sus datos, cambia su rol o retira su acceso.',
    notFound: 'No se ha encontrado a esta persona',
    notFoundHint: 'Puede que el enlace sea antiguo o de otra organización.',
    contact: 'Contacto',
    editDetails: 'Editar datos',
    role: 'Rol',
    access: 'Acceso',
    joined: 'Entró por primera vez {{ago}}.',
    waiting: 'Se le invitó {{ago}} y aún no ha entrado.',
    locked: 'No puede iniciar sesión. Sus rondas e informes se conservan.',
    invite: 'Invitar a alguien',
    inviteHint: 'Recibirá un correo que explica cómo entrar.',
    inviteLanguage: 'Idioma de la invitación',
    sendInvitation: 'Enviar invitación',
    invited: 'La invitación va de camino a {{email}}',
    resend: 'Reenviar invitación',
    invitationMail: {
        queued: 'Se está enviando la invitación.',
        retrying:
            'El servidor de correo no ha aceptado la invitación a {{email}}. Wardline sigue intentándolo durante un día. Revisa la dirección.',
        rejected:
            'El servidor de correo rechazó la invitación a {{email}}. Corrige la dirección o reenvíala.',
    },
    correctAddress: 'Corregir dirección',
    correctAddressHint:
        '{{name}} recibirá una invitación nueva y solo podrá entrar con esta dirección.',
    changeRoleTitle: '¿Cambiar el rol de {{name}} a {{role}}?',
    changeRole: 'Cambiar rol',
    ownRole:
        'Perderás estas pantallas de inmediato. Solo otro administrador podrá devolvértelas.',
    deactivate: 'Desactivar',
    deactivateAnyway: 'Desactivar igualmente',
    deactivateTitle: '¿Desactivar a {{name}}?',
    deactivateHint:
        'Sus sesiones se cierran de inmediato y se quitan sus llaves de acceso. Sus registros se conservan y puedes reactivar la cuenta más adelante.',
    ownAccess:
        'Es tu propia cuenta. Solo otro administrador podrá devolverte el acceso.',
    reactivate: 'Reactivar',
    reactivated: '{{name}} ya puede volver a entrar',
    checking: 'Comprobando sus rondas y planes…',
    liveEmergency: '{{name}} tiene ahora mismo una emergencia sin resolver.',
    liveRound: '{{name}} está haciendo una ronda ahora mismo.',
    unstaffed_one: 'Este plan se quedará sin nadie: {{plans}}.',
    unstaffed_other: 'Estos planes se quedarán sin nadie: {{plans}}.',
}
