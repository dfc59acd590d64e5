import { accounts } from './es/accounts.ts'
import { alerts } from './es/alerts.ts'
import { general } from './es/general.ts'
import { patrol } from './es/patrol.ts'
import { planning } from './es/planning.ts'
import { reports } from './es/reports.ts'
import { schedule } from './es/schedule.ts'

export const problemsInSpanish = {
    ...general,
    ...accounts,
    ...planning,
    ...schedule,
    ...patrol,
    ...alerts,
    ...reports,
}
