import { useMutation } from '@tanstack/react-query'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { FormDialog } from '../../../components/forms/FormDialog'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { StatusChip } from '../../../components/StatusChip'
import { HELP_STATUS_STYLES } from '../../../components/statusStyles'
import { usePhoneFormat } from '../../../context/phoneFormat/usePhoneFormat'
import { useServices } from '../../../context/ServicesContext'
import type { Candidate } from '../../../services/live/helpCandidates'
import { getHelpStatus } from '../../../services/live/helpStatus'
import type { ThreadTarget } from '../../messages/usePanelThread'
import { Whereabouts } from './HelperRow'
import { useCall } from './useCall'

interface HelperDialogProps {
    readonly alert: Alert
    readonly candidate: Candidate
    readonly onMessage: (target: ThreadTarget) => void
    readonly onDismiss: () => void
}

/** Calls or messages one patroller, and stands them down or asks them. */
export function HelperDialog({
    alert,
    candidate,
    onMessage,
    onDismiss,
}: HelperDialogProps): ReactNode {
    const { t } = useTranslation()
    const { helpActions } = useServices()
    const formatPhone = usePhoneFormat()
    const call = useCall(alert)
    const { id, name, phone, roundId, request } = candidate
    const isActive = request?.endedAt === null
    const status = request && getHelpStatus(request)
    const ask = request ? 'askAgain' : 'send'
    const action = useMutation({
        mutationFn: () =>
            isActive
                ? helpActions.standDown(request.id)
                : helpActions.ask(alert.id, candidate),
        onSuccess: onDismiss,
    })

    return (
        <FormDialog
            title={name}
            error={action.error?.message}
            dismissLabel={t('common.close')}
            action={
                isActive || candidate.canBeAsked
                    ? {
                          label: t(`help.desk.${isActive ? 'standDown' : ask}`),
                          destructive: isActive,
                          busy: action.isPending,
                          onPress: () => {
                              action.mutate()
                          },
                      }
                    : undefined
            }
            onDismiss={onDismiss}
        >
            <View className="flex-row flex-wrap items-center gap-2">
                {status && (
                    <StatusChip
                        {...HELP_STATUS_STYLES[status]}
                        label={t(`help.statuses.${status}`)}
                    />
                )}
                <AppText tone="neutral">
                    <Whereabouts candidate={candidate} />
                </AppText>
            </View>
            <View>
                {phone ? (
                    <ListRow
                        title={t('help.desk.call', { name })}
                        detail={formatPhone(phone)}
                        leading={<IconDisc icon="phone" tone="primary" />}
                        onPress={() => {
                            call({ role: 'patroller', name, number: phone })
                        }}
                    />
                ) : null}
                {roundId ? (
                    <ListRow
                        title={t('help.desk.message', { name })}
                        leading={
                            <IconDisc
                                icon="message-text-outline"
                                tone="primary"
                            />
                        }
                        onPress={() => {
                            onDismiss()
                            onMessage({
                                threadId: roundId,
                                name,
                                addressee: { id, name },
                            })
                        }}
                    />
                ) : null}
            </View>
        </FormDialog>
    )
}
