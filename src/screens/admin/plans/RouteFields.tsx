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
import type { ScrollRef } from '../shared/MapPage'
import { PickerDialog } from '../../../components/forms/PickerDialog'
import { TitledPanel } from '../shared/TitledPanel'
import { toggleItem } from '../shared/toggleItem'
import type { PlanControl } from './planControl'
import { pickByIds } from './planMembers'
import { RouteRow } from './RouteRow'

interface RouteFieldsProps {
    readonly control: PlanControl
    readonly checkpoints: readonly Checkpoint[]
    readonly scrollRef: ScrollRef
}

export function RouteFields({
    control,
    checkpoints,
    scrollRef,
}: RouteFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { distance } = useFormats()
    const [isChoosing, setIsChoosing] = useState(false)
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'checkpointIds' })
    const route = pickByIds(checkpoints, value)
    const lengthM = route.reduce(
        (sum, checkpoint, index) =>
            sum + metresBetween(route[index - 1] ?? checkpoint, checkpoint),
        0,
    )

    function move(from: number, to: number): void {
        const ids = route.map(({ id }) => id)
        ids.splice(to, 0, ...ids.splice(from, 1))
        onChange(ids)
    }

    return (
        <TitledPanel title={t('admin.plans.route')}>
            <View>
                <Sortable.Grid
                    data={route}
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
                    scrollableRef={scrollRef}
                    renderItem={({ item, index }) => (
                        <RouteRow
                            checkpoint={item}
                            index={index}
                            isLast={index === route.length - 1}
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
                        route.length > 1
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
                        onChange(toggleItem(value, id))
                    }}
                    onClose={() => {
                        setIsChoosing(false)
                    }}
                />
            )}
        </TitledPanel>
    )
}
