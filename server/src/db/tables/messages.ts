import type { Generated } from 'kysely'

declare module '../tables.ts' {
    interface Tables {
        threads: {
            id: string
            org_id: string
            round_id: string | null
            alert_id: string | null
            latest_at: Date
            latest_seq: Generated<number>
        }
        messages: {
            id: string
            seq: Generated<number>
            thread_id: string
            org_id: string
            sender_id: string
            from_desk: boolean
            body: string
            photo_id: string | null
            at: Date
            received_at: Date
            time_unverified: boolean
            edited_at: Date | null
            deleted_at: Date | null
            /** When the desk read a patroller's message. */
            read_at: Date | null
        }
        message_readers: {
            message_id: string
            user_id: string
            /** The reader's emergency, if the message is part of its conversation. */
            alert_id: string | null
            received_at: Date
            read_at: Date | null
        }
        conversations: {
            alert_id: string
            version: Generated<number>
        }
        message_changes: {
            id: string
            message_id: string
            body_before: string
            at: Date
            received_at: Date
        }
    }
}

export interface ThreadRef {
    /** The id of the round, or of an emergency outside a round. */
    readonly id: string
    readonly roundId: string | null
}
