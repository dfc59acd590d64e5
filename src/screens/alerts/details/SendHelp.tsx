import { usersApi } from '@wardline/domain/accounts/usersApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Notice } from '../../../components/Notice'
import { GuardedRows } from '../../../components/PressGuard'
import { SectionTitle } from '../../../components/SectionTitle'
import { useUnresolvedAlerts } from '../../../context/live/useAlerts'
import {
    useAlertPosition,
    useBoard,
    usePositions,
} from '../../../context/live/useBoard'
import { useIsStale } from '../../../context/live/useIsStale'
import { useLiveRecords } from '../../../context/live/useLiveRecords'
import { useApiQuery } from '../../../context/useApiQuery'
import {
    type Candidate,
    listCandidates,
} from '../../../services/live/helpCandidates'
import { findOpenSetback } from '../../../services/live/helpStatus'
import { isActiveEmergency } from '../../../stores/liveStore'
import type { ThreadTarget } from '../../messages/usePanelThread'
import { FindHelperDialog } from './FindHelperDialog'
import { HelperDialog } from './HelperDialog'
import { HelperRow } from './HelperRow'

const USUAL_ROWS = 3

/** All who were asked, in that order, and then the nearest of the rest: always at least one. */
function pickRows(candidates: readonly Candidate[]): Candidate[] {
    const asked = candidates
        .filter(({ request }) => request)
        .sort(
            (one, other) =>
                (one.request?.askedAt ?? 0) - (other.request?.askedAt ?? 0),
        )
    const nearest = candidates
        .filter(({ request, distance }) => !request && distance)
        .slice(0, Math.max(1, USUAL_ROWS - asked.length))
    return [...asked, ...nearest]
}

interface SendHelpProps {
    readonly alert: Alert
    readonly onMessage: (target: ThreadTarget) => void
}

export function SendHelp({ alert, onMessage }: SendHelpProps): ReactNode {
    const { t } = useTranslation()
    const [isFinding, setIsFinding] = useState(false)
    const [openedId, setOpenedId] = useState<string | null>(null)
    const users = useApiQuery(usersApi.list)
    const board = useBoard()
    const isStale = useIsStale(board) || !board.data
    const destination = useAlertPosition(alert)
    const positions = usePositions()
    const unresolved = useUnresolvedAlerts()
    const requests = useLiveRecords('help_request')

    const candidates = listCandidates({
        alertId: alert.id,
        destination,
        positions,
        requests,
        users: users.data?.users ?? [],
        board: board.data ?? [],
        emergencies: [alert, ...unresolved.filter(isActiveEmergency)],
    })
    const rows = pickRows(candidates)
    const opened = rows.find(({ id }) => id === openedId)
    const prompt = findOpenSetback(rows.flatMap(({ request }) => request ?? []))
    const isNobodyOnPatrol =
        !isStale && !candidates.some(({ roundId }) => roundId)
    const whyEmpty = destination ? 'nobodyLocated' : 'noDestination'

    return (
        <View role="group" aria-label={t('help.desk.title')}>
            <View className="-mr-3 -mt-3 flex-row flex-wrap items-center justify-between">
                <SectionTitle>{t('help.desk.title')}</SectionTitle>
                <ActionButton
                    kind="quiet"
                    icon="magnify"
                    label={t('help.desk.find')}
                    onPress={() => {
                        setIsFinding(true)
                    }}
                />
            </View>
            {prompt && (
                <Notice
                    icon="account-alert-outline"
                    tone="warn"
                    text={[
                        t(`help.setbacks.${prompt.setback}`, prompt),
                        t('help.desk.prompt'),
                    ].join('. ')}
                />
            )}
            {rows.length === 0 && (
                <AppText tone="neutral">
                    {t(
                        `help.desk.${isNobodyOnPatrol ? 'nobodyOnPatrol' : whyEmpty}`,
                    )}
                </AppText>
            )}
            <GuardedRows rowsAbove={prompt ? 1 : 0}>
                {rows.map((candidate) => (
                    <HelperRow
                        key={candidate.id}
                        alertId={alert.id}
                        candidate={candidate}
                        onOpen={() => {
                            setOpenedId(candidate.id)
                        }}
                    />
                ))}
            </GuardedRows>
            {isFinding && (
                <FindHelperDialog
                    alertId={alert.id}
                    candidates={candidates}
                    error={users.error?.message}
                    onDismiss={() => {
                        setIsFinding(false)
                    }}
                />
            )}
            {opened && (
                <HelperDialog
                    alert={alert}
                    candidate={opened}
                    onMessage={onMessage}
                    onDismiss={() => {
                        setOpenedId(null)
                    }}
                />
            )}
        </View>
    )
}
