import { deskApi } from '@wardline/domain/rounds/deskApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { URGENCY_STYLES } from '../../components/desk/urgencyStyles'
import { IconAction } from '../../components/IconAction'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import type { RoundAtRisk } from '../../context/live/useDeskOverview'
import { useApiQuery } from '../../context/useApiQuery'
import { useDial } from '../../context/useDial'
import { CollapsedRows } from './CollapsedRows'
import { formatRoundPatrollers, RoundTiming } from './rounds/BoardRoundCard'

const MAX_COLLAPSED = 3

interface RowProps extends RoundAtRisk {
    readonly selected: boolean
    readonly onOpen: () => void
}

function Row({ round, risk, selected, onOpen }: RowProps): ReactNode {
    const { t } = useTranslation()
    const dial = useDial()
    const { data } = useApiQuery(deskApi.patrollers, {
        params: { roundId: round.id },
    })
    const [first, second] = data?.patrollers.filter(({ phone }) => phone) ?? []
    return (
        <View className="flex-row items-center gap-2">
            <View className="flex-1">
                <ListRow
                    leading={<IconDisc {...URGENCY_STYLES[risk]} />}
                    title={t(`serious.risks.${risk}`, { round: round.name })}
                    detail={
                        <>
                            {`${formatRoundPatrollers(t, round)} · ${round.site.name}\n`}
                            <RoundTiming round={round} />
                        </>
                    }
                    selected={selected}
                    onPress={onOpen}
                />
            </View>
            {first && (
                <IconAction
                    icon="phone"
                    tone="primary"
                    label={
                        second
                            ? t('serious.call.about', { round: round.name })
                            : t('alerts.actions.callName', { name: first.name })
                    }
                    onPress={() => {
                        // The round's panel lets the operator choose.
                        if (second || !first.phone) onOpen()
                        else dial(first.phone)
                    }}
                />
            )}
        </View>
    )
}

interface RoundsAtRiskProps {
    readonly rounds: readonly RoundAtRisk[]
    readonly rowsAbove: number
    readonly selectedId: string | undefined
    readonly onOpen: (roundId: string) => void
}

export function RoundsAtRisk({
    rounds,
    rowsAbove,
    selectedId,
    onOpen,
}: RoundsAtRiskProps): ReactNode {
    const { t } = useTranslation()
    return (
        <CollapsedRows
            max={MAX_COLLAPSED}
            rowsAbove={rowsAbove}
            expandLabel={t('serious.risks.all', { count: rounds.length })}
        >
            {rounds.map(({ round, risk }) => (
                <Row
                    key={round.id}
                    round={round}
                    risk={risk}
                    selected={round.id === selectedId}
                    onOpen={() => {
                        onOpen(round.id)
                    }}
                />
            ))}
        </CollapsedRows>
    )
}
