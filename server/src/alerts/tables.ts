import type {
    AlertFacts,
    AlertStatus,
    AlertType,
} from '@wardline/domain/alerts/schemas'
import type { Generated } from 'kysely'

export interface AlertTables {
    alerts: {
        id: Generated<string>
        org_id: string
        round_id: string | null
        site_id: string | null
        patroller_id: string | null
        type: AlertType
        status: Generated<AlertStatus>
        facts: AlertFacts
        raised_at: Date
        received_at: Date
        version: Generated<number>
    }
}
