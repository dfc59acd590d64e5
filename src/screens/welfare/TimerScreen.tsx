import { timerForm } from '@wardline/domain/welfare/api'
import { TIMER_MINUTES } from '@wardline/domain/welfare/rules'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ActionButton } from '../../components/ActionButton'
import { AppText } from '../../components/AppText'
import { ChoiceChips } from '../../components/forms/ChoiceChips'
import { TextField } from '../../components/forms/TextField'
import { Notice } from '../../components/Notice'
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice'
import { Panel } from '../../components/Panel'
import { Page } from '../../components/shell/Page'
import { useFix } from '../../context/patroller/useFix'
import { useSafetyTimer } from '../../context/patroller/useSafetyTimer'
import { useServices } from '../../context/ServicesContext'
import { useSavedForm } from '../../context/useSavedDraft'
import { TimerCard } from './TimerCard'

const USUAL_MINUTES = ['5', '15', '30', '60']
const DRAFT = {
    subject: 'safetyTimer',
    shape: z.object({ minutes: z.string(), note: z.string() }),
    blank: { minutes: '15', note: '' },
}

function PositionNotice(): ReactNode {
    const { t } = useTranslation()
    return useFix() ? (
        <Notice
            icon="map-marker-outline"
            tone="neutral"
            text={t('welfare.timer.withPosition')}
        />
    ) : (
        <Notice
            icon="map-marker-off-outline"
            tone="warn"
            text={t('welfare.timer.noPosition')}
        />
    )
}

function TimerForm(): ReactNode {
    const { t } = useTranslation()
    const { welfare } = useServices()
    const { control, form, submit } = useSavedForm(timerForm, DRAFT)
    const minutes = useWatch({ control, name: 'minutes' })

    function arm(): void {
        submit((draft) => {
            welfare.armTimer(draft)
            return Promise.resolve()
        })
    }

    return (
        <Page
            title={t('welfare.timer.title')}
            footer={
                <ActionButton
                    icon="timer-outline"
                    label={t('welfare.timer.arm')}
                    onPress={arm}
                />
            }
        >
            <AppText tone="neutral">{t('welfare.timer.intro')}</AppText>
            <Panel>
                <ChoiceChips
                    label={t('welfare.timer.usual')}
                    choices={USUAL_MINUTES.map((value) => ({
                        value,
                        label: t('welfare.timer.length', { minutes: value }),
                    }))}
                    chosen={[minutes]}
                    onPick={(value) => {
                        form.setValue('minutes', value, {
                            shouldValidate: true,
                        })
                    }}
                />
                <TextField
                    control={control}
                    name="minutes"
                    inputMode="numeric"
                    label={t('welfare.timer.minutes')}
                    hint={t('welfare.timer.minutesHint', TIMER_MINUTES)}
                />
                <TextField
                    control={control}
                    name="note"
                    label={t('welfare.timer.note')}
                    hint={t('welfare.timer.noteHint')}
                />
            </Panel>
            <NotificationPermissionNotice />
            <PositionNotice />
        </Page>
    )
}

export function TimerScreen(): ReactNode {
    const { t } = useTranslation()
    if (!useSafetyTimer()) return <TimerForm />
    return (
        <Page title={t('welfare.timer.title')}>
            <TimerCard />
            <AppText tone="neutral">{t('welfare.timer.running')}</AppText>
        </Page>
    )
}
