import type { Translated } from '@wardline/domain/locales/languages'
import type { conflict as english } from '../en/conflict'

export const conflict: Translated<typeof english> = {
    title: 'Cambió mientras editabas',
    hint: 'Aún no se ha guardado nada tuyo. Elige qué conservar y se guardará con tus demás cambios.',
    yours: 'Tu versión',
    theirs: 'Guardado mientras tanto',
    none: 'Nada',
    role: 'El rol de {{name}} cambió mientras tanto y ahora es {{role}}. Confirma de nuevo para cambiarlo.',
}
