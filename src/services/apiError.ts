import type { ErrorReply } from '@wardline/domain/api/problems'
import { formatProblem } from '../i18n/translator'

const RETRYABLE_STATUSES = new Set([408, 429])

/** A call that did not succeed. Its message is ready to be shown. */
export class ApiError extends Error {
    override readonly name = 'ApiError'
    /** Null where no reply of ours came. */
    readonly status: number | null
    readonly code: string
    readonly fields: Record<string, string>

    constructor(status: number | null, reply?: ErrorReply, cause?: unknown) {
        const fallbackCode = status === null ? 'unreachable' : 'serverFault'
        super(reply?.error.message ?? formatProblem({ code: fallbackCode }), {
            cause,
        })
        this.status = status
        this.code = reply?.error.code ?? fallbackCode
        this.fields = reply?.error.fields ?? {}
    }

    /** Whether the same call may succeed later. */
    get retryable(): boolean {
        return (
            this.status === null ||
            this.status >= 500 ||
            RETRYABLE_STATUSES.has(this.status)
        )
    }
}

/** A `catch` callback for a call whose failure needs no handling. The API client has already logged it. */
export function ignoreApiError(error: unknown): null {
    if (error instanceof ApiError) return null
    throw error
}

/** Whether a read asked for a record that does not exist. The server refuses a mistyped id before it looks. */
export function isNotFound(error: unknown): boolean {
    return (
        error instanceof ApiError &&
        (error.status === 404 ||
            Object.keys(error.fields).some((field) => field.endsWith('Id')))
    )
}

/** For a deletion. If the reply to the first try was lost, the second finds the record gone, which is what was asked for. */
export function ignoreNotFound(error: unknown): void {
    if (!(error instanceof ApiError && error.status === 404)) throw error
}
