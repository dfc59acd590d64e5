import { metresBetween } from '@wardline/domain/geo/distance'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Sortable from 'react-native-sortables'
import { ActionButton } from '../../../components/ActionButton'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { useFormats } from '../../../i18n/formats'
import type { Scroller } from '../shared/MapPage'
import { PickerDialog } from '../../../components/forms/PickerDialog'
import { TitledPanel } from '../shared/TitledPanel'
import { toggled } from '../shared/toggleItem'
import type { PlanControl } from './planControl'
import { withIds } from './planMembers'
import { StopRow } from './StopRow'

interface RouteFieldsProps {
    readonly control: PlanControl
    readonly checkpoints: readonly Checkpoint[]
    readonly scroller: Scroller
}

export function RouteFields({
    control,
    checkpoints,
    scroller,
}: RouteFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { distance } = useFormats()
    const [isChoosing, setIsChoosing] = useState(false)
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'checkpointIds' })
    const stops = withIds(checkpoints, value)
    const lengthM = stops.reduce(
        (sum, stop, index) =>
            sum + metresBetween(stops[index - 1] ?? stop, stop),
        0,
    )

    function move(from: number, to: number): void {
        const ids = stops.map(({ id }) => id)
        ids.splice(to, 0, ...ids.splice(from, 1))
        onChange(ids)
    }

    return (
        <TitledPanel title={t('admin.plans.route')}>
            <View>
                <Sortable.Grid
                    data={stops}
                    columns={1}
                    rowGap={8}
                    customHandle
                    dragActivationDelay={0}
                    // A quick pull on the handle is a drag too.
                    dragActivationFailOffset={Infinity}
                    enableActiveItemSnap={false}
                    activeItemScale={1.02}
                    overDrag="vertical"
                    itemEntering={null}
                    itemExiting={null}
                    scrollableRef={scroller}
                    renderItem={({ item, index }) => (
                        <StopRow
                            stop={item}
                            index={index}
                            isLast={index === stops.length - 1}
                            onMove={move}
                        />
                    )}
                    onDragEnd={({ fromIndex, toIndex }) => {
                        move(fromIndex, toIndex)
                    }}
                />
                <FieldHelperText
                    error={error?.message}
                    hint={
                        stops.length > 1
                            ? t('admin.plans.routeHint', {
                                  distance: distance(lengthM),
                              })
                            : undefined
                    }
                />
            </View>
            <ActionButton
                kind="tonal"
                icon="format-list-checks"
                label={t('admin.plans.chooseCheckpoints')}
                onPress={() => {
                    setIsChoosing(true)
                }}
            />
            {isChoosing && (
                <PickerDialog
                    title={t('admin.plans.chooseCheckpoints')}
                    kind="checkbox"
                    options={checkpoints}
                    chosen={value}
                    onPick={(id) => {
                        onChange(toggled(value, id))
                    }}
                    onClose={() => {
                        setIsChoosing(false)
                    }}
                />
            )}
        </TitledPanel>
    )
}
