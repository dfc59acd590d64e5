import type { Translated } from '@wardline/domain/locales/languages'
import type { auth as english } from '../en/auth'

export const auth: Translated<typeof english> = {
    title: 'Inicia sesión',
    hint: 'Sin contraseña: te enviamos un código.',
    tagline: 'Cada ronda, hecha. Cada llamada, atendida.',
    taglineHint:
        'Puntos de control verificados por etiqueta, foto y posición, con una central en vivo detrás de cada vigilante.',
    email: 'Correo electrónico',
    sendCode: 'Enviarme un código',
    or: 'o',
    withPasskey: 'Usar llave de acceso',
    noPasskeyUsed:
        'No se usó ninguna llave de acceso. Para añadir una, entra con un código y abre Ajustes.',
    passkeyFailed:
        'Este dispositivo no pudo usar una llave de acceso. Entra con un código.',
    codeTitle: 'Revisa tu correo',
    codeHint:
        'Hemos enviado un código a {{email}}. Sirve una vez, durante {{minutes}} minutos.',
    code: 'Código de 8 cifras',
    signIn: 'Iniciar sesión',
    resend: 'Enviar otro código',
    resent: 'Hay un código nuevo en camino. Usa el que llegue antes.',
    otherAddress: 'Usar otro correo',
    expired:
        'Tu sesión ha terminado. No se envía ni se recibe nada hasta que vuelvas a entrar.',
    signInAgain: 'Volver a entrar',
    expiredOnPatrol:
        'Tu sesión ha terminado, así que un SOS no llega a la central. Lo pendiente se queda en este dispositivo hasta que entres.',
    expiredAtDesk:
        'Tu sesión ha terminado. Este puesto no recibe alertas ni emergencias hasta que entres.',
    expiredWithoutOrganisation: 'Tu sesión ha terminado.',
    unsentSos:
        '{{name}} ha pedido ayuda y la central no lo sabe. Llama ya a emergencias. Si entra aquí otra persona, ese SOS no se envía.',
    unsentWork_one:
        'Hay {{count}} elemento de {{name}} sin enviar. Si entra otra persona, esperará hasta que {{name}} vuelva a entrar aquí.',
    unsentWork_other:
        'Hay {{count}} elementos de {{name}} sin enviar. Si entra otra persona, esperarán hasta que {{name}} vuelva a entrar aquí.',
    dial: 'Llamar a emergencias',
    dialYourself: 'Este dispositivo no pudo llamar. Marca el {{number}}.',
    customersOnly: 'Wardline es solo para clientes',
    customersOnlyHint:
        '{{email}} no tiene una cuenta activa en ninguna organización cliente.',
    salesTitle: '¿Quieres Wardline en tus recintos?',
    salesHint: 'Nuestro equipo comercial puede dar de alta tu organización.',
    contactSales: 'Contactar con ventas',
    openYourself: 'No se pudo abrir la página. Visita {{url}}',
    awaitingTitle: '¿Tu empresa ya lo usa?',
    awaitingHint: 'Pide a tu administrador que invite a esta dirección.',
    checkAgain: 'Volver a comprobar',
    stillNoAccess: 'Esta dirección aún no tiene acceso.',
    signOut: 'Cerrar sesión',
}
