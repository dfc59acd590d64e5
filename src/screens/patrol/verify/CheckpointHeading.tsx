import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { VISIT_STATUS_STYLES } from '../../../components/statusStyles'
import { ProgressStrip } from '../../../components/ProgressStrip'
import { findLatestVisit } from '../../../components/rounds/nextVisit'
import {
    type DueTimes,
    useDueLabel,
} from '../../../components/rounds/useDueLabel'
import { StatusChip } from '../../../components/StatusChip'
import { AppText } from '../../../components/AppText'

interface CheckpointHeadingProps {
    readonly round: Round
    readonly visit: Visit
}

function DueLine(times: DueTimes): ReactNode {
    const { tone, text } = useDueLabel(times)
    return (
        <AppText tone={tone} tabular>
            {text}
        </AppText>
    )
}

/** The screen advances by itself, so it also shows the result of the previous checkpoint. */
export function CheckpointHeading({
    round,
    visit,
}: CheckpointHeadingProps): ReactNode {
    const { t } = useTranslation()
    const previous = findLatestVisit(round.visits)
    return (
        <View className="gap-1">
            <ProgressStrip progress={round.progress} />
            <AppText
                role="heading"
                aria-level={2}
                variant="headlineMedium"
                numberOfLines={3}
                style={{ paddingTop: 12 }}
            >
                {visit.checkpoint.name}
            </AppText>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                {round.nextDueAt !== null && (
                    <DueLine
                        dueAt={round.nextDueAt}
                        windowEnd={round.windowEnd}
                    />
                )}
                <View aria-live="polite" className="max-w-full">
                    {(previous?.status === 'verified' ||
                        previous?.status === 'skipped') && (
                        <StatusChip
                            {...VISIT_STATUS_STYLES[previous.status]}
                            label={t(
                                `patrol.verify.previous.${previous.status}`,
                                { name: previous.checkpoint.name },
                            )}
                        />
                    )}
                </View>
            </View>
        </View>
    )
}
