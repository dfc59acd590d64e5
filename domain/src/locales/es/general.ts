import type { general as english } from '../en/general.ts'
import type { Translated } from '../languages.ts'

export const general: Translated<typeof english> = {
    required: 'Este dato es obligatorio.',
    tooShort: 'Usa al menos {{min}} caracteres.',
    tooLong: 'Usa como máximo {{max}} caracteres.',
    tooLow: 'Usa {{min}} o más.',
    tooHigh: 'Usa {{max}} o menos.',
    tooFew: 'Elige al menos {{min}}.',
    tooMany: 'El límite es {{max}}.',
    notWhole: 'Usa un número entero.',
    notAChoice: 'Elige una de las opciones.',
    repeatedChoice: 'Cada opción solo puede elegirse una vez.',
    notAnEmail: 'Escribe un correo electrónico, como nombre@example.com.',
    notUnderstood: 'Este valor no tiene el formato esperado.',
    invalidFields: 'Revisa «{{field}}». {{fault}}',
    malformedRequest: 'No se pudo leer la solicitud.',
    requestTooLarge: 'La solicitud es demasiado grande.',
    unsupportedContent: 'Aquí no se acepta este tipo de contenido.',
    signInNeeded: 'Tu sesión ha terminado. Vuelve a iniciar sesión.',
    customersOnly: 'Wardline es solo para organizaciones clientes.',
    notYourRole: 'Tu rol no lo permite.',
    notFound: 'No se ha encontrado.',
    editConflict: 'Esto se cambió en otro lugar mientras lo editabas.',
    staleCursor: 'Esta página de la lista ya no existe. Recarga la lista.',
    tooOften: 'Demasiados intentos. Espera unos minutos y vuelve a probar.',
    tooBusy:
        'Hay demasiadas solicitudes en espera. Vuelve a intentarlo en un momento.',
    tookTooLong:
        'Ha tardado demasiado. Prueba con un periodo más corto o con un solo recinto.',
    serverFault: 'El servidor no pudo terminar. Vuelve a intentarlo.',
    tlsNeeded: 'Wardline solo se sirve por https.',
    databaseAway:
        'No hay contacto con la base de datos, o no admite escrituras.',
    notListening: 'Este servidor no recibe las alertas de la base de datos.',
    unreachable: 'No hay contacto con el servidor. Revisa la conexión.',
}
