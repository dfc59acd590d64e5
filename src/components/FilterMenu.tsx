import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, Searchbar } from 'react-native-paper'
import { usePalette } from '../theme/paperThemes'
import type { Choice } from './forms/ChoiceChips'
import { Prompt } from './forms/Prompt'
import { Glyph, type GlyphName } from './Glyph'
import { ListRow } from './ListRow'
import { matchesSearch } from './matchesSearch'

const SEARCH_FROM = 10
const MOST_LISTED = 50

interface FilterMenuProps<Value extends string> {
    readonly icon: GlyphName
    /** What is filtered, such as "Site". */
    readonly title: string
    /** The choice that filters nothing, such as "All sites". */
    readonly allLabel: string
    readonly choices: readonly Choice<Value>[]
    readonly value: Value | undefined
    readonly onChange: (value: Value | undefined) => void
}

/** A chip that shows a list's filter and opens its choices, with a search where there are many. */
export function FilterMenu<Value extends string>({
    icon,
    title,
    allLabel,
    choices,
    value,
    onChange,
}: FilterMenuProps<Value>): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const [search, setSearch] = useState<string | null>(null)
    const { ink, fill } = palette[value === undefined ? 'neutral' : 'primary']
    const label =
        choices.find((choice) => choice.value === value)?.label ?? allLabel
    const matching =
        search === null
            ? []
            : choices
                  .filter((choice) => matchesSearch(choice.label, search))
                  .slice(0, MOST_LISTED)

    return (
        <>
            <Chip
                icon={() => <Glyph name={icon} size={16} color={ink} />}
                accessibilityLabel={`${title}: ${label}`}
                hitSlop={4}
                style={{
                    backgroundColor: fill,
                    maxWidth: '100%',
                    borderRadius: 12,
                }}
                textStyle={{ color: ink, marginVertical: 10, flexShrink: 1 }}
                onPress={() => {
                    setSearch('')
                }}
            >
                {label}
            </Chip>
            {search !== null && (
                <Prompt
                    title={title}
                    dismissLabel={t('common.close')}
                    onDismiss={() => {
                        setSearch(null)
                    }}
                >
                    {choices.length >= SEARCH_FROM && (
                        <Searchbar
                            value={search}
                            placeholder={t('common.search')}
                            style={{ backgroundColor: palette.raised }}
                            onChangeText={setSearch}
                        />
                    )}
                    {[{ value: undefined, label: allLabel }, ...matching].map(
                        (choice) => (
                            <ListRow
                                key={choice.value ?? ''}
                                title={choice.label}
                                selected={choice.value === value}
                                trailing={
                                    choice.value === value && (
                                        <Glyph
                                            name="check"
                                            color={palette.primary.ink}
                                        />
                                    )
                                }
                                onPress={() => {
                                    setSearch(null)
                                    onChange(choice.value)
                                }}
                            />
                        ),
                    )}
                </Prompt>
            )}
        </>
    )
}
