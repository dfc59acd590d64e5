export interface MessageTables {
    threads: {
        id: string
        org_id: string
        round_id: string | null
        alert_id: string | null
    }
}
