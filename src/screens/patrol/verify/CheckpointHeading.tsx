import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { VISIT_EMBLEMS } from '../../../components/emblems'
import { ProgressStrip } from '../../../components/ProgressStrip'
import { latestVisit } from '../../../components/rounds/nextVisit'
import { useDue } from '../../../components/rounds/useDue'
import { StatusChip } from '../../../components/StatusChip'
import { Words } from '../../../components/Words'

interface CheckpointHeadingProps {
    readonly round: Round
    readonly visit: Visit
}

function DueLine({ dueAt }: { readonly dueAt: number }): ReactNode {
    const { tone, text } = useDue(dueAt)
    return (
        <Words tone={tone} figures>
            {text}
        </Words>
    )
}

/** The screen moves on by itself, so it also says how the checkpoint before ended. */
export function CheckpointHeading({
    round,
    visit,
}: CheckpointHeadingProps): ReactNode {
    const { t } = useTranslation()
    const previous = latestVisit(round.visits)
    return (
        <View className="gap-1">
            <ProgressStrip progress={round.progress} />
            <Words
                role="heading"
                aria-level={2}
                variant="headlineMedium"
                numberOfLines={3}
                style={{ paddingTop: 12 }}
            >
                {visit.checkpoint.name}
            </Words>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                {round.nextDueAt !== null && (
                    <DueLine dueAt={round.nextDueAt} />
                )}
                <View aria-live="polite" className="max-w-full">
                    {(previous?.status === 'verified' ||
                        previous?.status === 'skipped') && (
                        <StatusChip
                            {...VISIT_EMBLEMS[previous.status]}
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
