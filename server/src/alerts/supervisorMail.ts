import type { User } from '@wardline/domain/accounts/schemas'
import type {
    Alert,
    AlertDetails,
    TimelineEntry,
} from '@wardline/domain/alerts/schemas'
import type { Language } from '@wardline/domain/locales/languages'
import { getTranslator } from '../platform/i18n.ts'
import type { Mail } from '../platform/mailer.ts'
import { formatPressDetails } from './emergencyMail.ts'
import {
    formatLocation,
    formatQuote,
    formatSiteTime,
    joinParagraphs,
    type Lines,
} from './mailText.ts'
import { formatAlertFacts, formatAlertTitle } from './routineMail.ts'

/** The latest press of "Notify supervisor". */
export function findSupervisorRequest(
    timeline: readonly TimelineEntry[],
): TimelineEntry | undefined {
    return timeline.findLast(({ kind }) => kind === 'supervisor_requested')
}

function formatStatus(alert: Alert, language: Language): Lines {
    const t = getTranslator(language)
    const { status, resolved, acknowledged } = alert
    const lastAction = resolved ?? acknowledged
    const values = {
        name: lastAction?.by?.name ?? '',
        time: formatSiteTime(
            lastAction?.at ?? alert.receivedAt,
            alert,
            language,
        ),
    }
    return [
        t(
            `alerts.supervisor.${resolved && !resolved.by ? 'resolvedItself' : status}`,
            values,
        ),
        ...formatQuote(
            t('alerts.supervisor.resolution'),
            resolved?.note ?? null,
        ),
    ]
}

/** In the language of the operator who sends it, since the supervisor may have no account. */
export function buildSupervisorMail(
    details: AlertDetails,
    { displayName, phone, language }: User,
    publicUrl: string,
): Omit<Mail, 'to'> {
    const t = getTranslator(language)
    const { alert, patrollerPhone } = details
    const title = formatAlertTitle(alert, language)
    const facts =
        alert.facts.type === 'emergency'
            ? formatPressDetails(details, language)
            : [
                  patrollerPhone &&
                      t('alerts.phone', { phone: patrollerPhone }),
                  ...formatAlertFacts(alert, language),
              ]
    return {
        subject: t('alerts.supervisor.subject', { title }),
        text: joinParagraphs([
            [
                t('alerts.supervisor.from', { name: displayName }),
                phone && t('alerts.phone', { phone }),
            ],
            [
                title,
                alert.patroller &&
                    t('alerts.supervisor.patroller', {
                        name: alert.patroller.name,
                    }),
                ...facts,
            ],
            formatLocation(details, language),
            formatQuote(t('alerts.anyNote'), alert.note),
            formatStatus(alert, language),
            [t('alerts.supervisor.link'), `${publicUrl}/alert/${alert.id}`],
        ]),
    }
}
