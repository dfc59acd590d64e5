export interface Html {
    readonly markup: string
}

type Content =
    Html | string | number | false | null | undefined | readonly Content[]

function toMarkup(content: Content): string {
    if (content === false || content === null || content === undefined)
        return ''
    if (typeof content !== 'object')
        return String(content).replace(
            /[&<>"']/g,
            (character) => `&#${character.charCodeAt(0)};`,
        )
    return 'markup' in content ? content.markup : content.map(toMarkup).join('')
}

/** A template in which every value stays text, unless it is itself the result of this tag. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
    return {
        markup: parts
            .map((part, index) => part + toMarkup(values[index]))
            .join(''),
    }
}
