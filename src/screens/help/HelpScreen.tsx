import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { Page } from '../../components/shell/Page'
import { leavePage } from '../../components/shell/PageHeader'
import { StatusMessage } from '../../components/StatusMessage'
import { useServices } from '../../context/ServicesContext'
import {
    findAccepted,
    findUnanswered,
} from '../../services/patroller/help/assignments'
import { getRecords } from '../../stores/liveStore'
import { AssignmentPage } from './AssignmentPage'
import { UnsentAnswerNotice } from './UnsentAnswerNotice'

export function HelpScreen(): ReactNode {
    const { t } = useTranslation()
    const { helping, live } = useServices()
    const state = useStore(helping.store)
    const isUpToDate = useStore(
        live.store,
        ({ syncedAt, stale, records }) =>
            syncedAt !== null &&
            !stale &&
            getRecords(records, 'help_assignment').every(
                ({ endedAt }) => endedAt !== null,
            ),
    )
    const accepted = findAccepted(state)
    const assignment = findUnanswered(state) ?? accepted

    if (assignment?.emergency)
        return (
            <AssignmentPage
                key={assignment.id}
                assignment={assignment}
                emergency={assignment.emergency}
                helpingName={
                    assignment === accepted
                        ? undefined
                        : accepted?.emergency?.patrollerName
                }
            />
        )

    function leave(): void {
        leavePage()
        helping.dismissEnding()
    }

    return (
        <Page
            title={t('help.phone.endedTitle')}
            footer={<ActionButton label={t('common.done')} onPress={leave} />}
        >
            <UnsentAnswerNotice />
            <StatusMessage
                icon={state.ending === 'resolved' ? 'shield-check' : 'walk'}
                tone={state.ending === 'resolved' ? 'good' : 'primary'}
                title={t(
                    `help.phone.endings.${state.ending ?? (isUpToDate ? 'none' : 'unchecked')}`,
                )}
                hint={t(
                    `help.phone.${state.ending ? 'endedHint' : 'noneHint'}`,
                )}
            />
        </Page>
    )
}
