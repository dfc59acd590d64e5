import type { ProblemCode, ProblemValues } from '@wardline/domain/api/problems'

/** An error that the caller gets as a status, a code and a translated message. Throwing one rolls the transaction back. */
export class HttpError extends Error {
    readonly status: number
    readonly code: ProblemCode
    readonly values: ProblemValues
    /** The form fields that the message belongs beside. */
    readonly fields: readonly string[]

    constructor(
        status: number,
        code: ProblemCode,
        values: ProblemValues = {},
        ...fields: string[]
    ) {
        super(code)
        this.status = status
        this.code = code
        this.values = values
        this.fields = fields
    }
}

/** Someone else's record gets the same answer as one that does not exist. */
export function orNotFound<Row>(row: Row | null | undefined): Row {
    if (row === undefined || row === null) throw new HttpError(404, 'notFound')
    return row
}
