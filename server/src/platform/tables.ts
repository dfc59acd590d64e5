import type { Generated } from 'kysely'
import type { AlertTables } from '../alerts/tables.ts'
import type { AccountTables } from '../auth/tables.ts'
import type { MessageTables } from '../messages/tables.ts'
import type { PlanningTables } from '../plans/tables.ts'
import type { PatrolTables } from '../rounds/tables.ts'
import type { Mail } from './mailer.ts'

export interface Tables
    extends
        AccountTables,
        PlanningTables,
        PatrolTables,
        AlertTables,
        MessageTables {
    client_ids: {
        owner_id: string
        kind: keyof Tables
        client_id: string
        record_id: string
    }
    mail_queue: {
        id: Generated<number>
        mail: Mail
        due_at: Date
        attempts: Generated<number>
    }
}
