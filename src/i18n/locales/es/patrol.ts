import type { Translated } from '@wardline/domain/locales/languages'
import type { patrol as english } from '../en/patrol'

export const patrol: Translated<typeof english> = {
    visit: {
        settled: '{{status}} a las {{time}}',
        away: 'A {{distance}}',
        dueIn: 'Siguiente en {{span}}',
        overdue: '{{span}} de retraso',
    },
}
