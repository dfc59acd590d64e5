import type { Generated } from 'kysely'

declare module '../tables.ts' {
    interface Tables {
        mail_queue: {
            id: Generated<number>
            mail: { to: string; subject: string; text: string }
            due_at: Date
            attempts: Generated<number>
        }
    }
}
