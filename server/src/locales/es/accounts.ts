import type { Translated } from '@wardline/domain/locales/languages'
import type { accounts as english } from '../en/accounts.ts'

export const accounts: Translated<typeof english> = {
    code: {
        subject: 'Tu código de acceso a Wardline',
        text: 'Escribe este código para iniciar sesión en Wardline:\n\n{{code}}\n\nSirve una vez, durante {{minutes}} minutos. Nadie de Wardline ni de tu organización te lo pedirá nunca.\n\nSi no has pedido un código, puedes ignorar este correo.',
    },
    invitation: {
        subject: 'Únete a {{organisation}} en Wardline',
        text: 'Hola, {{name}}:\n\n{{organisation}} usa Wardline para planificar y supervisar rondas de vigilancia. {{duty}}\n\nInicia sesión con {{email}} en la aplicación Wardline o aquí:\n\n{{link}}\n\nNo hay contraseña: te enviamos un código por correo cuando inicias sesión.',
    },
    duties: {
        patroller:
            'Tienes el rol de vigilante: tus rondas aparecen en la aplicación de tu teléfono.',
        operator:
            'Tienes el rol de operador: sigues las rondas y atiendes las alertas en la central.',
        admin: 'Tienes el rol de administrador: configuras recintos, puntos de control, planes y personal.',
    },
}
