import { type HelpAssignment, isAccepted } from '@wardline/domain/help/schemas'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Notice } from '../../components/Notice'
import { Page } from '../../components/shell/Page'
import { useServices } from '../../context/ServicesContext'
import { AssignmentActions } from './AssignmentActions'
import { Destination } from './Destination'
import { SharingStatus } from './SharingStatus'
import { UnsentAnswerNotice } from './UnsentAnswerNotice'

interface AssignmentPageProps {
    readonly assignment: HelpAssignment
    readonly emergency: NonNullable<HelpAssignment['emergency']>
    /** Whom the patroller would stop helping by accepting this request. */
    readonly helpingName: string | undefined
}

export function AssignmentPage({
    assignment,
    emergency,
    helpingName,
}: AssignmentPageProps): ReactNode {
    const { t } = useTranslation()
    const { devices } = useServices()
    const { stage, askedByName } = assignment
    const name = emergency.patrollerName

    useEffect(() => devices.system.keepAwake(), [devices])

    return (
        <Page
            title={t('help.phone.title')}
            leading={
                isAccepted(assignment) ? undefined : <View className="w-2" />
            }
            footer={<AssignmentActions assignment={assignment} name={name} />}
        >
            <UnsentAnswerNotice />
            <View aria-live="assertive" className="gap-1">
                <AppText role="heading" aria-level={2} variant="headlineMedium">
                    {t(
                        `help.phone.headlines.${stage === 'shown' ? 'asked' : stage}`,
                        { name },
                    )}
                </AppText>
                {isAccepted(assignment) ? (
                    <SharingStatus assignment={assignment} />
                ) : (
                    <AppText tone="neutral">
                        {t('help.phone.askedBy', { name: askedByName })}
                    </AppText>
                )}
            </View>
            {helpingName ? (
                <Notice
                    icon="run-fast"
                    tone="primary"
                    text={t('help.phone.alreadyHelping', { name: helpingName })}
                />
            ) : null}
            <Destination emergency={emergency} />
        </Page>
    )
}
