import type { Translated } from '@wardline/domain/locales/languages'
import type { serious as english } from '../en/serious'

export const serious: Translated<typeof english> = {
    report: {
        unsent: 'La central aún no tiene tu incidencia grave. Wardline sigue intentándolo.',
        received: 'La central tiene tu incidencia',
        noDesk: 'No había ningún puesto conectado: tu incidencia va por correo. Llama si no puede esperar.',
        notRaised: 'Aún no está en la central',
        raised: 'Alerta generada',
        photosFollow: 'Faltan las fotos',
    },
    strip: {
        region: 'Incidencias graves',
        headline_one: 'Incidencia grave: {{who}}',
        headline_other: '{{count}} incidencias graves. La última: {{who}}',
        view: 'Ver',
    },
    risks: {
        notStarted: 'Sin iniciar: {{round}}',
        unstaffed: 'Sin vigilante activo: {{round}}',
        all: 'Ver las {{count}} rondas en riesgo',
        elsewhere_one: '{{count}} ronda en riesgo en otro recinto',
        elsewhere_other: '{{count}} rondas en riesgo en otros recintos',
    },
    call: {
        about: 'Llamar por {{round}}',
        inactive: 'Ya no es un vigilante activo',
    },
    activity: {
        title: 'Últimas incidencias y omisiones',
        skipped: 'Omitido: {{checkpoint}}',
        more: 'Ver las anteriores',
    },
    revision: {
        withdrawn: 'Retirada',
        low: 'Ahora baja',
        medium: 'Ahora media',
        edited: 'Editada',
    },
    withdrawnHint:
        '{{name}} ha retirado esta incidencia. Confírmalo antes de resolverla.',
}
