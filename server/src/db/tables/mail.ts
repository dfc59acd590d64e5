import type { Generated } from 'kysely'

declare module '../tables.ts' {
    interface Tables {
        mail_queue: {
            id: Generated<number>
            mail: { to: string; subject: string; text: string }
            /** Whose invitation it is. */
            user_id: string | null
            /** Null once it is given up. */
            due_at: Date | null
            attempts: Generated<number>
        }
    }
}
