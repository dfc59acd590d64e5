import { metresBetween } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { isShared } from '@wardline/domain/rounds/status'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { useFormats } from '../../i18n/formats'
import { CaptionDivider } from '../CaptionDivider'
import { findNextVisit } from './nextVisit'
import { type DueTimes, useDueLabel } from './useDueLabel'
import { VisitRow } from './VisitRow'

interface VisitListProps {
    readonly round: Round
    /** Where the patroller is, for the distance to the next checkpoint. */
    readonly position?: Point | null
    readonly onPressVisit?: (visit: Visit) => void
}

function DueCaption(times: DueTimes): ReactNode {
    const { tone, text } = useDueLabel(times)
    return <CaptionDivider tone={tone}>{text}</CaptionDivider>
}

interface LegCaptionProps {
    readonly from: Visit | undefined
    readonly to: Visit
}

function LegCaption({ from, to }: LegCaptionProps): ReactNode {
    const { span, distance } = useFormats()
    if (
        from?.attempt?.outcome !== 'verified' ||
        to.attempt?.outcome !== 'verified' ||
        to.attempt.at < from.attempt.at
    )
        return null
    return (
        <CaptionDivider>
            {span(to.attempt.at - from.attempt.at)} ·{' '}
            {distance(metresBetween(from.checkpoint, to.checkpoint))}
        </CaptionDivider>
    )
}

/** A round's checkpoints in their planned order. */
export function VisitList({
    round,
    position,
    onPressVisit,
}: VisitListProps): ReactNode {
    const { visits, clock, status, nextDueAt } = round
    const next = status === 'in_progress' ? findNextVisit(visits) : undefined
    return (
        <View>
            {visits.map((visit, index) => (
                <Fragment key={visit.seq}>
                    <LegCaption from={visits[index - 1]} to={visit} />
                    {visit === next && nextDueAt !== null && (
                        <View className="pb-2">
                            <DueCaption
                                dueAt={nextDueAt}
                                windowEnd={round.windowEnd}
                            />
                        </View>
                    )}
                    <VisitRow
                        visit={visit}
                        clock={clock}
                        isNext={visit === next}
                        showsAuthor={isShared(round)}
                        position={position}
                        onPress={
                            onPressVisit &&
                            (() => {
                                onPressVisit(visit)
                            })
                        }
                    />
                </Fragment>
            ))}
        </View>
    )
}
