import { findCause } from '@wardline/domain/alerts/causes'
import { toClientEmergency } from '@wardline/domain/reports/clientRules'
import {
    type ClientEmergency,
    type ClientFilter,
    type ClientReport,
    MAX_GRID_COLUMNS,
    MAX_PDF_ROWS,
} from '@wardline/domain/reports/clientSchemas'
import { sumCounts } from '@wardline/domain/reports/percentages'
import { fitsGrid } from '@wardline/domain/reports/range'
import { getSiteClock } from '@wardline/domain/time/zones'
import { toAlert } from '../alerts/mappers.ts'
import type { Db } from '../db/database.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import {
    type ClientSite,
    selectClientOccurrences,
    selectClientRounds,
    selectClientSite,
    selectSiteEmergencies,
    selectTallies,
    type SiteEmergency,
} from './clientQueries.ts'
import { getScope } from './scopeOperations.ts'

function assertFits(rows: number): void {
    if (rows > MAX_PDF_ROWS)
        throw new HttpError(400, 'tooManyRows', { limit: MAX_PDF_ROWS })
}

function toEmergency(
    row: SiteEmergency,
    siteId: string,
    { timeZone, checkpoints }: ClientSite,
): ClientEmergency | null {
    // One that began on a round is judged as on that round, also after a further press outside it.
    const alert = toAlert({ ...row, round_changed: row.round_id === null })
    // The patroller is still close to this site, so the other one's checkpoint was simply nearer.
    const isNeighbours =
        row.round_id === null &&
        row.site_id !== siteId &&
        toClientEmergency(alert, [], checkpoints) !== null
    if (isNeighbours) return null
    const position = row.call_positions.at(-1) ?? alert.position
    const place = toClientEmergency(
        { ...alert, position },
        row.call_positions,
        checkpoints,
    )
    return (
        place && {
            ...place,
            at: alert.raisedAt,
            clock: getSiteClock(timeZone, alert.raisedAt),
            pressed: !findCause(alert, 1),
            receivedAt: alert.receivedAt,
            answeredAt: row.first_acknowledged_at?.getTime() ?? null,
            helpArrivedAt: row.help_arrived_at?.getTime() ?? null,
            closedAt: alert.resolved?.at ?? null,
        }
    )
}

async function readClientReport(
    db: Db,
    orgId: string,
    filter: ClientFilter,
): Promise<ClientReport> {
    const scope = await getScope(db, orgId, filter)
    const [whole, ...days] = await selectTallies(db, scope)
    const { rounds, visits, notOver, timeZones } = orNotFound(whole)
    const forGrid = fitsGrid(filter)
    if (forGrid) assertFits(sumCounts(visits) / MAX_GRID_COLUMNS)

    const limit = MAX_PDF_ROWS + 1
    const listed = await selectClientRounds(db, scope, { forGrid, limit })
    const occurrences = await selectClientOccurrences(db, scope, limit)
    assertFits(listed.length + occurrences.length)

    const site = await selectClientSite(db, filter.siteId)
    const emergencies = await selectSiteEmergencies(db, scope)
    return {
        siteName: site.name,
        timeZones: timeZones.length > 0 ? timeZones : [...scope.siteZones],
        rounds,
        visits,
        notOver,
        days: days.map((day) => ({ rounds: day.rounds, visits: day.visits })),
        listedRounds: listed.map(({ timeZone, ...round }) => ({
            ...round,
            clock: getSiteClock(timeZone, round.scheduledStart),
        })),
        occurrences: occurrences.map(({ timeZone, ...occurrence }) => ({
            ...occurrence,
            clock: getSiteClock(timeZone, occurrence.at),
        })),
        emergencies: emergencies.flatMap(
            (row) => toEmergency(row, filter.siteId, site) ?? [],
        ),
    }
}

/** Read from one snapshot, so that a sync meanwhile cannot make the figures and the grid disagree. */
export function getClientReport(
    db: Db,
    orgId: string,
    filter: ClientFilter,
): Promise<ClientReport> {
    return db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((snapshot) => readClientReport(snapshot, orgId, filter))
}
