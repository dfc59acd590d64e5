import type { Named } from '@wardline/domain/api/fields'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChoiceChips } from '../../../components/forms/ChoiceChips'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { toggleItem } from '../../admin/shared/toggleItem'

const WHOLE_ROUTE = 'whole'

interface CheckpointChoicesProps {
    readonly checkpoints: readonly Named[]
    readonly chosen: readonly string[]
    readonly error?: string
    readonly onChange: (checkpointIds: string[]) => void
}

/** The whole route, or some of it. A single checkpoint takes one press. */
export function CheckpointChoices({
    checkpoints,
    chosen,
    error,
    onChange,
}: CheckpointChoicesProps): ReactNode {
    const { t } = useTranslation()
    const all = checkpoints.map(({ id }) => id)
    const some = all.filter((id) => chosen.includes(id))
    const isWhole = some.length === all.length
    return (
        <View>
            <ChoiceChips
                multiple
                label={t('desk.round.checkpoints')}
                choices={[
                    {
                        value: WHOLE_ROUTE,
                        label: t('schedule.extra.wholeRoute'),
                        icon: 'routes',
                    },
                    ...checkpoints.map(({ id, name }) => ({
                        value: id,
                        label: name,
                    })),
                ]}
                chosen={isWhole ? [WHOLE_ROUTE] : some}
                onPick={(picked) => {
                    if (picked === WHOLE_ROUTE) onChange(all)
                    else onChange(toggleItem(isWhole ? [] : some, picked))
                }}
            />
            <FieldHelperText error={error} />
        </View>
    )
}
