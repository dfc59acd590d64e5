import type { User } from '@wardline/domain/accounts/schemas'
import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import { CATEGORY_NAMES } from '@wardline/domain/locales/categories'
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

/** "Lost contact at Harbour Depot". */
export function formatAlertTitle(
    { facts, site }: Alert,
    language: Language,
): string {
    const t = getTranslator(language)
    const type = t(`routineAlerts.types.${facts.type}`)
    return site ? t('routineAlerts.atSite', { type, site: site.name }) : type
}

function formatRevision(
    { revisedOccurrence: revised }: Alert,
    firstDescription: string,
    language: Language,
): Lines {
    const t = getTranslator(language)
    if (!revised) return []
    const { description, severity, withdrawn } = revised
    return [
        ...formatQuote(
            t('routineAlerts.edited'),
            description === firstDescription ? null : description,
        ),
        severity !== 'high' && t('routineAlerts.lowered'),
        withdrawn && t('routineAlerts.withdrawn'),
    ]
}

/** What happened, for any routine alert. An emergency has no such lines. */
export function formatAlertFacts(alert: Alert, language: Language): Lines {
    const t = getTranslator(language)
    const { facts } = alert
    if ('unreadable' in facts) return []
    const name = alert.patroller?.name ?? ''
    const toTime = (at: number): string => formatSiteTime(at, alert, language)
    switch (facts.type) {
        case 'emergency':
            return []
        case 'late_checkpoint':
            return [
                t('routineAlerts.facts.late_checkpoint', {
                    ...facts,
                    name,
                    time: toTime(facts.since),
                }),
            ]
        case 'missed_round':
            return [
                t('routineAlerts.facts.missed_round', {
                    start: toTime(facts.scheduledStart),
                    end: toTime(facts.windowEnd),
                }),
                facts.assigneeNames.length > 0 &&
                    t('routineAlerts.assigned', {
                        names: facts.assigneeNames.join(', '),
                    }),
            ]
        case 'high_occurrence':
            return [
                ...formatQuote(
                    t('routineAlerts.facts.high_occurrence', {
                        name,
                        category: CATEGORY_NAMES[language][facts.category],
                        time: toTime(alert.raisedAt),
                    }),
                    facts.description,
                ),
                ...formatRevision(alert, facts.description, language),
            ]
        case 'lost_contact':
            return [
                t('routineAlerts.facts.lost_contact', {
                    name,
                    time: toTime(facts.lastContactAt),
                }),
            ]
        case 'nfc_mismatch':
            return [t('routineAlerts.facts.nfc_mismatch', { ...facts, name })]
        case 'incomplete_round':
            return [
                t('routineAlerts.facts.incomplete_round', { ...facts, name }),
            ]
        case 'mostly_skipped':
        case 'mocked_position':
            return [t(`routineAlerts.facts.${facts.type}`, { name })]
    }
}

interface DigestData {
    /** The alerts that the mail spells out, the most serious first. */
    readonly listed: readonly AlertDetails[]
    /** With those that it only counts. */
    readonly count: number
    readonly deskConnected: boolean
    readonly publicUrl: string
    readonly now: number
}

function formatDigestEntry(
    details: AlertDetails,
    { publicUrl, now }: DigestData,
    language: Language,
): Lines {
    const t = getTranslator(language)
    const { alert, patrollerPhone: phone } = details
    const minutes = Math.floor((now - alert.waitingSince) / MINUTE)
    return [
        formatAlertTitle(alert, language),
        ...formatAlertFacts(alert, language),
        phone && t('alerts.phone', { phone }),
        ...formatLocation(details, language),
        minutes > 0 && t('alerts.waiting', { minutes }),
        `${publicUrl}/alert/${alert.id}`,
    ]
}

export function buildDigestMail(
    data: DigestData,
    { email, language }: Pick<User, 'email' | 'language'>,
): Mail {
    const t = getTranslator(language)
    const { listed, count, deskConnected, publicUrl } = data
    const [title = ''] = listed.map(({ alert }) =>
        formatAlertTitle(alert, language),
    )
    const unlisted = count - listed.length
    return {
        to: email,
        subject:
            count > 1
                ? t('routineAlerts.digest.subjectOfSeveral', {
                      title,
                      others: count - 1,
                  })
                : t('routineAlerts.digest.subject', { title }),
        text: joinParagraphs([
            [
                t('routineAlerts.digest.unanswered', { count }),
                !deskConnected && t('routineAlerts.digest.noDesk'),
            ],
            ...listed.map((details) =>
                formatDigestEntry(details, data, language),
            ),
            unlisted > 0
                ? [
                      t('routineAlerts.digest.unlisted', { unlisted }),
                      `${publicUrl}/alerts`,
                  ]
                : [],
        ]),
    }
}
