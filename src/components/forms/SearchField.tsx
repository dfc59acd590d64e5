import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Searchbar } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { sizes } from '../../theme/tokens'

export const MIN_ITEMS_FOR_SEARCH = 8

interface SearchFieldProps {
    readonly label: string
    readonly value: string
    readonly onChange: (typed: string) => void
}

export function SearchField({
    label,
    value,
    onChange,
}: SearchFieldProps): ReactNode {
    const { t } = useTranslation()
    const { raised, muted } = usePalette()
    return (
        <Searchbar
            role="searchbox"
            icon="magnify"
            clearIcon="close"
            value={value}
            placeholder={label}
            aria-label={label}
            searchAccessibilityLabel={t('common.search')}
            clearAccessibilityLabel={t('common.clearSearch')}
            placeholderTextColor={muted}
            autoCorrect={false}
            style={{ backgroundColor: raised }}
            inputStyle={{ minHeight: sizes.target }}
            onChangeText={onChange}
        />
    )
}
