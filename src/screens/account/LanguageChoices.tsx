import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ChoiceChips } from '../../components/forms/ChoiceChips'
import { AppText } from '../../components/AppText'
import { useServices } from '../../context/ServicesContext'
import { useMembership } from '../../context/useMembership'
import { LANGUAGE_NAMES } from '../../i18n/languageNames'
import type { LanguageChoice } from '../../services/language'
import { SettingsGroup } from './SettingsGroup'

export function LanguageChoices(): ReactNode {
    const { t } = useTranslation()
    const { language } = useServices()
    const { choice } = useStore(language.store)
    const { user } = useMembership()
    return (
        <SettingsGroup title={t('account.language.title')}>
            <ChoiceChips<LanguageChoice>
                label={t('account.language.title')}
                choices={[
                    { value: 'device', label: t('account.language.device') },
                    ...LANGUAGE_NAMES,
                ]}
                chosen={[choice]}
                onPick={(picked) => void language.choose(picked)}
            />
            <AppText variant="bodySmall" tone="neutral">
                {t('account.language.hint', {
                    language:
                        LANGUAGE_NAMES.find(
                            ({ value }) => value === user.language,
                        )?.label ?? user.language,
                })}
            </AppText>
        </SettingsGroup>
    )
}
