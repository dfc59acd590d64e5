import type { User } from '@wardline/domain/accounts/schemas'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { Notice } from '../../../components/Notice'
import { PickerDialog } from '../../../components/forms/PickerDialog'
import { TitledPanel } from '../shared/TitledPanel'
import { toggleItem } from '../shared/toggleItem'
import type { PlanControl } from './planControl'
import { pickByIds } from './planMembers'
import { RemovableChips } from './RemovableChips'

interface PatrollerFieldsProps {
    readonly control: PlanControl
    readonly patrollers: readonly User[]
}

export function PatrollerFields({
    control,
    patrollers,
}: PatrollerFieldsProps): ReactNode {
    const { t } = useTranslation()
    const [isChoosing, setIsChoosing] = useState(false)
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'assigneeIds' })
    const options = patrollers.map(({ id, displayName, email }) => ({
        id,
        name: displayName,
        detail: email,
    }))
    const toggle = (id: string): void => {
        onChange(toggleItem(value, id))
    }

    return (
        <TitledPanel title={t('admin.plans.patrollers')}>
            <RemovableChips
                items={pickByIds(options, value)}
                onRemove={toggle}
            />
            <View>
                {options.length > 0 ? (
                    <ActionButton
                        kind="tonal"
                        icon="account-multiple-outline"
                        label={t('admin.plans.choosePatrollers')}
                        onPress={() => {
                            setIsChoosing(true)
                        }}
                    />
                ) : (
                    <Notice
                        icon="account-alert-outline"
                        tone="warn"
                        text={t('admin.plans.noPatrollers')}
                        action={{
                            label: t('admin.plans.invite'),
                            onPress: () => {
                                router.push('/people?invite=1')
                            },
                        }}
                    />
                )}
                <FieldHelperText
                    error={error?.message}
                    hint={t('admin.plans.patrollersHint')}
                />
            </View>
            {isChoosing && (
                <PickerDialog
                    title={t('admin.plans.choosePatrollers')}
                    kind="checkbox"
                    options={options}
                    chosen={value}
                    onPick={toggle}
                    onClose={() => {
                        setIsChoosing(false)
                    }}
                />
            )}
        </TitledPanel>
    )
}
