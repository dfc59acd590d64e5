import type { Translated } from '@wardline/domain/locales/languages'
import type { cutOff as english } from '../en/cutOff'

export const cutOff: Translated<typeof english> = {
    signed_out: {
        brief: 'Vigilante con la sesión cerrada',
        notice: '{{name}} tiene la sesión cerrada en su teléfono. No envía su posición ni recibe mensajes.',
    },
    deactivated: {
        brief: 'Vigilante con la cuenta desactivada',
        notice: 'La cuenta de {{name}} está desactivada: su teléfono no envía su posición ni recibe mensajes.',
    },
}
