import type { Recurrence } from '@wardline/domain/plans/schemas'
import {
    getSortedTimes,
    isNextDay,
    suggestNightStart,
} from '@wardline/domain/plans/times'
import { useTranslation } from 'react-i18next'
import { useFormats } from '../../../i18n/formats'

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]
const MAX_TIMES_LISTED = 5

interface ScheduleFormats {
    readonly weekday: (day: number) => string
    /** 14 Jan 2027, from `YYYY-MM-DD`. */
    readonly date: (date: string) => string
    /** Mon–Fri · 20:00, 23:00. More than `maxTimes` are counted, not listed. */
    readonly schedule: (recurrence: Recurrence, maxTimes?: number) => string
}

export function useScheduleFormats(): ScheduleFormats {
    const { t } = useTranslation()
    const { locale } = useFormats()
    const weekdays = new Intl.DateTimeFormat(locale, {
        weekday: 'short',
        timeZone: 'UTC',
    })
    const dates = new Intl.DateTimeFormat(locale, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        timeZone: 'UTC',
    })
    const date = (text: string): string => dates.format(Date.parse(text))
    // 1 January 2024 was a Monday.
    const weekday = (day: number): string =>
        weekdays.format(Date.UTC(2024, 0, day))

    function formatDays(days: readonly number[]): string {
        if (days.length === WEEKDAYS.length) return t('admin.plans.everyDay')
        const [first, last] = [Math.min(...days), Math.max(...days)]
        const isRun = days.length > 2 && last - first + 1 === days.length
        return isRun
            ? `${weekday(first)}–${weekday(last)}`
            : days.map(weekday).join(', ')
    }

    return {
        weekday,
        date,
        schedule: (recurrence, maxTimes = MAX_TIMES_LISTED) => {
            // A plan that runs every day has whole nights, whichever day their mornings are counted to.
            const isEveryDay =
                recurrence.type === 'daily' &&
                recurrence.weekdays.length === WEEKDAYS.length
            const night = isEveryDay
                ? {
                      nightStart: suggestNightStart(recurrence.times),
                      ...recurrence,
                  }
                : recurrence
            const times = getSortedTimes(night)
            const [first = '', last = ''] = [times[0], times.at(-1)]
            const days =
                recurrence.type === 'once'
                    ? date(recurrence.date)
                    : formatDays(recurrence.weekdays)
            return [
                isNextDay(recurrence, last)
                    ? t('schedule.nights.days', { days })
                    : days,
                times.length <= maxTimes
                    ? times.join(', ')
                    : t('schedule.week.summary', {
                          count: times.length,
                          first,
                          last,
                      }),
            ].join(' · ')
        },
    }
}
