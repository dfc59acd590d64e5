import type { Translated } from '@wardline/domain/locales/languages'
import type { incident as english } from '../en/incident'

export const incident: Translated<typeof english> = {
    title: 'Informe del incidente',
    summary: 'Resumen',
    unresolved: 'Aún sin resolver',
    unresolvedHint: 'Este informe recoge lo que se sabía cuando se generó.',
    method: 'Los tiempos de respuesta se cuentan desde que el servidor recibió la alerta. Las horas son de la zona que indica el resumen. Las posiciones son las que comunicaron los teléfonos. «Marcó» significa que un operador pulsó el número: Wardline no sabe si alguien contestó.',
    steps: {
        acknowledged: 'Atendida en',
        dialled: 'Primera llamada en',
        help_arrived: 'Llegó un compañero en',
        resolved: 'Resuelta en',
        none: 'No consta',
    },
    facts: {
        raised: 'Generada',
        firstPosition: 'Primera posición',
        lastPosition: 'Última posición',
        noPosition: 'No consta',
        sitePosition: 'Posición del recinto',
        place: 'Último lugar conocido',
        otherCheckpoint: 'otro punto de control',
        operators: 'Atendida por',
        helpers: 'Salieron en su ayuda',
    },
    plan: {
        title: 'Plano',
        north: 'N',
        planned: 'Ruta prevista',
        before: '{{name}}, antes de la alerta',
        during: '{{name}}, durante la emergencia',
        helper: '{{name}}, de camino para ayudar',
    },
    log: {
        title: 'Registro: {{subject}}',
        by: 'Quién',
        received: 'Recibido el {{moment}}',
        seen: 'Visto el {{moment}}',
        notSeen: 'No visto',
        afterResolution: 'Añadido tras la resolución',
    },
}
