import { isAccepted } from '@wardline/domain/help/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { Icon } from '../../../components/Icon'
import { getInitials, IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { StackingRow } from '../../../components/StackingRow'
import { StatusChip } from '../../../components/StatusChip'
import { HELP_STATUS_STYLES } from '../../../components/statusStyles'
import { useAlertAction } from '../../../context/live/useAlertAction'
import { useServices } from '../../../context/ServicesContext'
import { useNow } from '../../../context/useNow'
import { useFormats } from '../../../i18n/formats'
import type { Candidate } from '../../../services/live/helpCandidates'
import { getHelpStatus } from '../../../services/live/helpStatus'

interface WhereaboutsProps {
    readonly candidate: Candidate
}

/** Text that is renewed every second. It goes inside `AppText`. */
export function Whereabouts({ candidate }: WhereaboutsProps): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()
    const now = useNow()
    const { distance, request, helpingName, roundId } = candidate
    const isWaiting = request?.endedAt === null && !isAccepted(request)
    const unlocated = (roundId ?? request) ? 'unlocated' : 'offPatrol'
    const metres = distance && formats.distance(distance.metres)
    const where = metres
        ? [
              t('alerts.details.away', { distance: metres }),
              formats.ago(now - distance.at),
          ]
        : [t(`help.desk.${unlocated}`)]
    return [
        helpingName && t('help.desk.helping', { name: helpingName }),
        ...(isWaiting
            ? [
                  t('help.desk.askedAgo', {
                      ago: formats.ago(now - request.askedAt),
                  }),
                  metres,
              ]
            : where),
    ]
        .filter(Boolean)
        .join(' · ')
}

interface HelperRowProps {
    readonly alertId: string
    readonly candidate: Candidate
    readonly onOpen?: () => void
    readonly onAsked?: () => void
}

/** A patroller with the status of the request to them, or the button that makes one. */
export function HelperRow({
    alertId,
    candidate,
    onOpen,
    onAsked,
}: HelperRowProps): ReactNode {
    const { t } = useTranslation()
    const { helpActions } = useServices()
    const { name, request, helpingName } = candidate
    const { run, busy } = useAlertAction((reason) =>
        t('help.desk.notAsked', { name, reason }),
    )
    const status = request && getHelpStatus(request)
    const sendButton = !request && (
        <ActionButton
            kind="tonal"
            label={t('help.desk.send')}
            accessibilityLabel={t('help.desk.sendName', { name })}
            busy={busy}
            onPress={() => {
                run(() => helpActions.ask(alertId, candidate).then(onAsked))
            }}
        />
    )
    return (
        <StackingRow
            rowClassName="items-center gap-2 py-0.5"
            stackClassName="py-0.5"
            trailing={sendButton}
        >
            <ListRow
                dense
                title={name}
                detail={<Whereabouts candidate={candidate} />}
                leading={
                    <IconDisc
                        text={getInitials(name)}
                        tone={helpingName ? 'warn' : 'primary'}
                    />
                }
                trailing={
                    status && (
                        <View
                            className={`flex-row items-center ${onOpen ? '-mr-2' : ''}`}
                        >
                            <StatusChip
                                {...HELP_STATUS_STYLES[status]}
                                label={t(`help.statuses.${status}`)}
                            />
                            {onOpen && <Icon name="dots-vertical" />}
                        </View>
                    )
                }
                onPress={onOpen}
            />
        </StackingRow>
    )
}
