import type {
    ClientRound,
    ClientVisit,
} from '@wardline/domain/reports/clientSchemas'
import type { Tone } from '../../theme/tokens'
import { NO_VALUE, type ReportLocale } from './figures'

export interface GridCell {
    readonly text: string
    readonly tone?: Tone
    /** The numbers of its footnotes, such as "1,3". */
    readonly marks?: string
}

export interface GridColumn extends GridCell {
    readonly round: ClientRound
    /** Empty where it is that of the column before. */
    readonly day: string
    readonly patrollers: string
    /** One for each row. */
    readonly cells: GridCell[]
}

/** As many of a plan's rounds as fit side by side. */
export interface GridBlock {
    readonly key: string
    readonly rows: { readonly id: string; readonly name: string }[]
    readonly columns: GridColumn[]
}

export interface Grid {
    readonly planId: string
    readonly title: string
    /** The columns of its widest block. */
    readonly width: number
    readonly blocks: GridBlock[]
    /** Numbered from 1. */
    readonly footnotes: string[]
}

interface GridLocale extends ReportLocale {
    /** Adds these footnotes, once each, and gives their numbers. */
    readonly mark: (...notes: (string | false | null)[]) => string
}

/** "A. Osei" */
function shortenName(name: string): string {
    return name.replace(/^(\p{L})\S+ (?=\p{L})/u, '$1. ')
}

function toCell(
    round: ClientRound,
    visit: ClientVisit | undefined,
    { t, formats, mark }: GridLocale,
): GridCell {
    if (round.status === 'cancelled')
        return { text: t('common.roundStatuses.cancelled'), tone: 'neutral' }
    if (round.status === 'missed' || visit?.status === 'missed')
        return { text: t('common.visits.missed'), tone: 'bad' }
    if (!visit?.at) return { text: NO_VALUE }
    if (visit.status === 'skipped')
        return {
            text: t('common.visits.skipped'),
            tone: 'warn',
            marks: mark(visit.skipReason),
        }
    return {
        text: formats.moment(visit.at, round.clock, round.scheduledStart),
        tone: 'good',
        marks: mark(
            visit.timeUnverified && t('clientReport.grid.timeUnverified'),
        ),
    }
}

function toBlock(rounds: ClientRound[], locale: GridLocale): GridBlock {
    const { t, formats, mark } = locale
    // The fullest round gives the order, since an extra one may have only some of the checkpoints.
    const names = new Map(
        rounds
            .filter(({ patrollerNames }) => patrollerNames.length > 0)
            .sort((one, other) => other.visits.length - one.visits.length)
            .flatMap(({ visits }) => visits)
            .map(({ checkpointId, name }) => [checkpointId, name]),
    )
    const rows = Array.from(names, ([id, name]) => ({ id, name }))
    const isWalked = rows.length > 0
    const days = rounds.map(({ scheduledStart, clock }) =>
        formats.day(scheduledStart, clock),
    )

    function toColumn(round: ClientRound, index: number): GridColumn {
        const { scheduledStart, clock, syncedLateAt } = round
        const time = (at: number): string =>
            formats.moment(at, clock, scheduledStart)
        const visits = new Map(
            round.visits.map((visit) => [visit.checkpointId, visit]),
        )
        return {
            round,
            day: days[index] === days[index - 1] ? '' : (days[index] ?? ''),
            text: time(scheduledStart),
            marks: mark(
                round.isExtra && t('clientReport.grid.extra'),
                round.status === 'in_progress' &&
                    t('clientReport.grid.inProgress'),
                syncedLateAt !== null &&
                    t('clientReport.grid.syncedLate', {
                        time: time(syncedLateAt),
                    }),
            ),
            patrollers:
                round.patrollerNames.map(shortenName).join(', ') || NO_VALUE,
            cells: isWalked
                ? rows.map(({ id }) =>
                      visits.has(id) || visits.size === 0
                          ? toCell(round, visits.get(id), locale)
                          : { text: NO_VALUE },
                  )
                : [toCell(round, undefined, locale)],
        }
    }

    return {
        key: rounds[0]?.id ?? '',
        rows: isWalked
            ? rows
            : [{ id: '', name: t('clientReport.grid.allCheckpoints') }],
        columns: rounds.map(toColumn),
    }
}

/** For each plan, its checkpoints by its rounds. A block in which nobody walked is a single row. */
export function buildGrids(
    listed: readonly ClientRound[],
    maxColumns: number,
    { t, formats }: ReportLocale,
): Grid[] {
    const byPlan = new Map<string, ClientRound[]>(
        listed.map(({ planId }) => [planId, []]),
    )
    for (const round of listed) byPlan.get(round.planId)?.push(round)

    return Array.from(byPlan, ([planId, rounds]) => {
        const numbers = new Map<string, number>()
        const mark: GridLocale['mark'] = (...notes) => {
            const texts = notes.filter((note) => typeof note === 'string')
            for (const text of texts)
                numbers.set(text, numbers.get(text) ?? numbers.size + 1)
            return texts.map((text) => numbers.get(text)).join()
        }
        const length = Math.ceil(rounds.length / maxColumns)
        const width = Math.ceil(rounds.length / length)
        const blocks = Array.from({ length }, (_, block) =>
            toBlock(rounds.slice(block * width, (block + 1) * width), {
                t,
                formats,
                mark,
            }),
        )
        return {
            planId,
            title: t('clientReport.grid.title', {
                plan: rounds.at(-1)?.name ?? '',
            }),
            width,
            blocks,
            footnotes: [...numbers.keys()],
        }
    })
}
