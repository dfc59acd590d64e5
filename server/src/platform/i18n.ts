import type { Problem } from '@wardline/domain/api/problems'
import { problemsInEnglish } from '@wardline/domain/locales/en'
import { alertLog } from '@wardline/domain/locales/en/alertLog'
import { problemsInSpanish } from '@wardline/domain/locales/es'
import { alertLog as alertLogInSpanish } from '@wardline/domain/locales/es/alertLog'
import { type Language, pickLanguage } from '@wardline/domain/locales/languages'
import type { FastifyRequest } from 'fastify'
import { createInstance, type TFunction } from 'i18next'
import { accounts } from '../locales/en/accounts.ts'
import { alerts } from '../locales/en/alerts.ts'
import { routineAlerts } from '../locales/en/routineAlerts.ts'
import { accounts as accountsInSpanish } from '../locales/es/accounts.ts'
import { alerts as alertsInSpanish } from '../locales/es/alerts.ts'
import { routineAlerts as routineAlertsInSpanish } from '../locales/es/routineAlerts.ts'

const english = {
    problems: problemsInEnglish as Record<Problem['code'], string>,
    accounts,
    alertLog,
    alerts,
    routineAlerts,
}
const spanish = {
    problems: problemsInSpanish,
    accounts: accountsInSpanish,
    alertLog: alertLogInSpanish,
    alerts: alertsInSpanish,
    routineAlerts: routineAlertsInSpanish,
}

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english }
    }
}

const i18n = createInstance()
await i18n.init({
    resources: { en: { translation: english }, es: { translation: spanish } },
    fallbackLng: 'en',
    // Replies are JSON and mail is plain text.
    interpolation: { escapeValue: false },
})

export function getTranslator(language: Language): TFunction {
    return i18n.getFixedT(language)
}

export function formatProblem(
    { code, values }: Problem,
    language: Language,
): string {
    return getTranslator(language)(`problems.${code}`, { replace: values })
}

export function getLanguage(request: FastifyRequest): Language {
    return pickLanguage(
        request.headers['accept-language']?.split(',', 10) ?? [],
    )
}
