import type { Category } from '../occurrences/schemas.ts'
import type { Language } from './languages.ts'

/** For the app, an alert's log and mail, which must name an occurrence alike. */
export const CATEGORY_NAMES: Record<Language, Record<Category, string>> = {
    en: {
        intrusion: 'Intrusion',
        damage: 'Damage',
        safety_hazard: 'Safety hazard',
        maintenance: 'Maintenance',
        other: 'Other',
    },
    es: {
        intrusion: 'Intrusión',
        damage: 'Daños',
        safety_hazard: 'Riesgo de accidente',
        maintenance: 'Mantenimiento',
        other: 'Otra',
    },
}
