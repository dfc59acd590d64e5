import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id, okReply } from '../api/fields.ts'
import { withProblem } from '../api/problems.ts'
import { MAX_RANGE_DAYS } from '../reports/range.ts'
import { DAY } from '../time/units.ts'
import { calendarDate } from './schemas.ts'

export const MAX_CLOSURES = 50

/** Both dates are included. A night is closed when its evening is. */
export const closureDates = z
    .object({ from: calendarDate, to: calendarDate })
    .refine(({ from, to }) => from <= to, {
        path: ['to'],
        ...withProblem('closureReversed'),
    })
    .refine(
        ({ from, to }) =>
            Date.parse(to) - Date.parse(from) < MAX_RANGE_DAYS * DAY,
        {
            path: ['to'],
            ...withProblem('rangeTooLong', { days: MAX_RANGE_DAYS }),
        },
    )
export type ClosureDates = z.infer<typeof closureDates>

const closure = closureDates.safeExtend({ id })
export type Closure = z.infer<typeof closure>

const params = z.object({ siteId: id })

export const closuresApi = {
    list: endpoint({
        method: 'GET',
        path: '/api/sites/:siteId/closures',
        summary: "A site's present and coming closures, and its date today",
        access: 'admin',
        params,
        reply: z.object({ today: calendarDate, closures: z.array(closure) }),
    }),
    add: endpoint({
        method: 'POST',
        path: '/api/sites/:siteId/closures',
        summary:
            'Close a site between two dates: its plans make no rounds on them. A repeat changes nothing',
        access: 'admin',
        params,
        body: closureDates,
        reply: closure,
    }),
    remove: endpoint({
        method: 'DELETE',
        path: '/api/sites/:siteId/closures/:closureId',
        summary: 'Remove a closure, which brings its coming rounds back',
        access: 'admin',
        params: params.extend({ closureId: id }),
        reply: okReply,
    }),
}
