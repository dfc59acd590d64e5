import { accounts } from './en/accounts.ts'
import { alerts } from './en/alerts.ts'
import { general } from './en/general.ts'
import { patrol } from './en/patrol.ts'
import { planning } from './en/planning.ts'
import { reports } from './en/reports.ts'
import { schedule } from './en/schedule.ts'

export const problemsInEnglish = {
    ...general,
    ...accounts,
    ...planning,
    ...schedule,
    ...patrol,
    ...alerts,
    ...reports,
}
