import type { User } from '@wardline/domain/accounts/schemas'
import { countOwnPresses, findCause } from '@wardline/domain/alerts/causes'
import { getUnansweredSince } from '@wardline/domain/alerts/handover'
import type { AlertDetails } from '@wardline/domain/alerts/schemas'
import type { Language } from '@wardline/domain/locales/languages'
import { MINUTE } from '@wardline/domain/time/units'
import { getTranslator } from '../platform/i18n.ts'
import type { Mail } from '../platform/mailer.ts'
import {
    formatLocation,
    formatQuote,
    formatSiteTime,
    joinParagraphs,
    type Lines,
} from './mailText.ts'

interface EmergencyMailData extends AlertDetails {
    readonly deskConnected: boolean
    readonly publicUrl: string
    readonly now: number
}

export function formatPressDetails(
    { alert, patrollerPhone: phone }: AlertDetails,
    language: Language,
): Lines {
    const t = getTranslator(language)
    const { raisedAt, receivedAt, waitingSince } = alert
    const presses = countOwnPresses(alert)
    const isOwnPress = !findCause(alert)
    return [
        ...alert.causes.map(({ kind, by, minutes }) =>
            t(`alerts.causes.${kind}`, {
                name: alert.patroller?.name ?? '',
                operator: by?.name ?? '',
                minutes: minutes ?? 0,
            }),
        ),
        phone && t('alerts.phone', { phone }),
        !findCause(alert, 1) &&
            t('alerts.pressed', {
                time: formatSiteTime(raisedAt, alert, language),
            }),
        t('alerts.received', {
            time: formatSiteTime(receivedAt, alert, language),
        }),
        alert.presses > 1 &&
            isOwnPress &&
            t(presses > 1 ? 'alerts.pressedAgain' : 'alerts.latestPress', {
                presses,
                time: formatSiteTime(waitingSince, alert, language),
            }),
        alert.sentByMistake &&
            t(isOwnPress ? 'alerts.byMistake' : 'alerts.saidOk'),
        alert.cutOff && t('alerts.cutOff'),
    ]
}

export function buildEmergencyMail(
    data: EmergencyMailData,
    { email, language }: Pick<User, 'email' | 'language'>,
): Mail {
    const t = getTranslator(language)
    const { alert, deskConnected, publicUrl, siteInstructions } = data
    const name = alert.patroller?.name ?? ''
    const call = t(
        countOwnPresses(alert) > 0 ? 'alerts.pressedSos' : 'alerts.raisedFor',
        { name },
    )
    const isOwnNote = alert.causes.every(({ kind }) => kind !== 'operator')
    const unanswered = deskConnected ? 'alerts.unanswered' : 'alerts.noDesk'
    const minutes = Math.floor((data.now - getUnansweredSince(alert)) / MINUTE)
    const paragraphs: Lines[] = [
        [
            alert.acknowledged
                ? t('alerts.unattended', {
                      call,
                      operator: alert.acknowledged.by.name,
                  })
                : t(unanswered, { call }),
            alert.ownerLeft &&
                t('alerts.ownerLeft', { name: alert.ownerLeft.name }),
            !alert.acknowledged &&
                minutes > 0 &&
                t('alerts.waiting', { minutes }),
        ],
        [t('alerts.open'), `${publicUrl}/alert/${alert.id}`],
        formatPressDetails(data, language),
        formatLocation(data, language),
        formatQuote(
            t(isOwnNote ? 'alerts.note' : 'alerts.anyNote'),
            alert.note,
        ),
        formatQuote(t('alerts.instructions'), siteInstructions),
    ]
    return {
        to: email,
        subject: alert.site
            ? t('alerts.subjectAtSite', { name, site: alert.site.name })
            : t('alerts.subject', { name }),
        text: joinParagraphs(paragraphs),
    }
}
