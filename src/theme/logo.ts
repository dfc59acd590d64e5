/** The Wardline logo as SVG: a shield crossed by a route of three dots. */
export function createLogoSvg(shield: string, route: string): string {
    return [
        '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">',
        `<path d="M32 3 56 12v18c0 15-10 26-24 31C18 56 8 45 8 30V12z" fill="${shield}"/>`,
        `<path d="m19.5 30 10 11 15-19" fill="none" stroke="${route}" stroke-width="3" stroke-linejoin="round"/>`,
        `<g fill="${route}"><circle cx="19.5" cy="30" r="4.5"/><circle cx="29.5" cy="41" r="4.5"/><circle cx="44.5" cy="22" r="4.5"/></g>`,
        '</svg>',
    ].join('')
}
