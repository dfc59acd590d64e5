import type { ReportChoices } from '@wardline/domain/reports/api'
import {
    getNightRange,
    getPresetRange,
    isNight,
    isSameRange,
    parseWallTime,
    type Preset,
    PRESETS,
    range as rangeSchema,
    type Range,
} from '@wardline/domain/reports/range'
import type { ReportFilter } from '@wardline/domain/reports/schemas'
import { type SiteClock, toWallTime } from '@wardline/domain/time/siteClock'
import type { ReportAddress } from './useReportAddress'

export const DEFAULT_PERIOD: Preset = 'week'

export interface ReportSelection {
    readonly period: Preset | Range
    readonly siteId?: string
    readonly patrollerId?: string
}

export interface ResolvedSelection {
    readonly filter: ReportFilter
    readonly clock: SiteClock
    /** The site's clock now. */
    readonly wallTime: Date
    /** The one that gives this range, however it was chosen. */
    readonly preset: Preset | undefined
    readonly isNight: boolean
}

function findPlace(
    choices: ReportChoices,
    siteId: string | undefined,
): Pick<ReportChoices, 'clock' | 'night'> {
    return choices.sites.find(({ id }) => id === siteId) ?? choices
}

/** Null where any part is not understood. Leaving that part out would widen the report to other clients. */
export function parseAddress(
    { period = DEFAULT_PERIOD, from, to, siteId, patrollerId }: ReportAddress,
    { sites, patrollers }: ReportChoices,
): ReportSelection | null {
    const isAmong = (known: { id: string }[], wanted?: string): boolean =>
        wanted === undefined || known.some(({ id }) => id === wanted)
    const parsed =
        (from ?? to) === undefined
            ? PRESETS.find((preset) => preset === period)
            : rangeSchema.safeParse({ from, to }).data
    return parsed && isAmong(sites, siteId) && isAmong(patrollers, patrollerId)
        ? { period: parsed, siteId, patrollerId }
        : null
}

export function toAddress({ period, ...ids }: ReportSelection): ReportAddress {
    return typeof period === 'string'
        ? { period, ...ids }
        : { from: period.from, to: period.to, ...ids }
}

export function resolveSelection(
    { period, siteId, patrollerId }: ReportSelection,
    choices: ReportChoices,
    now: number,
): ResolvedSelection {
    const { clock, night } = findPlace(choices, siteId)
    const wallTime = toWallTime(now, clock)
    const range =
        typeof period === 'string'
            ? getPresetRange(period, wallTime, night)
            : period
    return {
        filter: {
            ...range,
            ...(siteId && { siteId }),
            ...(patrollerId && { patrollerId }),
        },
        clock,
        wallTime,
        preset: PRESETS.find((preset) =>
            isSameRange(getPresetRange(preset, wallTime, night), range),
        ),
        isNight: isNight(range, night),
    }
}

/** The same report for another site. A night stays that night, with the other site's own hours. */
export function withSite(
    selection: ReportSelection,
    siteId: string | undefined,
    choices: ReportChoices,
): ReportSelection {
    const { period } = selection
    if (
        typeof period === 'string' ||
        !isNight(period, findPlace(choices, selection.siteId).night)
    )
        return { ...selection, siteId }
    const { night } = findPlace(choices, siteId)
    return {
        ...selection,
        siteId,
        period: getNightRange(parseWallTime(period.to), night),
    }
}
