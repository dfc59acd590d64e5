import { plansApi } from '@wardline/domain/plans/api'
import { checkpointsApi } from '@wardline/domain/sites/api'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { QueryView } from '../../../components/QueryView'
import { leavePage } from '../../../components/shell/PageHeader'
import { AppText } from '../../../components/AppText'
import { useServices } from '../../../context/ServicesContext'
import { useApiQuery } from '../../../context/useApiQuery'
import { DeleteDialog } from '../shared/DeleteDialog'

interface DeleteCheckpointDialogProps {
    readonly checkpoint: Checkpoint
    readonly onDismiss: () => void
}

export function DeleteCheckpointDialog({
    checkpoint,
    onDismiss,
}: DeleteCheckpointDialogProps): ReactNode {
    const { t } = useTranslation()
    const { api } = useServices()
    const { data, error, refetch } = useApiQuery(plansApi.list)
    const affectedPlans = data?.plans.filter(({ checkpointIds }) =>
        checkpointIds.includes(checkpoint.id),
    )

    return (
        <DeleteDialog
            kind="checkpoints"
            name={checkpoint.name}
            remove={() =>
                api.call(checkpointsApi.remove, {
                    params: { checkpointId: checkpoint.id },
                })
            }
            onDeleted={leavePage}
            onDismiss={onDismiss}
        >
            <QueryView query={{ data: affectedPlans, error, refetch }}>
                {(plans) => (
                    <View>
                        <AppText variant="titleSmall">
                            {plans.length > 0
                                ? t('admin.checkpoints.deletePlans')
                                : t('admin.checkpoints.inNoPlan')}
                        </AppText>
                        {plans.map(({ id, name, checkpointIds: route }) => (
                            <ListRow
                                key={id}
                                title={name}
                                detail={
                                    route.length === 1
                                        ? t('admin.checkpoints.lastOfPlan')
                                        : t('admin.checkpoints.stopOfPlan', {
                                              seq:
                                                  route.indexOf(checkpoint.id) +
                                                  1,
                                              total: route.length,
                                          })
                                }
                                leading={
                                    <IconDisc
                                        icon="calendar-clock-outline"
                                        tone={
                                            route.length === 1
                                                ? 'warn'
                                                : 'neutral'
                                        }
                                    />
                                }
                            />
                        ))}
                    </View>
                )}
            </QueryView>
        </DeleteDialog>
    )
}
