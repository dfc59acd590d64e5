import type { Point } from '@wardline/domain/geo/position'
import { cities as spanishCities } from '@wardline/domain/locales/es/cities'
import { type Language, pickLanguage } from '@wardline/domain/locales/languages'
import { formatMinuteOfDay } from '@wardline/domain/plans/times'
import {
    getOffsetMin,
    isNearClockChange,
    SITE_CLOCK_REACH,
    type SiteClock,
    toWallTime,
} from '@wardline/domain/time/siteClock'
import { DAY, HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { useTranslation } from 'react-i18next'
import { translator } from './translator'

type InSiteTime = (at: number, clock: SiteClock) => string
/** `beside` is a moment whose day the reader already knows, such as the round's start. */
type BesideMoment = (at: number, clock: SiteClock, beside: number) => string

export interface Formats {
    /** For `Intl` formats that only one screen needs. */
    readonly locale: string
    /** 02:14 */
    readonly time: InSiteTime
    /** 02:14:07 */
    readonly exactTime: InSiteTime
    /** Thu 7 Jan */
    readonly day: InSiteTime
    /** Thu 7 Jan, 02:14 */
    readonly dayAndTime: InSiteTime
    /** A time that cannot be misread: 02:14, or Mon 11 Jan, 09:00 on another day, or 01:13 UTC+00:00 at a clock change. */
    readonly moment: BesideMoment
    /** The same, always with its day. */
    readonly datedMoment: InSiteTime
    /** As `moment`, with seconds. */
    readonly exactMoment: BesideMoment
    /** 14 s, 6 min, 1 h 20 min */
    readonly span: (milliseconds: number) => string
    /** 14 s, 6 min 12 s, 1 h 20 min */
    readonly exactSpan: (milliseconds: number) => string
    /** 6 min ago */
    readonly ago: (milliseconds: number) => string
    /** 0:14, 12:05, 1:02:09 */
    readonly stopwatch: (milliseconds: number) => string
    /** New York or Nueva York, for America/New_York or the city's English name. */
    readonly zoneCity: (timeZone: string) => string
    /** 42 m, 1.3 km */
    readonly distance: (metres: number) => string
    /** 51.50742, -0.02183, in the form that maps accept when it is pasted. */
    readonly coordinates: (point: Point) => string
}

/** UTC+01:00 */
export function formatUtcOffset(offsetMin: number): string {
    return `UTC${offsetMin < 0 ? '-' : '+'}${formatMinuteOfDay(Math.abs(offsetMin))}`
}

/** What must follow a time for it to name one instant: nothing, or a space and its offset. */
export function formatOffsetSuffix(
    at: number,
    clock: SiteClock,
    beside: number,
): string {
    // Beyond its reach the clock may have missed a change. With its offset, the time is right even then.
    const isFar = Math.abs(at - beside) > SITE_CLOCK_REACH
    return isFar || isNearClockChange(at, clock)
        ? ` ${formatUtcOffset(getOffsetMin(at, clock))}`
        : ''
}

function twoDigits(value: number): string {
    return String(value).padStart(2, '0')
}

function splitDuration(
    milliseconds: number,
): Record<'hours' | 'minutes' | 'seconds', number> {
    const length = Math.max(0, milliseconds)
    return {
        hours: Math.floor(length / HOUR),
        minutes: Math.floor((length % HOUR) / MINUTE),
        seconds: Math.floor((length % MINUTE) / SECOND),
    }
}

function createFormats(
    language: Language,
    locale: string,
    cities: Partial<Record<string, string>> = {},
): Formats {
    const t = translator.getFixedT(language)
    const tenths = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 })
    const inSiteTime = (options: Intl.DateTimeFormatOptions): InSiteTime => {
        const format = new Intl.DateTimeFormat(locale, {
            ...options,
            timeZone: 'UTC',
        })
        return (at, clock) => format.format(toWallTime(at, clock))
    }
    const exactTime: InSiteTime = (at, clock) =>
        toWallTime(at, clock).toISOString().slice(11, 19)
    const time: InSiteTime = (at, clock) => exactTime(at, clock).slice(0, 5)
    const day = inSiteTime({ weekday: 'short', day: 'numeric', month: 'short' })
    const besideMoment =
        (format: InSiteTime): BesideMoment =>
        (at, clock, beside) => {
            const reading =
                format(at, clock) + formatOffsetSuffix(at, clock, beside)
            return day(at, clock) === day(beside, clock)
                ? reading
                : `${day(at, clock)}, ${reading}`
        }

    function span(milliseconds: number): string {
        const parts = splitDuration(milliseconds)
        if (milliseconds < MINUTE) return t('common.units.seconds', parts)
        if (milliseconds < HOUR) return t('common.units.minutes', parts)
        if (milliseconds >= 2 * DAY)
            return t('common.units.days', {
                days: Math.floor(milliseconds / DAY),
            })
        return parts.minutes === 0
            ? t('common.units.hours', parts)
            : t('common.units.hoursAndMinutes', parts)
    }

    return {
        locale,
        time,
        exactTime,
        day,
        dayAndTime: (at, clock) => `${day(at, clock)}, ${time(at, clock)}`,
        moment: besideMoment(time),
        datedMoment: (at, clock) =>
            `${day(at, clock)}, ${besideMoment(time)(at, clock, at)}`,
        exactMoment: besideMoment(exactTime),
        span,
        exactSpan: (milliseconds) =>
            milliseconds >= MINUTE && milliseconds < HOUR
                ? `${span(milliseconds)} ${span(milliseconds % MINUTE)}`
                : span(milliseconds),
        ago: (milliseconds) =>
            t('common.units.ago', { span: span(milliseconds) }),
        stopwatch: (milliseconds) => {
            const { hours, minutes, seconds } = splitDuration(milliseconds)
            return hours > 0
                ? `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`
                : `${minutes}:${twoDigits(seconds)}`
        },
        zoneCity: (timeZone) => {
            const city = timeZone
                .slice(timeZone.lastIndexOf('/') + 1)
                .replaceAll('_', ' ')
            return cities[city] ?? city
        },
        distance: (metres) =>
            Math.round(metres) < 1000
                ? t('common.units.metres', { distance: Math.round(metres) })
                : t('common.units.kilometres', {
                      distance: tenths.format(metres / 1000),
                  }),
        coordinates: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    }
}

const byLanguage: Record<Language, Formats> = {
    en: createFormats('en', 'en-GB'),
    es: createFormats('es', 'es-ES', spanishCities),
}

export function getFormats(languageTag: string): Formats {
    return byLanguage[pickLanguage([languageTag])]
}

export function useFormats(): Formats {
    return getFormats(useTranslation().i18n.language)
}
