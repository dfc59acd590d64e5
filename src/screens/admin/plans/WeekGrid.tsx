import type { PlanDraft } from '@wardline/domain/plans/schemas'
import {
    DAYS_IN_WEEK,
    getWeekStarts,
    MINUTES_IN_DAY,
    toMinuteOfDay,
    type WeekStart,
} from '@wardline/domain/plans/times'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { usePalette } from '../../../theme/paperThemes'
import { useScheduleFormats, WEEKDAYS } from './useScheduleFormats'

const QUARTERS = ['00:00', '06:00', '12:00', '18:00']
const DAY_WIDTH = 36
const COUNT_WIDTH = 20

type WeekGridProps = Readonly<Pick<PlanDraft, 'recurrence' | 'windowMin'>>

function toPercent(minutes: number): `${number}%` {
    return `${(100 * minutes) / MINUTES_IN_DAY}%`
}

interface DayTrackProps {
    /** Minutes after the day's midnight. Those of the day before are negative, so that a long window runs on. */
    readonly starts: readonly number[]
    readonly windowMin: number
}

function DayTrack({ starts, windowMin }: DayTrackProps): ReactNode {
    const { primary, neutral, card } = usePalette()
    return (
        <View className="h-5 flex-1 flex-row gap-px overflow-hidden rounded">
            {QUARTERS.map((time) => (
                <View
                    key={time}
                    className="flex-1"
                    style={{ backgroundColor: neutral.background }}
                />
            ))}
            {starts
                .filter((start) => start + windowMin > 0)
                .map((start) => (
                    <View
                        key={start}
                        className="absolute h-full"
                        style={{
                            left: toPercent(start),
                            width: toPercent(windowMin),
                            minWidth: 3,
                            backgroundColor: primary.foreground,
                            borderLeftWidth: 1,
                            borderColor: card,
                        }}
                    />
                ))}
        </View>
    )
}

/** Every round of a week, as a bar on the calendar day on which it is walked. */
export function WeekGrid({ recurrence, windowMin }: WeekGridProps): ReactNode {
    const { t } = useTranslation()
    const { weekday } = useScheduleFormats()
    const starts = getWeekStarts(recurrence)
    const [first, last] = [starts[0], starts.at(-1)]
    if (!first || !last) return null

    const getTimesOn = (day: number): string[] =>
        starts
            .filter((start) => start.weekday === day)
            .map(({ time }) => time)
            .sort((a, b) => a.localeCompare(b))
    const format = (start: WeekStart): string =>
        `${weekday(start.weekday)} ${start.time}`

    return (
        <View
            role="group"
            aria-label={t('schedule.week.title')}
            className="gap-1"
        >
            <View
                aria-hidden
                className="flex-row"
                style={{ marginLeft: DAY_WIDTH, marginRight: COUNT_WIDTH }}
            >
                {QUARTERS.map((time) => (
                    <AppText
                        key={time}
                        variant="labelSmall"
                        tone="neutral"
                        tabular
                        style={{ flex: 1 }}
                    >
                        {time}
                    </AppText>
                ))}
            </View>
            {WEEKDAYS.map((day) => {
                const times = getTimesOn(day)
                const dayBefore = getTimesOn(day - 1 || DAYS_IN_WEEK).map(
                    (time) => toMinuteOfDay(time) - MINUTES_IN_DAY,
                )
                return (
                    <View
                        key={day}
                        accessible
                        role="img"
                        aria-label={`${weekday(day)}: ${times.join(', ') || t('schedule.week.none')}`}
                        className="flex-row items-center"
                    >
                        <AppText
                            variant="labelMedium"
                            tone="neutral"
                            style={{ minWidth: DAY_WIDTH }}
                        >
                            {weekday(day)}
                        </AppText>
                        <DayTrack
                            starts={[...dayBefore, ...times.map(toMinuteOfDay)]}
                            windowMin={windowMin}
                        />
                        <AppText
                            variant="labelMedium"
                            tone="neutral"
                            tabular
                            style={{
                                minWidth: COUNT_WIDTH,
                                textAlign: 'right',
                            }}
                        >
                            {times.length || '–'}
                        </AppText>
                    </View>
                )
            })}
            <AppText
                variant="bodySmall"
                tone="neutral"
                style={{ paddingTop: 4 }}
            >
                {t('schedule.week.summary', {
                    count: starts.length,
                    first: format(first),
                    last: format(last),
                })}
            </AppText>
        </View>
    )
}
