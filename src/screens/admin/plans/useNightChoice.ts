import {
    DAYS_IN_WEEK,
    NOON,
    suggestNightStart,
} from '@wardline/domain/plans/times'
import { useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import type { PlanControl } from './planControl'

export interface NightChoice {
    readonly choose: (isOvernight: boolean) => void
    /** Call it when the days or times change. It chooses anew, unless someone has chosen. */
    readonly suggest: (times?: string[]) => void
    /** For times that were filled in from one to another, in that order. */
    readonly follow: (filled: string[]) => void
}

function getSuggestion(times: string[]): string {
    return suggestNightStart(times) ?? ''
}

/** Whether the form's times run overnight. */
export function useNightChoice(control: PlanControl): NightChoice {
    const recurrence = useWatch({ control, name: 'recurrence' })
    const {
        field: { value, onChange },
    } = useController({ control, name: 'recurrence.nightStart' })
    // A stored plan keeps its meaning. One that runs every day has the same rounds either way.
    const [isChosen, setIsChosen] = useState(
        value !== getSuggestion(recurrence.times) &&
            (value !== '' || recurrence.weekdays.length < DAYS_IN_WEEK),
    )

    return {
        choose: (isOvernight) => {
            setIsChosen(true)
            onChange(
                isOvernight
                    ? value || getSuggestion(recurrence.times) || NOON
                    : '',
            )
        },
        suggest: (times = recurrence.times) => {
            if (!isChosen) onChange(getSuggestion(times))
            else if (value) onChange(getSuggestion(times) || value)
        },
        follow: (filled) => {
            const [first = ''] = filled
            const nightStart = filled.some((time) => time < first) ? first : ''
            setIsChosen(nightStart !== getSuggestion(filled))
            onChange(nightStart)
        },
    }
}
