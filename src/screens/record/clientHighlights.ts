import { reportsApi } from '@wardline/domain/reports/api'
import { createRange } from '@wardline/domain/reports/range'
import type { RoundRecord } from '@wardline/domain/reports/record'
import { toWallTime } from '@wardline/domain/time/siteClock'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import type { ExportJob } from '../../services/reports/exportReport'
import {
    describeEmergency,
    describeOccurrence,
    type Highlight,
} from '../../services/reports/highlights'

/** The round's serious occurrences, after those of its emergencies that the site's own report tells its client of. */
export async function fetchClientHighlights(
    job: ExportJob,
    round: RoundRecord['round'],
    alerts: RoundRecord['alerts'],
): Promise<Highlight[]> {
    const planned = toWallTime(round.scheduledStart, round.clock).getTime()
    // A time that the autumn clock change repeats means the earlier one, so the range takes in the later one too.
    const { emergencies } = await job.api.call(reportsApi.client, {
        query: {
            ...createRange(planned, planned + HOUR + MINUTE),
            siteId: round.site.id,
        },
    })
    // Another of the site's rounds may be planned for that range.
    return [
        ...emergencies
            .filter(({ at }) => alerts.some(({ raisedAt }) => raisedAt === at))
            .map((emergency) => describeEmergency(emergency, job)),
        ...round.occurrences
            .filter(({ severity }) => severity === 'high')
            .map((occurrence) =>
                describeOccurrence(
                    {
                        ...occurrence,
                        clock: round.clock,
                        near: occurrence.nearCheckpoint,
                    },
                    job,
                ),
            ),
    ]
}
