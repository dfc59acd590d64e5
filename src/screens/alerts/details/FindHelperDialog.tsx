import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { FormDialog } from '../../../components/forms/FormDialog'
import { SearchField } from '../../../components/forms/SearchField'
import { matchesSearch } from '../../../components/matchesSearch'
import { GuardedRows } from '../../../components/PressGuard'
import type { Candidate } from '../../../services/live/helpCandidates'
import { HelperRow } from './HelperRow'

const MAX_LISTED = 8

interface FindHelperDialogProps {
    readonly alertId: string
    readonly candidates: readonly Candidate[]
    /** Why the list may be incomplete. */
    readonly error: string | undefined
    readonly onDismiss: () => void
}

export function FindHelperDialog({
    alertId,
    candidates,
    error,
    onDismiss,
}: FindHelperDialogProps): ReactNode {
    const { t } = useTranslation()
    const [search, setSearch] = useState('')
    const matching = candidates.filter(({ name }) =>
        matchesSearch(name, search),
    )
    const more = matching.length - MAX_LISTED
    return (
        <FormDialog
            title={t('help.desk.title')}
            error={error}
            dismissLabel={t('common.close')}
            onDismiss={onDismiss}
        >
            <SearchField
                label={t('help.desk.search')}
                value={search}
                onChange={setSearch}
            />
            <View>
                <GuardedRows>
                    {matching.slice(0, MAX_LISTED).map((candidate) => (
                        <HelperRow
                            key={candidate.id}
                            alertId={alertId}
                            candidate={candidate}
                            onAsked={onDismiss}
                        />
                    ))}
                </GuardedRows>
            </View>
            {matching.length === 0 && (
                <AppText tone="neutral">{t('help.desk.noMatch')}</AppText>
            )}
            {more > 0 && (
                <AppText tone="neutral">
                    {t('common.moreMatches', { count: more })}
                </AppText>
            )}
        </FormDialog>
    )
}
